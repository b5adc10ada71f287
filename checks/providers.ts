/** Reads real replies of each provider and holds the result against the raw files: `tsx checks/providers.ts FOLDER`. */
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { listingWords, pricesAt, readItem, type Menu, type MenuItem } from '@eighth-mile/core';
import type { Provider } from '../catalog/store-record';
import { formatHours } from '../collector/files/hours-cell';
import { readInput, type Input } from '../collector/files/input';
import { providers, readSavedMenu } from '../collector/providers';
import type { FoundStore, MenuReading } from '../collector/providers/provider';
import {
  at,
  csvPrices,
  discoveryPrices,
  dutchiePrices,
  olderPrices,
  sweedPrices,
  unflattenItem,
} from './providers/expected';

type Rows = Record<string, unknown>[];

const folder = process.argv[2] ?? '';
if (!existsSync(join(folder, 'dutchie'))) {
  console.error("Usage: tsx checks/providers.ts FOLDER, where FOLDER holds the providers' saved replies");
  process.exit(2);
}

const file = (path: string): Input => readInput(join(folder, path));
const jsonOf = ({ bytes }: Input): unknown => JSON.parse(bytes.toString());
const wrapped = (json: unknown): Input => ({ name: 'wrapped', bytes: Buffer.from(JSON.stringify(json)) });

async function check(name: string, run: () => string | Promise<string>): Promise<void> {
  try {
    console.log(`ok    ${name}: ${await run()}`);
  } catch (error) {
    console.log(`FAIL  ${name}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

/** Times at which the saved replies' specials were running. */
const READ_AT = ['2025-06-29T16:00Z', '2025-12-31T16:00Z', '2026-06-01T16:00Z'].map(Date.parse);

/** The offers on an item must leave the shopper with the very price that the menu shows. */
function assertOffersKeepPrices({ items, offers }: Menu): void {
  assert.deepEqual(offers, []);
  for (const checkedAt of READ_AT) {
    const listings = items
      .filter((item) => item.offers.length > 0)
      .map((item) => {
        const facts = readItem(item);
        return { ...item, facts, words: listingWords(item, facts), checkedAt };
      });
    for (const [item, cents] of pricesAt(
      { storeId: 'check', taxIncluded: false, listings, offers: [] },
      checkedAt,
    )) {
      assert.equal(
        cents,
        item.priceCents,
        `${item.name} costs ${cents} under its offers, not ${item.priceCents}`,
      );
    }
  }
}

/** Every price must agree, and nothing but the menu's length may be amiss. */
function readAgainst(format: Provider, inputs: Input[], expected: string[], complete: boolean): MenuReading {
  const reading = readSavedMenu(format, inputs);
  const found = reading.menu.items.map(
    ({ itemId, priceCents }) => `${itemId}: ${(priceCents / 100).toFixed(2)}`,
  );
  assert.ok(expected.length > 0, 'the raw file has no prices');
  assert.deepEqual(found.sort(), expected.sort());
  assert.equal(reading.problems.length, complete ? 0 : 1, reading.problems.join('; '));
  assert.deepEqual(reading.notes, []);
  assertOffersKeepPrices(reading.menu);
  return reading;
}

function assertItem({ menu }: MenuReading, itemId: string, expected: Partial<MenuItem>): void {
  const item = menu.items.find((one) => one.itemId === itemId);
  assert.deepEqual(item, { ...item, ...expected });
}

function describe(...readings: MenuReading[]): string {
  const items = readings.flatMap(({ menu }) => menu.items);
  const markedDown = items.filter((item) => item.originalPriceCents !== null).length;
  const withOffers = items.filter((item) => item.offers.length > 0).length;
  return `${items.length} prices agree; ${markedDown} marked down, ${withOffers} with offers`;
}

/** Plays saved replies back to a search wide enough to reach them. */
async function search(provider: Provider, replyTo: (url: string) => Input): Promise<FoundStore[]> {
  const place = { lat: 42.33, lng: -83.05, radiusMi: 2000 };
  return (await providers[provider].findStores?.(place, async ({ url }) => replyTo(url).bytes)) ?? [];
}

await check('dutchie/products-ethos', () => {
  const input = file('dutchie/products-ethos-harmarville-pa-2025-11.json');
  const raw = at<Rows>(jsonOf(input), 'data.filteredProducts.products');
  const reading = readAgainst('dutchie', [input], dutchiePrices(raw), false);
  assertItem(reading, '68c9692673640e5340eba7a3', { priceCents: 2795, originalPriceCents: 4300 });
  return describe(reading);
});

await check('dutchie/products-mint', () => {
  const input = file('dutchie/products-mint-tempe-az-2026-06.json');
  const raw = at<Rows>(jsonOf(input), 'data.getPersonalizedProducts.products');
  const reading = readAgainst('dutchie', [input], dutchiePrices(raw), false);
  assert.deepEqual(
    reading.menu.items.flatMap(({ offers }) =>
      offers.map(({ terms, schedule, conditional }) => [terms, schedule?.endsAt, conditional]),
    ),
    [
      [{ kind: 'price', cents: 1700 }, undefined, undefined],
      [{ kind: 'multibuy', quantity: 5, totalCents: 7500 }, 1782889200000, undefined],
      [{ kind: 'multibuy', quantity: 2, totalCents: 6900 }, 1782889200000, undefined],
      [{ kind: 'percentOff', percent: 25 }, undefined, undefined],
    ],
  );
  return describe(reading);
});

for (const [name, lng, hours] of [
  ['4k-cannabis-on-2023-12', -79.0211511, 'Mon-Sat 10:00-22:30; Sun 10:00-22:00'],
  ['due-north-on-2024-01', -84.29744649999999, 'Mon-Wed 09:00-21:00; Thu-Sat 09:00-22:00; Sun 10:00-21:00'],
] as const) {
  await check(`dutchie/store-${name}`, async () => {
    const input = file(`dutchie/store-${name}.json`);
    const [store] = await search('dutchie', () => input);
    const phone = at<string>(jsonOf(input), 'data.filteredDispensaries.0.phone');
    assert.deepEqual(
      [store?.lng, store?.phone, formatHours(store?.hours ?? []), store?.ruledOut],
      [lng, phone, hours, 'not in Michigan'],
    );
    const otherMenu = file('dutchie/products-mint-tempe-az-2026-06.json');
    assert.throws(() => readSavedMenu('dutchie', [input, otherMenu]), /the reply is for store/);
    return `${hours}; ruled out as not in Michigan`;
  });
}

await check('weedmaps/discovery-menu-items-trimmed', () => {
  const input = file('weedmaps/discovery-menu-items-trimmed-az.json');
  const reading = readAgainst(
    'weedmaps',
    [input],
    discoveryPrices(at(jsonOf(input), 'data.menu_items')),
    false,
  );
  assertItem(reading, '207055223', { category: 'Flower', priceCents: 3000, originalPriceCents: 4500 });
  return describe(reading);
});

await check('weedmaps/discovery-flattened, unflattened', () => {
  const rows = jsonOf(file('weedmaps/discovery-flattened-sweet-leaves.json')) as Rows;
  const items = rows.filter((row) => row.record_type === 'menu_item').map(unflattenItem);
  const page = wrapped({ data: { menu_items: items }, meta: { total_menu_items: items.length } });
  const reading = readAgainst('weedmaps', [page], discoveryPrices(items), true);
  assertItem(reading, '216673350', { category: 'Flower', sizeLabel: '1/8 oz', priceCents: 5800 });
  assertItem(reading, '216642937', { category: 'Edibles', thcMg: 100, priceCents: 3600 });
  return describe(reading);
});

await check('weedmaps/listing-detail', () => {
  const inputs = ['listing-detail-excerpt-namaste', 'discovery-menu-items-trimmed-az'].map((name) =>
    file(`weedmaps/${name}.json`),
  );
  const { details } = readSavedMenu('weedmaps', inputs);
  const hours = formatHours(details?.hours ?? []);
  assert.equal(hours, 'Mon-Thu 09:00-21:00; Fri-Sat 09:00-22:00; Sun 10:00-18:00');
  assert.equal(details?.phone, at(inputs.map(jsonOf), '0.data.listing.phone_number'));
  return hours;
});

await check('weedmaps/listings, in pages', async () => {
  const listings = jsonOf(file('weedmaps/listings-new-mexico-2024-05.json')) as Rows;
  const slugs = new Set(listings.map(({ slug }) => slug));
  const stores = await search('weedmaps', (url) => {
    const page = Number(new URL(url).searchParams.get('page'));
    return wrapped({
      data: { listings: listings.slice(page * 100 - 100, page * 100) },
      meta: { total_listings: slugs.size },
    });
  });
  assert.deepEqual(
    stores.map(({ menuId }) => menuId),
    [...slugs],
  );
  assert.ok(stores.every(({ ruledOut }) => ruledOut === 'not in Michigan'));
  return `${stores.length} stores, ${stores.filter(({ phone }) => phone).length} with a phone`;
});

await check('sweed/gleaf, with its store', () => {
  const input = file('sweed/gleaf-GetProductList.json');
  const inputs = [file('sweed/gleaf-GetStoreInfo.json'), input];
  const reading = readAgainst('sweed', inputs, sweedPrices(at(jsonOf(input), 'list')), false);
  assertItem(reading, '312411', { sizeLabel: '3.5g', priceCents: 2100, originalPriceCents: 3000 });
  assert.equal(
    formatHours(reading.details?.hours ?? []),
    'Mon-Tue 08:00-20:00; Wed 10:00-18:00; Thu-Sat 08:00-20:00; Sun 10:00-16:00',
  );
  assert.ok(
    reading.menu.items.every(({ url, variantId }) => url?.endsWith(`-${variantId}?stockType=Default`)),
  );
  return describe(reading);
});

await check('sweed/curaleaf, as one page', () => {
  const list = jsonOf(file('sweed/curaleaf-128-products.json')) as Rows;
  const reading = readAgainst('sweed', [wrapped({ list, total: list.length })], sweedPrices(list), true);
  // The reader goes by `unitSize`; a pack's name, such as "0.5g ea | 5-Pack", says the same in words.
  let packs = 0;
  for (const { id, name } of list.flatMap((product) => at<Rows>(product, 'variants'))) {
    const [, each, unit, count] = /^([\d.]+)(m?g) ea ?\| (\d+)-pack$/i.exec(String(name)) ?? [];
    if (!unit) continue;
    const item = reading.menu.items.find(({ variantId }) => variantId === String(id));
    assert.equal(item?.sizeLabel, `${Math.round(Number(each) * Number(count) * 100) / 100}${unit}`);
    packs++;
  }
  assert.ok(packs > 0);
  return `${describe(reading)}; ${packs} pack sizes match their names`;
});

// The older Weedmaps shape and the CSV feed are seen only in the test market, which lies beside the replies.
const menus = (extension: string): Input[] =>
  readdirSync(join(folder, '../market/menus'))
    .filter((name) => name.endsWith(extension))
    .map((name) => file(`../market/menus/${name}`));

await check('market, older Weedmaps shape', () => {
  const readings = menus('.json').map((input) => {
    const raw = at<Rows>(jsonOf(input), 'data');
    return readAgainst(
      'weedmaps',
      [input],
      olderPrices(raw),
      raw.length === at<number>(jsonOf(input), 'meta.total'),
    );
  });
  return `${readings.length} menus, ${describe(...readings)}`;
});

await check('market, CSV', () => {
  const readings = menus('.csv').map((input) =>
    readAgainst('csv', [input], csvPrices(input.bytes.toString()), true),
  );
  return `${readings.length} menus, ${describe(...readings)}`;
});
