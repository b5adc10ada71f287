import assert from 'node:assert/strict';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { Answers } from '@eighth-mile/core';
import { applyMenu } from './apply-menu';
import { openCatalog } from './database';
import { MarketIndex } from './search/market-index';
import { lastCollectedAt } from './store-reads';
import { listStores } from './stores';
import { scratchFile } from './testing/scratch';
import { DOWNTOWN, item, jan, menu } from './testing/shop';

test('a database written by 0.1.0 opens whole, and its listings carry on', () => {
  const file = scratchFile('old.db');
  copyFileSync(join(import.meta.dirname, 'testing/released/0.1.0.db'), file);
  const db = openCatalog(file);
  const index = new MarketIndex(openCatalog(file));
  const answers = new Answers((now) => index.at(now));
  const now = jan(10);

  assert.deepEqual(
    listStores(db).map(({ id, phone, hours, provider, taxIncluded, removed }) => [
      id,
      phone,
      hours.length,
      provider,
      taxIncluded,
      removed,
    ]),
    [
      ['a', '313-555-0101', 1, 'csv', false, false],
      ['b', null, 0, null, true, false],
      ['gone', null, 0, null, false, true],
    ],
  );
  assert.equal(lastCollectedAt(db), jan(9));
  assert.deepEqual(
    answers
      .ask({ ...DOWNTOWN, text: 'eighth' }, now)
      .results.map(({ listing }) => [listing.id, listing.productId, listing.priceCents]),
    [
      ['b-4', 'p1', 1000],
      ['a-1', 'p1', 2000],
    ],
  );
  assert.deepEqual(
    answers.deals(DOWNTOWN, now).deals.map(({ description, priceCents }) => [description, priceCents]),
    [
      ['3 for $11', 367],
      ['Marked down from $20', 1000],
      ['10% off for loyalty members', null],
    ],
  );
  assert.equal(answers.listing({ id: 'a-3' }, now).listing.active, false);

  applyMenu(db, 'a', menu([item('Soap', 20, { brand: 'Fernway' })]), now);
  assert.deepEqual(
    answers
      .history({ id: 'a-1', range: 'month' }, now)
      .points.map(({ date, priceCents }) => `${date.slice(8)} ${priceCents}`),
    ['01 2500', '02 2500', '03 2500', '05 2500', '06 2000', '07 2000', '08 2000', '09 2000', '10 2000'],
  );
});
