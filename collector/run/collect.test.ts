import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setLicenseProblem, getStore, removeStore, saveStores } from '../../catalog/stores';
import { jan } from '../../catalog/testing/shop';
import { collect, type RunOptions } from './collect';
import { storeStatuses } from './status';
import { itemsAt, openLoopbackMarket, QUICK, storesOf } from './testing/loopback-stores';

async function openMarket(count: number) {
  const stores = storesOf(count, () => ({ items: itemsAt(3, 1000) }));
  const market = await openLoopbackMarket(stores);
  const run = async (options: RunOptions = {}) =>
    (await collect(market.db, { manners: QUICK, ...options })).map(({ id }) => id);
  return { ...market, stores, run };
}

test('a store that hangs holds up no other, on its own host or elsewhere', async () => {
  const { stores, run } = await openMarket(12);
  let release = () => {};
  const othersDone = new Promise<void>((resolve) => (release = resolve));
  stores[1]!.fault = (_response, _answer, asUsual) => othersDone.then(asUsual);
  const order = await run({ onResult: (_, done) => done === 11 && release() });
  assert.equal(order.at(-1), 's1');
});

test('two runs never overlap, and the second asks nothing', async () => {
  const { run, requestsTo } = await openMarket(1);
  const first = run();
  await assert.rejects(run(), /already running/);
  await first;
  assert.equal(requestsTo('s0'), 1);
  assert.deepEqual(await run(), ['s0']);
});

test('a stopped run notes nothing of a half-read menu, and the next reads only what is left', async () => {
  const { db, stores, run, requestsTo } = await openMarket(2);
  const stopping = new AbortController();
  let feedRead = () => {};
  const afterFeed = new Promise<void>((resolve) => (feedRead = resolve));
  stores[1]!.pageSize = 1;
  stores[1]!.fault = (_, { page }, asUsual) =>
    page === 2 ? afterFeed.then(() => stopping.abort(new Error('stopped'))) : asUsual();
  const today = { clock: () => jan(5), due: true };
  await assert.rejects(run({ ...today, signal: stopping.signal, onResult: feedRead }), /stopped/);
  assert.deepEqual(
    storeStatuses(db).map(({ outcome, listings }) => `${outcome} ${listings}`),
    ['ok 3', 'never 0'],
  );

  delete stores[1]!.fault;
  assert.deepEqual(await run(today), ['s1']);
  assert.equal(requestsTo('s0'), 1);
});

test('a hidden store is not contacted, and one store can be read alone', async () => {
  const { db, run, requestsTo } = await openMarket(4);
  removeStore(db, 's0');
  setLicenseProblem(db, 's1', 'its licence is void');
  assert.deepEqual(await run({ storeId: 's2' }), ['s2']);
  assert.deepEqual((await run()).sort(), ['s2', 's3']);
  await assert.rejects(run({ storeId: 's0' }), /removed/);
  await assert.rejects(run({ storeId: 'nowhere' }), /no store "nowhere"/);
  assert.deepEqual(['s0', 's1'].map(requestsTo), [0, 0]);
});

test("the provider's hours and phone fill in, and the operator's own win", async () => {
  const { db, run } = await openMarket(3);
  const hours = [{ weekday: 1, open: '11:00', close: '15:00' }];
  saveStores(db, [{ ...getStore(db, 's2'), phone: '(313) 555-0100', hours }]);
  await run();
  assert.match(getStore(db, 's1').phone!, /555.0142/);
  assert.equal(getStore(db, 's1').hours.length, 7);
  assert.equal(getStore(db, 's2').phone, '(313) 555-0100');
  assert.deepEqual(getStore(db, 's2').hours, hours);
});

test('a full disk ends the run with that error, and blames no store', async () => {
  const { db, stores, run } = await openMarket(1);
  stores[0]!.items = itemsAt(500, 1000);
  db.pragma(`max_page_count = ${db.pragma('page_count', { simple: true })}`);
  await assert.rejects(run(), /disk is full/);
  assert.deepEqual(
    storeStatuses(db).map(({ outcome, listings }) => `${outcome} ${listings}`),
    ['never 0'],
  );
});
