import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { seededRandom } from '@eighth-mile/core';
import { pino } from 'pino';
import { openCatalog } from '../../catalog/database';
import { listingNames, plainAnswersAt, randomArea, randomQuestion } from '../../catalog/testing/compare';
import { DOWNTOWN, item, jan, openShop } from '../../catalog/testing/shop';
import { sampleMarketFile, serve, type TestServer } from '../testing/serve';

const NOW = jan(4);
const HERE = 'lat=42.3333&lng=-83.0484&radiusMi=10';
const file = sampleMarketFile({ now: NOW, stores: 20, listingsPerStore: 60, historyDays: 40 });
let server: TestServer;
before(async () => (server = await serve(file, { clock: () => NOW })));
after(() => server.close());

async function call(path: string, body?: unknown, to = server) {
  const init =
    body === undefined
      ? {}
      : { method: 'POST', body: typeof body === 'string' ? body : JSON.stringify(body) };
  const response = await fetch(to.url + path, { ...init, headers: { 'content-type': 'application/json' } });
  return { status: response.status, body: await response.json() };
}
const query = (values: object) =>
  new URLSearchParams(Object.entries(values).map(([name, value]) => [name, String(value)]));

test("every endpoint sends the plain answers' reply, marked as a sample", async () => {
  const db = openCatalog(file);
  const plain = plainAnswersAt(db, NOW);
  const random = seededRandom(11);
  const names = listingNames(db);
  const same = async (path: string, expected: object, body?: object) =>
    assert.deepEqual(
      await call(path, body),
      { status: 200, body: { ...JSON.parse(JSON.stringify(expected)), sample: true } },
      path,
    );

  for (let round = 0; round < 15; round++) {
    const area = { ...randomArea(random), radiusMi: 25 };
    const ask = { ...area, text: `${randomQuestion(random, names)} flower` };
    await same('/ask', plain.ask(ask, NOW), ask);
    const stores = { ...area, category: 'flower', size: '3.5g', noShake: true } as const;
    await same(`/stores?${query({ ...stores, size: '1/8 oz' })}`, plain.stores(stores, NOW));
    const feed = plain.deals({ ...area, sort: 'discount', limit: 9 }, NOW);
    await same(`/deals?${query({ ...area, sort: 'discount', limit: 9 })}`, feed);
    const { id: dealId, listingId, storeId } = feed.deals.find((deal) => deal.listingId)!;
    await same(`/stores/${storeId}`, plain.store({ id: storeId }, NOW));
    await same(
      `/listings/${listingId}?${query({ ...area, dealId })}`,
      plain.listing({ id: listingId!, area, dealId }, NOW),
    );
    await same(
      `/listings/${listingId}/history?range=week`,
      plain.history({ id: listingId!, range: 'week' }, NOW),
    );
  }
  const health = (await call('/health')).body;
  assert.deepEqual([health.sample, health.stores], [true, 20]);
});

test('a bad request is refused with a message that names its cause', async () => {
  const cases: [path: string, body: unknown, status: number, named: RegExp][] = [
    ['/deals?lng=-83', undefined, 400, /^lat/],
    ['/deals?lat=NaN&lng=-83', undefined, 400, /^lat/],
    ['/deals?lat=&lng=-83', undefined, 400, /^lat/],
    ['/deals?lat=42&lng=-183', undefined, 400, /^lng/],
    ['/deals?lat=42&lng=-83&radiusMi=0', undefined, 400, /^radiusMi/],
    [`/deals?${HERE}&lat=43`, undefined, 400, /^lat must be given once/],
    [`/deals?${HERE}&category=weed`, undefined, 400, /^category/],
    [`/deals?${HERE}&limit=101`, undefined, 400, /^limit/],
    [`/deals?${HERE}&cursor=abc`, undefined, 400, /^cursor/],
    [`/deals?${HERE}&cursor=30-1`, undefined, 409, /changed/],
    [`/stores?${HERE}&size=big`, undefined, 400, /^size/],
    [`/stores?${HERE}&q=%3F%3F`, undefined, 422, /rephrasing/],
    ['/stores/nobody', undefined, 404, /store/],
    ['/stores/%E0%A4%A', undefined, 400, /malformed/],
    ['/listings/x-1', undefined, 404, /listing/],
    ['/listings/x-1/history?range=decade', undefined, 400, /^range/],
    ['/nowhere', undefined, 404, /nothing/],
    ['/ask', { ...DOWNTOWN, text: 'k'.repeat(201) }, 400, /^text/],
    ['/ask', { ...DOWNTOWN, text: '  ' }, 400, /^text/],
    ['/ask', { ...DOWNTOWN, text: 'kush', installId: 7 }, 400, /^installId/],
    ['/ask', { ...DOWNTOWN, text: 'hello there' }, 422, /rephrasing/],
    ['/ask', '{"text":', 400, /JSON/],
    ['/ask', '[]', 400, /JSON object/],
    ['/ask', { text: 'k'.repeat(1 << 20) }, 413, /8 KB/],
  ];
  for (const [path, body, status, named] of cases) {
    const reply = await call(path, body);
    assert.equal(reply.status, status, path);
    assert.match(reply.body.error.message, named, path);
  }
});

test("another process's menu is answered from at once, as text, and real prices carry no sample mark", async (t) => {
  const shop = openShop();
  const real = await serve(shop.file, { clock: () => NOW });
  t.after(real.close);
  const ask = async () => (await call('/ask', { ...DOWNTOWN, text: 'eighth' }, real)).body;
  assert.deepEqual((await ask()).results, []);
  const itemId = '"}],<script>\\';
  shop.apply('a', NOW, [item('Soap', 20, { itemId })]);
  const reply = await ask();
  assert.deepEqual([reply.results[0].listing.sourceId, 'sample' in reply], [itemId, false]);
});

test('the log holds no question, point, install id or address, even of a request that fails', async (t) => {
  const lines: string[] = [];
  let broken = false;
  const clock = () => {
    if (broken) throw new Error('wedding cake at 42.3333\nfrom 127.0.0.1 by secret-install');
    return NOW;
  };
  const logged = await serve(file, {
    clock,
    rateLimit: 3,
    log: pino({ base: null, level: 'trace' }, { write: (line) => lines.push(line) }),
  });
  t.after(logged.close);
  const question = { ...DOWNTOWN, text: 'wedding cake', installId: 'secret-install' };
  const statuses = [
    (await call('/ask', question, logged)).status,
    (await call('/ask', '{"text":"wedding cake', logged)).status,
  ];
  broken = true;
  for (let tries = 0; tries < 3; tries++) statuses.push((await call('/ask', question, logged)).status);
  assert.deepEqual(statuses, [200, 400, 500, 500, 429]);
  assert.match(lines.join(), /A request failed/);
  assert.doesNotMatch(lines.join(), /wedding|42\.3333|secret-install|127\.0\.0\.1/);
});

test('replies sent side by side, compressed or not, do not mix', async () => {
  const paths = Array.from(
    { length: 120 },
    (_, at) => `/${at % 2 ? 'stores' : 'deals'}?lat=${42.3 + at / 500}&lng=-83.1&radiusMi=25`,
  );
  const read = async (path: string, at: number) =>
    (await fetch(server.url + path, { headers: { 'accept-encoding': at % 3 ? 'gzip' : 'identity' } })).text();
  const oneByOne: string[] = [];
  for (const path of paths) oneByOne.push(await read(path, 0));
  assert.deepEqual(await Promise.all(paths.map(read)), oneByOne);
});
