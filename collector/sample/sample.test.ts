import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, it } from 'node:test';
import {
  CATEGORIES,
  coveredBy,
  DAY_MS,
  dayOf,
  distanceMi,
  fromIso,
  isInMichigan,
  listingWords,
  readItem,
  readOffer,
  toIso,
} from '@eighth-mile/core';
import { openCatalog } from '../../catalog/database';
import { isSample } from '../../catalog/sample-mark';
import { loadStock } from '../../catalog/stock';
import { listStores, saveStores } from '../../catalog/stores';
import { scratchFile } from '../../catalog/testing/scratch';
import { buildSampleMarket, ensureSampleMarket, SAMPLE_SEED, sampleMenu, sampleStores } from '.';

const NOW = fromIso('2027-01-06T00:10')!;
const STORES = sampleStores(SAMPLE_SEED, 140);

function smallMarket(now: number) {
  const file = scratchFile('sample.db');
  buildSampleMarket(file, { now, stores: 12, listingsPerStore: 60 });
  const db = openCatalog(file);
  const stocks = listStores(db).map(({ id }) => loadStock(db, id));
  const departed = db.prepare('SELECT count(*) FROM listings WHERE NOT active').pluck().get();
  const marked = isSample(db);
  db.close();
  return { marked, departed, listings: stocks.flatMap(({ listings }) => listings) };
}

describe('sample stores', () => {
  const records = STORES.map(({ record }) => record);

  it("stand in Michigan at Detroit's density", () => {
    const miles = records.map((store) => distanceMi({ lat: 42.3316, lng: -83.0474 }, store));
    assert.deepEqual(
      [5, 10, 25].map((radius) => miles.filter((each) => each <= radius).length),
      [13, 71, 136],
    );
    assert.ok(records.every(isInMichigan));
    assert.ok(records.filter(({ address }) => address.includes('8 Mile')).length >= 15);
  });

  it('are told apart, and lead to no real phone or site', () => {
    assert.equal(new Set(sampleStores(SAMPLE_SEED, 700).map(({ record }) => record.name)).size, 700);
    for (const { id, phone, menuUrl } of records) {
      assert.match(id, /^sample-/);
      assert.match(phone ?? '555-0100', /555-01\d\d$/);
      assert.match(new URL(menuUrl).hostname, /\.example$/);
    }
  });

  it('include some with no phone, no hours, and hours past midnight', () => {
    assert.ok(records.some(({ phone }) => phone === null));
    assert.ok(records.some(({ hours }) => hours.length === 0));
    assert.ok(records.some(({ hours }) => hours.some(({ close }) => close === '02:00')));
  });
});

describe('sample menus', () => {
  it('word offers of all four types, each of which reaches a listing', () => {
    const types = new Set();
    for (const store of STORES.slice(0, 40)) {
      const { items, offers } = sampleMenu(store, dayOf(NOW), 120);
      const menu = items.map((item) => {
        const facts = readItem(item);
        const regularCents = item.originalPriceCents ?? item.priceCents;
        return { facts, words: listingWords(item, facts), regularCents, priceCents: item.priceCents };
      });
      assert.deepEqual(new Set(menu.map(({ facts }) => facts.category)), new Set(CATEGORIES));
      for (const stated of offers) {
        const offer = readOffer(stated, NOW);
        if (offer.conditional) continue;
        assert.ok(offer.terms && coveredBy(offer, menu).length > 0, stated.text);
        types.add(offer.type);
      }
    }
    assert.deepEqual(types, new Set(['sale', 'multibuy', 'bogo', 'happy_hour']));
  });

  it('reach the length of a real menu, and refuse one that the range cannot fill', () => {
    assert.equal(sampleMenu(STORES[0]!, dayOf(NOW), 950).items.length, 950);
    assert.throws(() => sampleMenu(STORES[0]!, dayOf(NOW), 50_000), /at most/);
  });
});

describe('the sample market', () => {
  const { marked, departed, listings } = smallMarket(NOW);

  it('is marked, with full menus and some listings that left', () => {
    assert.deepEqual([marked, listings.length, departed], [true, 12 * 60, 12 * 2]);
  });

  it('has a year of history with gaps, and nothing in the future', () => {
    for (const { checkedAt, history } of listings) {
      assert.ok(checkedAt <= NOW, toIso(checkedAt));
      assert.equal(history.at(-1)!.lastDay, dayOf(checkedAt));
    }
    const yearLong = listings
      .map(({ history }) => history)
      .filter(([first]) => first!.firstDay <= dayOf(NOW) - 360);
    assert.ok(
      yearLong.some((runs) => runs.some((run, at) => at > 0 && run.firstDay > runs[at - 1]!.lastDay + 1)),
    );
    const prices = yearLong.map((runs) => new Set(runs.map(({ priceCents }) => priceCents)).size);
    assert.ok(prices.includes(1) && prices.some((count) => count > 3));
    assert.ok(listings.some(({ checkedAt }) => checkedAt < NOW - 1.5 * DAY_MS));
  });

  it('keeps its listing ids from one date to another', () => {
    const names = (all: typeof listings) => all.map(({ id, facts }) => `${id} ${facts.name} ${facts.size}`);
    assert.deepEqual(names(smallMarket(NOW + 100 * DAY_MS).listings), names(listings));
  });

  it('never goes into a database that holds stores', () => {
    const db = openCatalog(scratchFile('real.db'));
    saveStores(db, [{ ...STORES[0]!.record, id: 'real' }]);
    assert.throws(() => buildSampleMarket(db.name, { now: NOW }), /already holds stores/);
    assert.deepEqual([isSample(db), listStores(db).length], [false, 1]);
    db.close();
  });

  it("reuses today's file and removes only earlier ones", () => {
    const folder = dirname(scratchFile('unused'));
    const kept = ['notes.txt', 'sample-2027-01-06.db'];
    for (const name of [...kept, 'sample-2027-01-05.db', 'sample-2027-01-05.db-wal'])
      writeFileSync(join(folder, name), '');
    assert.equal(ensureSampleMarket(folder, NOW), join(folder, 'sample-2027-01-06.db'));
    assert.deepEqual(
      readdirSync(folder)
        .filter((name) => /^notes|^sample-2/.test(name))
        .sort(),
      kept,
    );
  });
});
