// Loads the state's real exports and counts them again without the product's reader: checks/licenses.ts FOLDER
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { openCatalog } from '../catalog/database';
import { listLicenses } from '../catalog/licenses';
import { readInput, type Input } from '../collector/files/input';
import { readTable } from '../collector/files/table';
import { importLicenses } from '../collector/licenses/import-licenses';
import { matchLicenses } from '../collector/licenses/match';
import { missingLicenses } from '../collector/licenses/missing';

const DOWNTOWN = { lat: 42.3333, lng: -83.0484 };

const folder = process.argv[2];
if (!folder) throw new Error('Name the folder that holds the licence exports');
const open = (start: string): Input =>
  readInput(join(folder, readdirSync(folder).find((name) => name.startsWith(start)) ?? start));
const adultUse = open('licenses-adult-use');
const db = openCatalog(':memory:');

// Each raw line starts with its quoted number, and holds its status as a quoted cell.
const lines = adultUse.bytes.toString().trimEnd().split('\n').slice(1);
const numbersOn = (some: string[]): string[] =>
  [...new Set(some.map((line) => line.split('"')[1] ?? ''))].sort();
const all = numbersOn(lines);
const active = numbersOn(lines.filter((line) => line.includes(',"Active",')));

assert.deepEqual(importLicenses(db, adultUse), {
  licenses: all.length,
  active: active.length,
  complete: true,
});
const loaded = listLicenses(db);
assert.deepEqual(
  loaded.map(({ number }) => number),
  all,
);
assert.deepEqual(
  loaded.filter((license) => license.active).map(({ number }) => number),
  active,
);
for (const { number, street, city, zip } of loaded) {
  const line = lines
    .find((raw) => raw.startsWith(`"${number}"`))
    ?.replace(/ +/g, ' ')
    .replaceAll(' ,', ',');
  assert.ok(line?.includes(`${street}, ${city} MI ${zip}"`), `the address of ${number}`);
}
console.log(
  `${lines.length} rows hold ${all.length} licences, ${active.length} active; every address is read`,
);

const half = Buffer.from(
  adultUse.bytes
    .toString()
    .split('\n')
    .slice(0, lines.length / 2)
    .join('\n') + '\n',
);
assert.throws(() => importLicenses(db, open('licenses-medical')), /medical export/);
assert.throws(() => importLicenses(db, { name: 'half', bytes: half }), /far shorter/);
assert.deepEqual(listLicenses(db), loaded);
console.log('The medical export, and the first half of the adult-use one, change nothing');

const { nearby, unplaced } = missingLicenses(db, { ...DOWNTOWN, radiusMi: 600 });
assert.equal(nearby.length + unplaced.length, active.length);
console.log(`${nearby.length} active licences are placed by their ZIP, ${unplaced.length} are not`);

// Retailers of a later export, with their numbers withheld, stand in for a provider that states none.
const { rows } = readTable(open('metro-retailers'), {
  required: ['licence', 'name', 'street', 'city', 'zip'],
});
const stores = rows
  .filter(({ cells }) => active.includes(cells.licence))
  .map(({ cells: { licence, street, ...same } }) => ({
    ...same,
    ...DOWNTOWN,
    menuId: licence,
    address: street,
    menuUrl: '',
    licenseNumbers: [],
    ruledOut: null,
  }));
const matches = matchLicenses(stores, loaded);
const missed = matches.filter(({ license }) => !license);
assert.deepEqual(
  matches.filter(({ store, license }) => license && license.number !== store.menuId),
  [],
);
assert.ok(missed.length <= stores.length / 20);
console.log(
  `By address alone, ${stores.length - missed.length} of ${stores.length} retailers get their own licence and none another's`,
);
for (const { store, reason } of missed) console.log(`  ${store.menuId}, ${store.address}: ${reason}`);
