import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkStoreLicenses, listLicenses } from '../../catalog/licenses';
import { listStores, saveStores } from '../../catalog/stores';
import { DOWNTOWN, item, jan, openShop, store } from '../../catalog/testing/shop';
import { readLicenseExport } from './export-file';
import { importLicenses } from './import-licenses';
import { missingLicenses } from './missing';
import { exportOf, retailer, retailers, type ExportRow } from './testing/license-export';

function shop() {
  const opened = openShop([
    store('a', 1, { licenseNo: retailer(1) }),
    store('b', 2, { licenseNo: 'aur 850' }),
  ]);
  return {
    ...opened,
    load: (rows: ExportRow[], vouched?: boolean) => importLicenses(opened.db, exportOf(rows), vouched),
    hidden: () => listStores(opened.db).flatMap(({ id, hiddenReason }) => (hiddenReason ? [id] : [])),
  };
}

test('keeps each seller once, going by its status and not its date', () => {
  const licenses = readLicenseExport(
    exportOf([
      { number: 'AU-R-000001', address: '9 Pier ST, Unit 2, Grosse Ile MI 48138-1234' },
      { number: 'AU-R-000001', address: '9 Pier ST, Unit 2, Grosse Ile MI 48138-1234' },
      { number: 'AU-MB-000002', status: 'License Void' },
      { number: 'AU-MB-000002', status: 'Active' },
      { number: 'ａｕ-mb-a-3', status: 'ＡＣＴＩＶＥ - Late Renewal', address: 'Tribal land' },
      { number: 'TMB-R-000004', status: 'Closed - Suspended' },
      { number: 'AU-G-C-000005' },
      { number: 'AU-RA-000006' },
      { number: 'AU-R-000007', status: 'Active - Main Prequalified' },
    ]),
  );
  assert.deepEqual(
    licenses.map(({ number, active, street, city, zip }) => [number, active, street, city, zip].join('|')),
    [
      'AU-R-000001|true|9 Pier ST, Unit 2|Grosse Ile|48138',
      'AU-MB-000002|false|1 Example ST|Detroit|48226',
      'AU-MB-A-000003|true|Tribal land||',
      'TMB-R-000004|false|1 Example ST|Detroit|48226',
    ],
  );
});

test('a medical, damaged or far shorter export changes nothing', () => {
  const { db, load } = shop();
  load(retailers(1, 850));
  const before = listLicenses(db);
  const cut = exportOf(retailers(1, 850, 'License Void'));
  assert.throws(() => load([{ number: 'PC-000001' }]), /medical export/);
  assert.throws(() => load([{ number: 'AU-G-C-000001' }]), /no adult-use retailer/);
  assert.throws(() => load([{ number: retailer(1), status: '' }]), /line 2, column Status/);
  assert.throws(() => importLicenses(db, { ...cut, bytes: cut.bytes.subarray(0, -20) }), /line 851/);
  assert.throws(() => load([...retailers(1, 400), ...retailers(2000, 2900, 'License Void')]), /far shorter/);
  assert.deepEqual(listLicenses(db), before);
});

test("a store leaves shoppers' answers while its licence is not active", () => {
  const { apply, brief, load } = shop();
  apply('a', jan(5), [item('Pier Haze', 20)]);
  load([{ number: retailer(1), status: 'Closed - Suspended' }]);
  assert.deepEqual(brief('pier haze', jan(5)), []);
  load([{ number: retailer(1) }]);
  assert.deepEqual(brief('pier haze', jan(5)), ['a Pier Haze 2000']);
});

test('only a complete list hides a store that it lacks', () => {
  const { load, hidden } = shop();
  const after = (rows: ExportRow[], vouched?: boolean) => [load(rows, vouched).complete, hidden()];
  assert.deepEqual(after(retailers(1, 300)), [false, []]);
  assert.deepEqual(after(retailers(1, 850)), [true, []]);
  assert.deepEqual(after(retailers(1, 720)), [false, []]);
  assert.deepEqual(after(retailers(1, 840)), [true, ['b']]);
  assert.deepEqual(after(retailers(800, 850), true), [true, ['a']]);
});

test('an export in which most licences have turned void is not short', () => {
  const { load, hidden } = shop();
  load(retailers(1, 850));
  load([...retailers(1, 100), ...retailers(101, 850, 'License Void')]);
  assert.deepEqual(hidden(), ['b']);
});

test('a store added after the list is judged by it too', () => {
  const { db, load, hidden } = shop();
  load(retailers(1, 850));
  saveStores(db, [store('c', 1, { licenseNo: retailer(851) }), store('d', 1, { licenseNo: retailer(2) })]);
  checkStoreLicenses(db);
  assert.deepEqual(hidden(), ['c']);
});

test('the missing licences are the active ones nearby that are no store, nearest first', () => {
  const { db, load } = shop();
  assert.throws(() => missingLicenses(db, DOWNTOWN), /licenses import/);
  load([
    { number: retailer(850) },
    { number: retailer(2), address: '2 Elm ST, Hamtramck MI 48212' },
    { number: retailer(3) },
    { number: retailer(4), status: 'License Void' },
    { number: retailer(5), address: '5 Elm ST, Lansing MI 48933' },
    { number: retailer(6), address: 'Pier 6' },
  ]);
  const { nearby, unplaced } = missingLicenses(db, DOWNTOWN);
  assert.deepEqual(
    [nearby, unplaced].map((licenses) => licenses.map(({ number }) => number)),
    [[retailer(3), retailer(2)], [retailer(6)]],
  );
});
