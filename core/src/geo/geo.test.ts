import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceMi } from './distance';
import table from './michigan-zips.json';
import { isInMichigan } from './outline';
import { lookUpZip } from './zips';

test('distance is along the great circle', () => {
  assert.equal(distanceMi({ lat: 42, lng: -83 }, { lat: 43, lng: -83 }).toFixed(2), '69.09');
  assert.equal(distanceMi({ lat: 60, lng: 0 }, { lat: 60, lng: 180 }).toFixed(0), '4146');
});

test('a ZIP is taken as typed, and each kind of wrong one has its message', () => {
  for (const typed of ['48226', ' 48226 ', '48226-1234', '48 226'])
    assert.equal(lookUpZip(typed).found?.place, 'Detroit');
  assert.equal(lookUpZip('60601').problem, 'Michigan ZIP only');
  assert.equal(lookUpZip('4822').problem, 'Enter a five-digit ZIP');
  assert.match(lookUpZip('48999').problem!, /not a ZIP in use/);
});

test('Michigan holds Belle Isle and every ZIP, and neither Windsor nor Toledo', () => {
  assert.equal(Object.values(table).filter(isInMichigan).length, 1159);
  assert.equal(isInMichigan({ lat: 42.3404, lng: -82.9805 }), true);
  assert.equal(isInMichigan({ lat: 42.3149, lng: -83.0364 }), false);
  assert.equal(isInMichigan({ lat: 41.6528, lng: -83.5379 }), false);
});
