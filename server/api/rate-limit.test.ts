import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { DOWNTOWN, openShop } from '../../catalog/testing/shop';
import { serve } from '../testing/serve';
import { BoundedCounts, MOST_CLIENTS_REMEMBERED } from './rate-limit';

async function limited(t: TestContext, options: Parameters<typeof serve>[1]) {
  const server = await serve(openShop().file, options);
  t.after(server.close);
  const get = (headers = {}) => fetch(`${server.url}/health`, { headers });
  const allowedOf = async (count: number, headersOf: (at: number) => object) => {
    let allowed = 0;
    for (let at = 0; at < count; at++) allowed += Number((await get(headersOf(at))).ok);
    return allowed;
  };
  return { url: server.url, get, allowedOf };
}

test('an install past its limit gets 429 with Retry-After, by header or by body, and others do not', async (t) => {
  const { url, get, allowedOf } = await limited(t, { rateLimit: 3 });
  assert.equal(await allowedOf(5, () => ({ 'x-install-id': 'one' })), 3);
  const refused = await fetch(`${url}/ask`, {
    method: 'POST',
    body: JSON.stringify({ ...DOWNTOWN, text: 'kush', installId: 'one' }),
  });
  assert.deepEqual([refused.status, (await refused.json()).error.code], [429, 'rate_limited']);
  const wait = Number(refused.headers.get('retry-after'));
  assert.ok(wait >= 1 && wait <= 60);
  assert.equal((await get({ 'x-install-id': 'two' })).status, 200);
});

test("rotating install ids, and claiming other addresses, meets the address's limit", async (t) => {
  const { allowedOf } = await limited(t, { rateLimit: 1 });
  assert.equal(
    await allowedOf(25, (at) => ({ 'x-install-id': `id-${at}`, 'x-forwarded-for': `192.0.2.${at}` })),
    20,
  );
});

test('behind a declared proxy, the address that it forwards counts', async (t) => {
  const { allowedOf } = await limited(t, { rateLimit: 1, trustProxy: 'loopback' });
  assert.equal(await allowedOf(25, (at) => ({ 'x-forwarded-for': `192.0.2.${at}` })), 25);
  assert.equal(await allowedOf(25, (at) => ({ 'x-forwarded-for': `192.0.2.${at}, 198.51.100.1` })), 20);
});

test('counts start again after a minute, and only so many clients are remembered', (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const counts = new BoundedCounts();
  const hits = () => counts.increment('first').totalHits;
  assert.deepEqual([hits(), hits()], [1, 2]);
  t.mock.timers.tick(60_000);
  assert.deepEqual([hits(), hits()], [1, 2]);
  for (let at = 0; at < MOST_CLIENTS_REMEMBERED; at++) counts.increment(`client-${at}`);
  assert.equal(hits(), 1);
});
