import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { markAsSample } from '../../catalog/sample-mark';
import type { Provider } from '../../catalog/store-record';
import { scratchFile } from '../../catalog/testing/scratch';
import { startHost } from '../../collector/http/testing/loopback-host';
import { exportOf, retailer } from '../../collector/licenses/testing/license-export';
import { answerAs, type FakeStore } from '../../collector/providers/testing/replies';
import { itemsAt, openLoopbackMarket, storesOf } from '../../collector/run/testing/loopback-stores';
import type { StoreStatus } from '../../collector/run/status';

const CLI = join(import.meta.dirname, '../cli.ts');

function run(dbFile: string, command: string, content?: string | Buffer) {
  const file = scratchFile('input.csv');
  if (content) writeFileSync(file, content);
  const args = ['--import', 'tsx', CLI, ...command.split(' '), ...(content ? [file] : []), '--db', dbFile];
  const env = { ...process.env, EIGHTH_MILE_CONTACT: 'ops@shop.example' };
  return new Promise<{ failed: boolean; stdout: string; stderr: string }>((resolve) =>
    execFile(process.execPath, args, { env }, (error, stdout, stderr) =>
      resolve({ failed: error !== null, stdout, stderr }),
    ),
  );
}

const providerWith = (provider: Provider, stores: FakeStore[]) =>
  startHost((heard, response) => response.end(answerAs(provider, stores, heard).body));
const idsIn = (storesFile: string) => storesFile.match(/^au-r-\d+/gm);

test('an operator goes from the licence list to prices', async () => {
  const db = scratchFile('operator.db');
  const items = itemsAt(2, 1500);
  const dutchie = await providerWith('dutchie', [
    { menuId: 'D1', items, address: '1 West Elm Street' },
    { menuId: 'D2', items, address: '2 W Elm St', medicalOnly: true },
    { menuId: 'D3', items, address: '2 W Elm St', state: 'ON', lat: 42.31, lng: -83.03 },
    { menuId: 'D4', items, address: '2 W Elm St', name: 'Test Store' },
    { menuId: 'D5', items, address: '9 Oak St' },
  ]);
  const weedmaps = await providerWith('weedmaps', [
    { menuId: 'w-one', items, address: '1 W Elm St' },
    { menuId: 'w-two', items, address: 'Behind the bakery', licenseNo: retailer(2) },
  ]);
  const licenses = [1, 2, 3].map((at) => ({
    number: retailer(at),
    address: `${at} W Elm ST, Detroit MI 48226`,
  }));
  assert.match((await run(db, 'licenses import', exportOf(licenses).bytes)).stdout, /3 loaded, 3 active/);

  const first = await run(db, `discover --provider dutchie --zip 48226 --radius 5 --api-url ${dutchie.url}`);
  assert.deepEqual(idsIn(first.stdout), ['au-r-000001']);
  assert.match(
    first.stderr,
    /D2.*medical only\n.*D3.*not in Michigan\n.*D4.*test store\n.*D5.*no active licence/,
  );
  await run(db, 'stores import', first.stdout);
  const second = await run(db, `discover --provider weedmaps --zip 48226 --api-url ${weedmaps.url}`);
  assert.deepEqual(idsIn(second.stdout), ['au-r-000002']);
  assert.match(second.stderr, /w-one.*already store au-r-000001/);
  await run(db, 'stores import', second.stdout);

  const collected = await run(db, 'collect');
  assert.equal(collected.failed, false);
  assert.match(collected.stderr, /\[2\/2\] au-r-00000\d ok/);
  assert.match(collected.stdout, /^Stores: 2 ok.*4 added/);
  for (const { headers } of [...dutchie.heard, ...weedmaps.heard])
    assert.match(headers['user-agent']!, /eighth-mile.*ops@shop\.example/);
  assert.match((await run(db, 'status')).stdout, /\n2 of 3 licensed stores priced\n$/);
  assert.deepEqual(idsIn((await run(db, 'licenses missing --zip 48226')).stdout), ['au-r-000003']);

  const later = exportOf([{ ...licenses[0]!, status: 'License Void' }, ...licenses.slice(1)]);
  assert.match((await run(db, 'licenses import', later.bytes)).stdout, /au-r-000001 is hidden/);
  const statuses: StoreStatus[] = JSON.parse((await run(db, 'status --json')).stdout);
  assert.deepEqual(
    statuses.map(({ id, outcome, listings, hidden }) => [id, outcome, listings, hidden]),
    [
      ['au-r-000001', 'ok', 2, 'the state lists licence AU-R-000001 as "License Void"'],
      ['au-r-000002', 'ok', 2, null],
    ],
  );
});

test('collect fails if no store was read, and never reads into the sample market', async () => {
  const stores = storesOf(1, () => ({ items: [] }));
  const { db, requestsTo } = await openLoopbackMarket(stores);
  const empty = await run(db.name, 'collect');
  assert.equal(empty.failed, true);
  assert.match(empty.stderr, /s0 failed: the menu is empty/);

  markAsSample(db);
  const sample = await run(db.name, 'collect');
  assert.equal(sample.failed, true);
  assert.match(sample.stderr, /^error: .*sample market.*\n$/);
  assert.equal(requestsTo('s0'), 1);
});
