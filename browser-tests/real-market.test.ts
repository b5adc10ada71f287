import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importMarket } from '../checks/real-market';
import { onPhone, serve, settleIn } from './testing/harness';
import { ask, dealCards, priceOn } from './testing/small-market';

const folder = process.env.EIGHTH_MILE_MARKET;
const skip = folder === undefined && 'EIGHTH_MILE_MARKET names no folder of real menus';
const dollars = (price?: string) => Number(price!.replace(/[$,]/g, ''));
const assertRising = (values: number[]) => {
  assert.ok(values.length >= 3 && values.every(Number.isFinite), String(values));
  assert.deepEqual(
    values,
    values.toSorted((a, b) => a - b),
  );
};

test(
  'on real menus, a shopper at 48226 finds three eighths in rising price, then sorts and filters Deals',
  { skip },
  async (t) => {
    const server = await serve(importMarket(folder!, Date.now()).db.name);
    t.after(server.close);
    await onPhone(server, async (page) => {
      await settleIn(page);
      const replied = page.waitForResponse('**/ask');
      const answer = await ask(page, 'cheapest 1/8th today');
      const { results } = await (await replied).json();
      assert.deepEqual(
        results.map(({ listing, product }) => [product.category, listing.sizeGrams]),
        Array(3).fill(['flower', 3.5]),
      );
      const prices = (await answer.getByTestId('price').allTextContents()).map(dollars);
      assert.deepEqual(
        prices,
        results.map(({ listing }) => listing.priceCents / 100),
      );
      assertRising(prices);
      for (const card of await answer.getByTestId('item-card').allTextContents())
        assert.match(card, /3\.5g.*Test Store.*checked.*Open store menu/);

      await page.getByRole('tab', { name: 'Deals' }).click();
      assertRising((await dealCards(page)).map((card) => dollars(priceOn(card))));
      await page.getByRole('radio', { name: 'Top discount' }).click();
      assertRising((await dealCards(page)).map((card) => -Number(/save (\d+)%/.exec(card)?.[1])));

      const filtered = page.waitForResponse(/category=edible/);
      await page.getByRole('radio', { name: 'Edible' }).click();
      const { deals } = await (await filtered).json();
      assert.deepEqual([...new Set(deals.map(({ product }) => product.category))], ['edible']);
      assert.ok((await dealCards(page))[0]!.includes(deals[0].product.name));
    });
  },
);
