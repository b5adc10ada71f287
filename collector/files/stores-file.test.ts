import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { StoreRecord } from '../../catalog/store-record';
import { readStoresFile, writeStoresFile } from './stores-file';
import { saved } from './testing/input';

const STORE: StoreRecord = {
  id: 'gratiot',
  name: 'Gratiot Greens',
  licenseNo: 'AU-R-000123',
  address: '100 Gratiot Ave, Suite 2',
  city: 'Detroit',
  zip: '48226',
  lat: 42.335,
  lng: -83.046,
  menuUrl: 'https://shop.example/menu',
  phone: '+1 313-555-0142',
  hours: [
    { weekday: 0, open: '10:00', close: '18:00' },
    { weekday: 5, open: '10:00', close: '02:00' },
  ],
  taxIncluded: true,
  provider: 'dutchie',
  menuId: 'Ab12',
  apiUrl: null,
};
const OTHER = { ...STORE, id: 'corktown', licenseNo: 'AU-R-000456' };
const BARE = `id;name;License No;address;city;zip;lat;lng;Menu URL
gratiot;New Name;au-r-000123;1 Main;Detroit;48226-1234;42,335;-83,046;https://shop.example/menu`;

const readBack = (stores: object[], known: StoreRecord[] = []) =>
  readStoresFile(saved(writeStoresFile(stores)), known);

test('a printed file reads back the same, and a spreadsheet runs none of it', () => {
  const stores = [STORE, { ...OTHER, name: '=HYPERLINK("x")', city: '@home', hours: [], phone: null }];
  assert.deepEqual(readBack(stores), stores);
  assert.match(writeStoresFile(stores), /,"'=HYPERLINK.*,'@home,48226,42.335,-83.046,/);
});

test('the required columns are enough, in any spelling', () => {
  const [store] = readStoresFile(saved(BARE));
  const unset = { phone: null, hours: [], taxIncluded: false, provider: null, menuId: null };
  assert.deepEqual(store, { ...STORE, name: 'New Name', address: '1 Main', ...unset });
});

test('numbers are read as data tools write them', () => {
  const [store] = readBack([{ ...STORE, zip: '48226.0', lat: '4.2335E+01', menuId: '376.0' }]);
  assert.deepEqual([store!.zip, store!.lat, store!.menuId], ['48226', 42.335, '376']);
});

test('a known store keeps what the file has no column for, and loses what it leaves empty', () => {
  assert.deepEqual(readStoresFile(saved(BARE), [STORE]), [{ ...STORE, name: 'New Name', address: '1 Main' }]);
  assert.equal(readBack([{ ...STORE, phone: null }], [STORE])[0]!.phone, null);
});

test('one bad row refuses the file, naming its line and column', () => {
  for (const [change, message] of [
    [{ id: '../x' }, /line 3, column id: "..\/x" is not an id/],
    [{ id: 'gratiot' }, /line 3, column id: "gratiot" is also on line 2/],
    [{ name: '' }, /line 3, column name: is empty/],
    [{ licenseNo: 'PC-000001' }, /column license_no: "PC-000001" is a medical licence/],
    [{ zip: '60601' }, /column zip: "60601" is not a Michigan ZIP/],
    [{ lat: undefined }, /column lat: is empty/],
    [{ lng: 83.046 }, /line 3, columns lat and lng: 42.335, 83.046 is not in Michigan/],
    [{ menuUrl: 'javascript:alert(1)' }, /column menu_url: "javascript:alert\(1\)" is not an address/],
    [{ apiUrl: 'file:///menu.csv' }, /column api_url/],
    [{ phone: '3.13556E+09' }, /column phone/],
    [{ provider: 'jane' }, /column provider: "jane" is not one of csv, dutchie/],
    [{ menuId: null }, /column menu_id: is empty, and provider dutchie needs it/],
    [{ menuId: '../other' }, /column menu_id/],
    [{ provider: 'csv' }, /column api_url: is empty, and provider csv needs it/],
  ] as const) {
    assert.throws(() => readBack([STORE, { ...OTHER, ...change }]), message);
  }
  assert.throws(() => readBack([]), /no stores under the header/);
});

test('one licence is one store, in the file and against the known stores', () => {
  const twin = { ...OTHER, licenseNo: 'au r 000123' };
  assert.throws(() => readBack([STORE, twin]), /line 3, column license_no: .* is already store gratiot/);
  assert.throws(() => readBack([twin], [STORE]), /is already store gratiot/);
  assert.equal(readBack([twin], [{ ...STORE, removed: true } as StoreRecord]).length, 1);
  assert.equal(readBack([twin, { ...STORE, licenseNo: OTHER.licenseNo }], [STORE, OTHER]).length, 2);
});
