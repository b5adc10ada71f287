import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { FoundStore } from '../providers/provider';
import { isSamePlace, partsOf } from './address';
import { readLicenseExport } from './export-file';
import { matchLicenses } from './match';
import { exportOf, retailer } from './testing/license-export';

const inDetroit = (street: string) => partsOf({ street, city: 'Detroit', zip: '48203' });

test('one address is known in its usual spellings, and its neighbours are not it', () => {
  for (const [a, b] of [
    ['700 W Eight Mile RD', '700 West 8 Mile Road'],
    ['700 8 Mile RD W', '700 W. 8-Mile'],
    ['52 Sixth ST Suite 4', '52 6th Street, #4'],
    ['9 Van Dyke AVE', '9 Vandyke Ave., Ste B'],
    ['E4100 US-2 HWY', 'E4100 US Highway 2'],
    ['3 North AVE', '3 North Avenue'],
  ] as const)
    assert.ok(isSamePlace(inDetroit(a), inDetroit(b)), `${a} is ${b}`);
  for (const [a, b] of [
    ['700 W 8 Mile RD', '700 E 8 Mile RD'],
    ['700 W 8 Mile RD', '700 W 9 Mile RD'],
    ['700 W 8 Mile RD', '7000 W 8 Mile RD'],
    ['52 Elm ST Suite A', '52 Elm ST Suite B'],
    ['52 Elm ST', '52 Elm CT'],
    ['Elm ST', 'Elm ST'],
  ] as const)
    assert.ok(!isSamePlace(inDetroit(a), inDetroit(b)), `${a} is not ${b}`);
  assert.ok(
    !isSamePlace(inDetroit('1 Main ST'), partsOf({ street: '1 Main ST', city: 'Novi', zip: '48375' })),
  );
});

const LICENSES = readLicenseExport(
  exportOf([
    { number: retailer(1), address: '10 Elm ST, Detroit MI 48203' },
    { number: retailer(2), address: '20 Elm ST, Detroit MI 48203', status: 'License Void' },
    { number: retailer(3), address: '20 Elm ST, Detroit MI 48203' },
    { number: retailer(4), address: '30 Elm ST Suite A, Detroit MI 48203' },
    { number: retailer(5), address: '30 Elm ST, Detroit MI 48203' },
    { number: retailer(6), address: '40 Elm ST, Detroit MI 48203', status: 'License Void' },
  ]),
);

function found(address: string, ...licenseNumbers: string[]): FoundStore {
  const place = { city: 'Detroit', zip: '48203', lat: 42.4, lng: -83.1, menuUrl: 'https://menus.example' };
  return { ...place, menuId: address, name: 'Elm Street Exchange', address, licenseNumbers, ruledOut: null };
}

const match = (...stores: FoundStore[]) =>
  matchLicenses(stores, LICENSES).map(({ license, reason }) => license?.number ?? reason);

test('matches by number, else by address', () => {
  for (const [store, expected] of [
    [found('99 Oak St', 'PC-000009 / au-r-1'), retailer(1)],
    [found('10 Elm Street'), retailer(1)],
    [found('20 Elm Street', retailer(2)), retailer(3)],
    [found('30 Elm Street', retailer(5)), retailer(5)],
    [found('30 Elm Street Unit A'), retailer(4)],
    [found('20 Elm Street', retailer(1), retailer(3)), retailer(3)],
    [found('30 Elm Street'), 'ambiguous: it fits the licences AU-R-000004, AU-R-000005'],
    [found('40 Elm Street'), 'the state lists licence AU-R-000006 as "License Void"'],
    [found('50 Elm Street'), 'no active licence has its number or address'],
    [{ ...found('10 Elm Street'), ruledOut: 'medical only' }, 'medical only'],
  ] as const)
    assert.deepEqual(match(store), [expected]);
});

test('a licence that two stores claim goes to the clearly better one, or to neither', () => {
  assert.deepEqual(match(found('99 Oak St', retailer(1)), found('10 Elm St', retailer(1))), [
    'licence AU-R-000001 fits 10 Elm St better',
    retailer(1),
  ]);
  for (const reason of match(found('10 Elm St'), found('10 Elm Street'))) assert.match(reason!, /^ambiguous/);
});

test('no licence is given twice or while not active, in whatever order the stores come', () => {
  const address = fc.constantFrom('10 Elm St', '20 Elm St', '30 Elm St', '30 Elm St #A', '40 Elm St', '');
  const numbers = fc.subarray([1, 2, 3, 4, 5, 6, 7].map(retailer), { maxLength: 2 });
  const stores = fc.array(fc.tuple(address, numbers).map(([street, stated]) => found(street, ...stated)));
  const given = (list: FoundStore[]) => matchLicenses(list, LICENSES).flatMap(({ license }) => license ?? []);
  fc.assert(
    fc.property(stores, (list) => {
      assert.ok(given(list).every(({ active }) => active));
      assert.equal(new Set(given(list)).size, given(list).length);
      assert.deepEqual(given(list.toReversed()), given(list).toReversed());
    }),
    { seed: 6 },
  );
});
