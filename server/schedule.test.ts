import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { StoresReply } from '@eighth-mile/core';
import { pino } from 'pino';
import { latestReads } from '../catalog/store-reads';
import { DOWNTOWN } from '../catalog/testing/shop';
import { lockCollection } from '../collector/run/lock';
import { itemsAt, openLoopbackMarket, storesOf } from '../collector/run/testing/loopback-stores';
import { startSchedule } from './schedule';
import { serve } from './testing/serve';

test('a due store is read in another process, and its prices are served with no restart', async (t) => {
  const { db, requestsTo } = await openLoopbackMarket(storesOf(1, () => ({ items: itemsAt(2, 1500) })));
  const server = await serve(db.name);
  t.after(() => server.close());
  const cheapest = async () => {
    const reply = await fetch(`${server.url}/stores?lat=${DOWNTOWN.lat}&lng=${DOWNTOWN.lng}&radiusMi=10`);
    const { stores } = (await reply.json()) as StoresReply;
    return stores[0]!.cheapest?.listing.priceCents;
  };
  assert.equal(await cheapest(), undefined);

  const lines: string[] = [];
  const log = pino({}, { write: (line) => lines.push(JSON.parse(line).msg) });
  const schedule = startSchedule({ dbFile: db.name, log, lookEveryMs: 10 });
  t.after(() => schedule.stop());
  const hasEnded = () => lines.some((line) => /Stores: |error/i.test(line));
  while (!hasEnded()) await sleep(20);
  assert.match(lines.join('\n'), /Stores: 1 ok/);
  for (let looks = 0; looks < 300 && !(await cheapest()); looks++) await sleep(100);
  assert.equal(await cheapest(), 1500);
  assert.equal(requestsTo('s0'), 1);
});

test('stopping ends a run that is waiting on a store, which stays due', async () => {
  const stores = storesOf(1, () => ({ items: [] }));
  const { db } = await openLoopbackMarket(stores);
  const asked = new Promise((resolve) => (stores[0]!.fault = resolve));
  const lines: string[] = [];
  const schedule = startSchedule({ dbFile: db.name, log: pino({}, { write: (line) => lines.push(line) }) });
  await asked;
  await schedule.stop();
  assert.match(lines.at(-1)!, /Stopped/);
  assert.equal(latestReads(db).size, 0);
  lockCollection(db.name).release();
});
