import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { openCatalog } from '../../catalog/database';
import { listStoreRecords, updateStoreDetails } from '../../catalog/stores';
import { weedmapsPage } from '../../collector/providers/testing/replies';

const CLI = join(import.meta.dirname, '../cli.ts');
const HEADER = 'id,name,license_no,address,city,zip,lat,lng,menu_url';
const storeRow = (id: string, license: number) =>
  `${id},Greens,AU-R-00000${license},1 Main,Detroit,48226,42.335,-83.046,https://shop.example`;

const folder = mkdtempSync(join(tmpdir(), 'imports-'));
const dbFile = join(folder, 'test.db');
const db = openCatalog(dbFile);
after(() => {
  db.close();
  rmSync(folder, { recursive: true });
});

function run(command: string, content?: string) {
  const file = join(folder, 'input');
  if (content !== undefined) writeFileSync(file, content);
  const args = [...command.split(' '), ...(content === undefined ? [] : [file]), '--db', dbFile];
  const { status, stdout, stderr } = spawnSync(process.execPath, ['--import', 'tsx', CLI, ...args], {
    encoding: 'utf8',
  });
  return { status, stdout, stderr: stderr.replaceAll(file, 'input') };
}

const onSale = () =>
  db.prepare('SELECT item_id, price_cents FROM listings WHERE active ORDER BY item_id').raw().all();

function assertRefused(command: string, content: string | undefined, message: RegExp) {
  const before = db.serialize();
  const { status, stdout, stderr } = run(command, content);
  assert.deepEqual([status, stdout, stderr.trim().split('\n').length], [1, '', 1]);
  assert.match(stderr, message);
  assert.ok(db.serialize().equals(before), 'the database changed');
}

// The tests follow one operator, in order.
test("stores are added, and updated without taking on the provider's phone as the operator's", () => {
  const file = `${HEADER},provider,menu_id\n${storeRow('one', 1)},weedmaps,greens`;
  assert.equal(run('stores import', file).stdout, 'Stores: 1 added, 0 updated\n');
  updateStoreDetails(db, 'one', { phone: '313-555-0142' });
  const both = `${HEADER}\n${storeRow('one', 1)}\n${storeRow('two', 2)}`;
  assert.equal(run('stores import', both).stdout, 'Stores: 1 added, 1 updated\n');
  const [one] = listStoreRecords(db);
  assert.deepEqual([one!.provider, one!.phone], ['weedmaps', null]);
});

test('a bad stores file changes nothing', () => {
  const file = `${HEADER}\n${storeRow('three', 3)}\n${storeRow('four', 1)}`;
  assertRefused(
    'stores import',
    file,
    /input: line 3, column license_no: "AU-R-000001" is already store one/,
  );
});

test('an import says what it kept and left out', () => {
  const menu = 'item_id,name,category,price\na,Fern,Flower,20\nb,Moss,Flower,30\nc,Gift,Flower,0';
  assert.equal(
    run('menus import --store one --format csv --at 2026-03-02T09:00', menu).stdout,
    'one: kept 2 listings (2 new, 0 updated), retired 0\nLeft out: $0 (1)\n',
  );
  const checkedAt = db.prepare('SELECT max(checked_at) FROM checked_listings').pluck().get();
  assert.equal(checkedAt, Date.parse('2026-03-02T14:00Z'));
});

test('a menu with a bad row, and page 1 of a longer one, retire nothing', () => {
  const bad = run(
    'menus import --store one --format csv',
    'item_id,name,category,price\na,Fern,Flower,18\nb,Moss,Flower,x',
  );
  assert.equal(bad.status, 0);
  assert.match(bad.stderr, /^input: line 3, column price/);
  const items = ['d', 'e'].map((id) => ({ id, name: 'Reed', priceCents: 500 }));
  const page = run(
    'menus import --store one --format weedmaps',
    JSON.stringify(weedmapsPage({ menuId: 'greens', items, pageSize: 1 })),
  );
  assert.match(page.stdout + page.stderr, /The menu is partial.*\nonly 1 of 2 entries/);
  assert.deepEqual(onSale(), [
    ['a', 1800],
    ['b', 3000],
    ['d', 500],
  ]);
});

test('a broken file, a future time and an unknown store each give one line and change nothing', () => {
  const menu = 'name,category,price\nFern,Flower,20';
  assertRefused('menus import --store one --format weedmaps', '{"data":[', /input: broken or cut-off JSON/);
  assertRefused('menus import --store one --format csv --at 2099-01-01', menu, /in the future/);
  assertRefused('menus import --store nine --format csv', menu, /no store "nine"/);
});

test('an empty menu is an error, and a complete one retires what it lacks', () => {
  const header = 'item_id,name,category,price\n';
  assert.match(
    run('menus import --store one --format csv', header).stderr,
    /^error: input: the menu is empty\n$/,
  );
  assert.match(run('menus import --store one --format csv', `${header}a,Fern,Flower,18`).stdout, /retired 2/);
});

test('a removed store is hidden and keeps its listings', () => {
  assert.equal(run('stores remove one').status, 0);
  assert.deepEqual([listStoreRecords(db)[0]!.removed, onSale()], [true, [['a', 1800]]]);
  assertRefused('stores remove nine', undefined, /no store "nine"/);
});
