import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { seededRandom } from '@eighth-mile/core';
import { openCatalog } from '../../catalog/database';
import { latestReads } from '../../catalog/store-reads';
import { jan } from '../../catalog/testing/shop';
import { collect } from './collect';
import {
  activePrices,
  itemsAt,
  openLoopbackMarket,
  pricesOf,
  QUICK,
  storesOf,
} from './testing/loopback-stores';

const KILLS = 20;
const menuOn = (day: number) => itemsAt(200, 1000 + 100 * day, 5 * day);

async function startCollector() {
  const child = fork(new URL('testing/collect-process.ts', import.meta.url));
  await once(child, 'message');
  return child;
}

test('a kill at any moment leaves each menu whole or untouched, and the next run finishes the day', async (t) => {
  const stores = storesOf(8, () => ({ items: menuOn(1) }));
  const { db, close } = await openLoopbackMarket(stores);
  t.after(close);
  const file = db.name;
  await collect(db, { clock: () => jan(1), manners: QUICK });
  const random = seededRandom(6);
  let killedMidway = 0;
  let starting = startCollector();
  t.after(async () => (await starting).kill());

  for (let day = 2; day < 2 + KILLS; day++) {
    const now = jan(day);
    const child = await starting;
    if (day < 1 + KILLS) starting = startCollector();
    const ended = once(child, 'exit');
    // The kill follows a menu's last page, when that menu is being read or written.
    let untilKill = random.between(1, stores.length);
    for (const store of stores) {
      store.items = menuOn(day);
      store.fault = async (_response, { page }, asUsual) => {
        asUsual();
        if (page !== (store.provider === 'csv' ? 1 : 2) || --untilKill !== 0) return;
        await sleep(random.between(0, 120));
        child.kill('SIGKILL');
      };
    }
    child.send({ file, now });
    await ended;

    const reopened = openCatalog(file);
    assert.equal(reopened.pragma('integrity_check', { simple: true }), 'ok');
    const reads = latestReads(reopened);
    const left = stores.map(({ menuId }) => menuId).filter((id) => reads.get(id)!.at !== now);
    for (const { menuId } of stores) {
      const expected = pricesOf(menuOn(left.includes(menuId) ? day - 1 : day));
      assert.ok(isDeepStrictEqual(activePrices(reopened, menuId), expected), `day ${day}, store ${menuId}`);
    }
    if (left.length > 0 && left.length < stores.length) killedMidway++;

    const finished = await collect(reopened, { due: true, clock: () => now, manners: QUICK });
    assert.deepEqual(finished.map(({ id }) => id).sort(), left);
    for (const { menuId } of stores) assert.deepEqual(activePrices(reopened, menuId), pricesOf(menuOn(day)));
    reopened.close();
  }
  t.diagnostic(`${killedMidway} of ${KILLS} kills came between the first menu and the last`);
  assert.ok(killedMidway > 0);
});

test('the lock holds between processes, until its holder is killed', async () => {
  const stores = storesOf(1, () => ({ items: menuOn(1) }));
  const { db } = await openLoopbackMarket(stores);
  const child = await startCollector();
  await new Promise((resolve) => {
    stores[0]!.fault = resolve;
    child.send({ file: db.name, now: jan(1) });
  });
  delete stores[0]!.fault;
  await assert.rejects(collect(db, { manners: QUICK }), /already running/);
  child.kill('SIGKILL');
  await once(child, 'exit');
  assert.equal((await collect(db, { manners: QUICK }))[0]!.outcome, 'ok');
});
