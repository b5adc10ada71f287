import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { seededRandom } from '@eighth-mile/core';
import Sqlite from 'better-sqlite3';
import { applyMenu } from './apply-menu';
import { openCatalog } from './database';
import { undoMigrations } from './testing/first-version';
import { NUMBERED_MENU_ITEMS, numberedMenu } from './testing/numbered-menu';
import { scratchFile } from './testing/scratch';
import { item, jan, openShop } from './testing/shop';

const random = seededRandom(13);

async function killWhile(job: 'import' | 'migrate', ...paths: string[]) {
  const script = join(import.meta.dirname, 'testing/write-forever.ts');
  const env = { ...process.env, TMPDIR: dirname(scratchFile('temp')) };
  const child = spawn(process.execPath, ['--import', 'tsx', script, job, ...paths], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  await Promise.race([once(child.stdout, 'data'), ended]);
  await setTimeout(random.between(5, 300));
  child.kill('SIGKILL');
  assert.equal((await ended)[1], 'SIGKILL');
}

const contentsOf = (file: string) => {
  const db = openCatalog(file);
  const schema = db.prepare('SELECT sql FROM sqlite_schema ORDER BY name').pluck().all();
  const listings = db.prepare('SELECT * FROM checked_listings ORDER BY id').raw().all();
  db.close();
  return { schema, listings };
};

test('20 kills during import leave each menu applied wholly or not at all', async () => {
  const { file, db } = openShop();
  applyMenu(db, 'a', ...numberedMenu(0));
  db.close();
  let menus = 0;
  for (let kill = 0; kill < 20; kill++) {
    await killWhile('import', file);
    const after = openCatalog(file);
    menus = after.prepare<[], number>('SELECT count(*) FROM menu_days').pluck().get()!;
    const prices = after
      .prepare('SELECT price_cents, count(*) FROM listings WHERE active GROUP BY 1')
      .raw()
      .all();
    assert.deepEqual(prices, [[(9 + menus) * 100, NUMBERED_MENU_ITEMS]]);
    assert.equal(
      after.prepare('SELECT count(*) FROM listings').pluck().get(),
      NUMBERED_MENU_ITEMS + 10 * (menus - 1),
    );
    assert.equal(after.pragma('integrity_check', { simple: true }), 'ok');
    after.close();
  }
  assert.ok(menus > 1);
});

test('20 kills during migration leave new and older databases that open whole', async () => {
  const { file: older, db } = openShop();
  applyMenu(db, 'a', ...numberedMenu(0));
  db.close();
  const whole = { new: contentsOf(scratchFile('whole.db')), older: contentsOf(older) };
  assert.equal(whole.older.listings.length, NUMBERED_MENU_ITEMS);
  undoMigrations(older);
  const opened = new Set<string>();
  for (let kill = 0; kill < 20; kill++) {
    const folder = dirname(scratchFile('new'));
    await killWhile('migrate', folder, older);
    for (const name of readdirSync(folder).filter((each) => each.endsWith('.db'))) {
      const kind = name.startsWith('new') ? 'new' : 'older';
      assert.deepEqual(contentsOf(join(folder, name)), whole[kind]);
      opened.add(kind);
    }
  }
  assert.equal(opened.size, 2);
});

test('a full disk gives a clear error and loses nothing', () => {
  const shop = openShop();
  shop.apply('a', jan(3), [item('Soap', 20)]);
  // SQLite reports this limit and a full disk as the same fault.
  shop.db.pragma(`max_page_count = ${shop.db.pragma('page_count', { simple: true })}`);
  assert.throws(() => applyMenu(shop.db, 'a', ...numberedMenu(0)), /disk is full/);
  assert.deepEqual(shop.brief('eighth', jan(4)), ['a Soap 2000']);
});

test("a newer version's database, another program's, and a file that is none are refused untouched", () => {
  const newer = openShop().db;
  newer.pragma('user_version = 999');
  newer.pragma('wal_checkpoint(TRUNCATE)');
  const foreign = new Sqlite(scratchFile('foreign.db')).exec('CREATE TABLE notes (text)');
  const text = scratchFile('stores.csv');
  writeFileSync(text, 'id,name\n'.repeat(100));
  for (const [file, message] of [
    [newer.name, /newer version/],
    [foreign.name, /not an Eighth Mile database/],
    [text, /not a database/],
  ] as const) {
    const bytes = readFileSync(file);
    assert.throws(() => openCatalog(file), message);
    assert.deepEqual(readFileSync(file), bytes);
    assert.equal(
      readdirSync(dirname(file)).some(
        (name) => name.endsWith('-wal') && readFileSync(join(dirname(file), name)).length > 0,
      ),
      false,
    );
  }
});
