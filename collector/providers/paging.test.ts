import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { providers, readSavedMenu } from '.';
import { saved } from '../files/testing/input';
import { MAX_PAGES } from './paging';
import { RefusedError, WrongStoreError } from './provider';
import { dutchiePage, requesterFor, sweedPage, weedmapsPage, type Answer } from './testing/replies';

const itemsOf = (count: number) =>
  Array.from({ length: count }, (_, at) => ({ id: `i${at}`, name: `Strain ${at}`, priceCents: 1000 + at }));
const STORE = { menuId: 'Ab12', items: itemsOf(250) };
const SOURCE = { menuId: 'Ab12', apiUrl: null, menuUrl: 'https://shop.example' };

for (const [name, pageOf] of [
  ['dutchie', dutchiePage],
  ['weedmaps', weedmapsPage],
  ['sweed', sweedPage],
] as const) {
  describe(name, () => {
    const read = (alter?: (answer: Answer) => string | undefined, store: typeof STORE = STORE) =>
      providers[name].readMenu(SOURCE, requesterFor(name, store, alter));
    const onPage = (page: number, change: (body: string) => string) => (answer: Answer) =>
      answer.page === page ? change(answer.body) : undefined;
    const fail = (error: Error) => () => {
      throw error;
    };

    test('reads every page and no more, with the hours and phone', async () => {
      const pages: unknown[] = [];
      const { menu, details, notes } = await read(({ page }) => void pages.push(page));
      assert.deepEqual(pages, [undefined, 1, 2, 3]);
      assert.deepEqual(
        menu.items.map((item) => [item.itemId, item.priceCents]),
        STORE.items.map((item) => [item.id, item.priceCents]),
      );
      assert.deepEqual([menu.complete, notes, details?.phone], [true, [], '313-555-0142']);
      assert.deepEqual(details?.hours?.[6], { weekday: 6, open: '09:00', close: '21:00' });
    });

    test('a short page is not the last', async () => {
      const { menu } = await read(undefined, { ...STORE, pageSize: 60 } as typeof STORE);
      assert.deepEqual([menu.complete, menu.items.length], [true, 250]);
    });

    for (const [fault, change, reason] of [
      ['a failed', fail(new Error('HTTP 500')), /^page 2: HTTP 500$/],
      ['a cut-off', (body: string) => body.slice(0, -20), /^page 2: broken or cut-off JSON$/],
      ['a reshaped', () => '{"data":{}}', /^page 2: unexpected format: /],
      ['a repeated', () => JSON.stringify(pageOf(STORE, 1)), /^page 2 repeats an earlier page$/],
    ] as const) {
      test(`${fault} later page leaves a partial menu`, async () => {
        const { menu, problems } = await read(onPage(2, change));
        assert.deepEqual([menu.complete, menu.items.length], [false, 100]);
        assert.match(problems[0]!, reason);
      });
    }

    test('an empty page that claims an empty menu leaves it partial', async () => {
      const { menu } = await read(onPage(2, () => JSON.stringify(pageOf({ ...STORE, items: [] }))));
      assert.equal(menu.complete, false);
    });

    test('a fault on the first page is thrown', async () => {
      await assert.rejects(read(onPage(1, () => '<html>')), /page 1: not JSON/);
    });

    test('a refusal reaches the caller, whichever request met it', async () => {
      const refuse = fail(new RefusedError('HTTP 403'));
      await assert.rejects(read(onPage(3, refuse)), RefusedError);
      await assert.rejects(
        read(({ kind }) => (kind === 'store' ? refuse() : undefined)),
        RefusedError,
      );
    });

    test('a reply for another store is thrown out', async () => {
      await assert.rejects(read(undefined, { ...STORE, menuId: 'Cd34' }), WrongStoreError);
    });

    test('an empty menu has no items', async () => {
      assert.deepEqual((await read(undefined, { ...STORE, items: [] })).menu.items, []);
    });

    test('stops at the limit on pages', async () => {
      const { menu, problems } = await read(undefined, { ...STORE, pageSize: 1 } as typeof STORE);
      assert.deepEqual([menu.items.length, problems], [MAX_PAGES, ['over the limit of 200 pages']]);
    });

    test('an entry with a changed price field is named and skipped', async () => {
      const { menu, problems } = await read(onPage(1, (body) => body.replace('10.01', '"ten"')));
      assert.deepEqual([menu.complete, menu.items.length], [false, 249]);
      assert.match(
        problems.join(),
        /^page 1, entry 2 "Strain 1": [\w.]*(price|recPrices)[\w.]*: expected a number/,
      );
    });

    test('a price field that is gone from every entry fails the menu', async () => {
      const renamed = ({ body }: Answer) => body.replace(/"(price|recPrices)"/g, '"cost"');
      await assert.rejects(read(renamed), /(price|recPrices): expected/);
    });

    test('saved pages are complete only all together, in any order', () => {
      const isComplete = (...pages: number[]) =>
        readSavedMenu(
          name,
          pages.map((page) => saved(pageOf(STORE, page))),
        ).menu.complete;
      assert.deepEqual(
        [isComplete(3, 1, 2), isComplete(1), isComplete(1, 3), isComplete(1, 1, 3)],
        [true, false, false, false],
      );
    });

    test('one broken saved page refuses them all', () => {
      assert.throws(() => readSavedMenu(name, [saved(pageOf(STORE)), saved('{"da', 'two.json')]), {
        message: 'two.json: broken or cut-off JSON',
      });
    });
  });
}
