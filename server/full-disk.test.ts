// A file size limit makes the system refuse writes as a full disk does, and needs no root.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { openCatalog } from '../catalog/database';
import { undoMigrations } from '../catalog/testing/first-version';
import { scratchFile } from '../catalog/testing/scratch';
import { importLicenses } from '../collector/licenses/import-licenses';
import { exportOf, retailer } from '../collector/licenses/testing/license-export';
import { answerAs } from '../collector/providers/testing/replies';
import { collect } from '../collector/run/collect';
import {
  activePrices,
  itemsAt,
  openLoopbackMarket,
  pricesOf,
  QUICK,
  storesOf,
} from '../collector/run/testing/loopback-stores';
import { COMMAND } from './testing/command';

/** Enough to open a database, whose shared memory file takes 32 KB, and too little for any of these jobs. */
const LITTLE_ROOM_KB = 34;

/** Runs the command with no file allowed past `kb`, and expects it to fail on one line that starts with `failure`. */
async function failsForRoom(kb: number, args: string[], failure: string, output = scratchFile('output')) {
  const limited = ['-c', `ulimit -f ${kb * 2} && exec "$@"`, 'sh', process.execPath, ...COMMAND, ...args];
  const child = spawn('sh', limited, {
    stdio: ['ignore', openSync(output, 'a'), 'pipe'],
    // The limit would cut short the files of tsx's cache, which other tests read.
    env: { ...process.env, TSX_DISABLE_CACHE: '1' },
    timeout: 120_000,
  });
  const [stderr, [code]] = await Promise.all([text(child.stderr!), once(child, 'close')]);
  assert.deepEqual(
    [code, stderr.slice(stderr.indexOf('error'))],
    [1, `error: ${failure}: the disk is full or failing, or a quota or file size limit is reached\n`],
  );
}

/** A closed database with three prices, whose store now has a far longer menu at other prices. */
async function outgrownMarket() {
  const before = itemsAt(3, 1500);
  const stores = storesOf(1, () => ({ items: before }));
  const store = stores[0]!;
  const { db } = await openLoopbackMarket(stores);
  await collect(db, { manners: QUICK });
  db.close();
  store.items = itemsAt(500, 2000);
  const assertPrices = (items = before) => {
    const after = openCatalog(db.name);
    assert.equal(after.pragma('integrity_check', { simple: true }), 'ok');
    assert.deepEqual(activePrices(after, 's0'), pricesOf(items));
    after.close();
  };
  return { file: db.name, store, assertPrices };
}

describe('with no room to write', { skip: process.platform === 'win32' }, () => {
  test('menus import changes nothing, also when the database cannot even be opened', async () => {
    const { file, store, assertPrices } = await outgrownMarket();
    const menu = scratchFile('menu.csv');
    writeFileSync(menu, answerAs('csv', store, {}).body);
    const args = ['menus', 'import', '--store', 's0', '--format', 'csv', menu, '--db', file];
    await failsForRoom(0, args, `Cannot open ${file}`);
    await failsForRoom(LITTLE_ROOM_KB, args, `Cannot use ${file}`);
    assertPrices();
  });

  test('collect changes nothing, and the next run reads the store', async () => {
    const { file, store, assertPrices } = await outgrownMarket();
    await failsForRoom(LITTLE_ROOM_KB, ['collect', '--db', file], `Cannot use ${file}`);
    assertPrices();
    await collect(openCatalog(file), { manners: QUICK });
    assertPrices(store.items);
  });

  test('backup leaves no file', async () => {
    const { file, assertPrices } = await outgrownMarket();
    const copy = scratchFile('copy.db');
    await failsForRoom(LITTLE_ROOM_KB, ['backup', copy, '--db', file], `Cannot back up to ${copy}`);
    assert.deepEqual(readdirSync(dirname(copy)), []);
    assertPrices();
  });

  test('a migration leaves the earlier version, and is done on the next opening', async () => {
    const { file, assertPrices } = await outgrownMarket();
    undoMigrations(file);
    await failsForRoom(LITTLE_ROOM_KB, ['status', '--db', file], `Cannot open ${file}`);
    assert.equal(new Sqlite(file).pragma('user_version', { simple: true }), 1);
    assertPrices();
  });

  test('serve --sample leaves no part of a sample', async () => {
    const file = scratchFile('real.db');
    const folder = join(dirname(file), 'eighth-mile-sample');
    const args = ['serve', '--sample', '--port', '0', '--db', file];
    await failsForRoom(1000, args, `Cannot build the sample market in ${folder}`);
    assert.deepEqual(readdirSync(folder), []);
  });

  test('output saved to a file is never cut short in silence', async () => {
    const db = openCatalog(scratchFile('licenses.db'));
    const licenses = Array.from({ length: 800 }, (_, at) => ({
      number: retailer(at + 1),
      address: `${at + 1} W Elm St, Detroit MI 48226`,
    }));
    importLicenses(db, exportOf(licenses));
    const args = ['licenses', 'missing', '--zip', '48226', '--db', db.name];
    await failsForRoom(LITTLE_ROOM_KB, args, 'Cannot write the output');
  });

  test('output is reported as cut short even within its last line', async () => {
    const { file } = await outgrownMarket();
    const output = scratchFile('output');
    writeFileSync(output, Buffer.alloc(1000 * 1024 - 5));
    await failsForRoom(1000, ['stores', 'remove', 's0', '--db', file], 'Cannot write the output', output);
  });
});
