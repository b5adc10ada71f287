import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney } from '@eighth-mile/core';
import fc from 'fast-check';
import { readPrice } from '../../files/price-cell';
import { saved } from '../../files/testing/input';
import { csv } from '.';

const read = (...files: string[]) => csv.readSaved(files.map((text) => saved(text, 'menu.csv')));

test('a row becomes an item with all that it states', () => {
  const { menu } = read(`item_id,name,brand,category,subcategory,strain,size,price,original_price,url,deal
7,Fern Gully,Rouge,Flower,Smalls,Fern,3.5g,$18,24.00,https://shop.example/7,2 for $30`);
  assert.deepEqual(menu.items, [
    {
      itemId: '7',
      variantId: null,
      name: 'Fern Gully',
      brand: 'Rouge',
      category: 'Flower',
      subcategory: 'Smalls',
      strain: 'Fern',
      strainType: null,
      sizeLabel: '3.5g',
      thcMg: null,
      priceCents: 1800,
      originalPriceCents: 2400,
      url: 'https://shop.example/7',
      offers: [{ text: '2 for $30' }],
    },
  ]);
  assert.equal(menu.complete, true);
});

test('prices are read as people write them, and never guessed', () => {
  const cells = ['$20', '20.00', '1,200.00', '$ 19.99', '19,99', '1.200,50', '.5', '19.989999999', '20 USD'];
  assert.deepEqual(cells.map(readPrice), [2000, 2000, 120000, 1999, 1999, 120050, 50, 1999, 2000]);
  assert.equal(readPrice('1.850E+01'), 1850);
  for (const cell of [
    '1.200',
    '-1.5E+01',
    '-5',
    '(5)',
    '2/$30',
    '20-25',
    '1e3',
    '$',
    '€20',
    '1,2,3',
    '20%',
    'free',
  ]) {
    assert.equal(readPrice(cell), undefined, cell);
  }
  fc.assert(
    fc.property(fc.nat(1_000_000), (cents) => readPrice(formatMoney(cents)) === cents),
    { seed: 8 },
  );
});

test('a price with an unquoted comma is never read as a lower one, however many rows have one', () => {
  const cells = fc.constantFrom('20', '7.50', '19,99', '$8,5', '1,200.00', '$2,400');
  fc.assert(
    fc.property(fc.array(cells, { minLength: 1 }), fc.constantFrom('', ','), (prices, spare) => {
      const rows = prices.map((price, at) => `Fern ${at},Flower,${price},,${spare}\n`);
      const text = `name,category,price,original_price,deal\n${rows.join('')}`;
      const whole = prices.filter((price) => !price.includes(','));
      if (whole.length === 0) return assert.throws(() => read(text), /line 2: more cells than the header/);
      const { menu, problems } = read(text);
      assert.deepEqual(
        [menu.items.map(({ priceCents }) => priceCents), problems.length],
        [whole.map((price) => Number(price) * 100), prices.length - whole.length],
      );
    }),
    { seed: 8 },
  );
});

test('without an item id, brand and name identify an item whatever their case', () => {
  const idOf = (row: string) => read(`name,brand,category,price\n${row}`).menu.items[0]!.itemId;
  assert.equal(idOf('Fern  Gully,Rouge,Flower,20'), idOf('FERN GULLY,rouge,flower,25'));
  assert.notEqual(idOf('Fern Gully,Rouge,Flower,20'), idOf('Fern Gully,Huron,Flower,20'));
});

test('an item keeps its id when a program has restyled the file', () => {
  const idOf = (row: string) => read(`item_id,name,category,price\n${row},Flower,20`).menu.items[0]!.itemId;
  assert.equal(idOf('101.0,Fern'), '101');
  assert.equal(idOf(',Fern’s – Gully'), idOf(",Fern's - Gully"));
});

test('a size that a spreadsheet has made a date is a bad row', () => {
  assert.throws(
    () => read('name,category,size,price\nFern,Flower,8-Jan,20'),
    /column size: "8-Jan" is a size that/,
  );
});

test('what no adult can buy is counted, and leaves the menu complete', () => {
  const { menu, leftOut } = read(`name,category,price,original_price
Kept,Flower,20,15
Blank,Flower,,
Unlisted,Flower,N/A,
Gift,Flower,$0.00,
Big Bar (Medical Only),Edible,30,
Fern (MED),Flower,9,
Fern,Medical Flower,9,
Fern - SOLD OUT,Flower,9,
Placeholder,Flower,99999,`);
  assert.deepEqual(leftOut, { 'no price': 2, $0: 1, 'medical only': 3, 'sold out': 1, 'over $10,000': 1 });
  assert.deepEqual([menu.complete, menu.items.length, menu.items[0]!.originalPriceCents], [true, 1, null]);
});

test('a row with only a deal is an offer of the store, and a repeated row adds a deal to its item', () => {
  const { menu } = read(`name,category,price,deal
,,,20% off edibles
Fern,Flower,20,BOGO
Fern,Flower,20,BOGO
Fern,Flower,20,3 for $45`);
  assert.deepEqual(menu.offers, [{ text: '20% off edibles' }]);
  assert.deepEqual(
    menu.items.map(({ offers }) => offers),
    [[{ text: 'BOGO' }, { text: '3 for $45' }]],
  );
});

test('bad rows make the menu partial, each named by line and column', () => {
  const { menu, problems } = read(`item_id,name,category,price
1,Fern,Flower,20
2,Moss,Flower,twenty
3,,Flower,20
1,Fern,Flower,2
1.23457E+11,Reed,Flower,20`);
  assert.deepEqual([menu.complete, menu.items.map(({ priceCents }) => priceCents)], [false, [2000]]);
  assert.deepEqual(
    problems.map((problem) => problem.split(': ')[1]),
    ['line 3, column price', 'line 4, column name', 'line 5, column item_id', 'line 6, column item_id'],
  );
});

test('a menu with no good row is an error on one line', () => {
  assert.throws(() => read(`name,category,price\n${'Fern,Flower,"x\ny"\n'.repeat(5)}`), {
    message: /^menu.csv: line 2, column price: "x y" is not a price.*; and 2 more$/,
  });
});

test('only web links are kept, and text holds no control characters', () => {
  const { items } = read(`name,category,price,url\nFern\u001b[2J,Flower,20,javascript:alert(1)`).menu;
  assert.deepEqual([items[0]!.name, items[0]!.url], ['Fern', null]);
});

test('several files are one menu', () => {
  assert.equal(
    read('name,category,price\nFern,Flower,20', 'price;name;category\n5;Moss;Edible').menu.items.length,
    2,
  );
});

test('a feed is read from its own address', async () => {
  const source = {
    menuId: null,
    apiUrl: 'https://shop.example/feed.csv?key=1',
    menuUrl: 'https://shop.example',
  };
  const { menu } = await csv.readMenu(source, async ({ url }) =>
    Buffer.from(`name,category,price\n${url},Flower,20`),
  );
  assert.equal(menu.items[0]!.name, source.apiUrl);
  await assert.rejects(
    csv.readMenu(source, async () => Buffer.from('<html>Log in</html>')),
    /feed: no header row/,
  );
});
