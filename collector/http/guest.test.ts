import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { RefusedError } from '../providers/provider';
import { retryTimeOf } from './exchange';
import { Guest } from './guest';
import { isThisMachine, type Manners } from './manners';
import { CHALLENGE_PAGE, replyForever, startHost, type Heard } from './testing/loopback-host';

function guest(manners: Partial<Manners> = {}, waits = new Map<string, number>()) {
  const quick = { spacingMs: 0, retryPausesMs: [1, 1], ...manners };
  const request = new Guest(waits, { contact: 'ops@shop.example', manners: quick }).visit();
  return async (url: string, json?: object) => String(await request({ url, json }));
}

const failsWith = (pattern: RegExp) => (error: Error) =>
  !(error instanceof RefusedError) && pattern.test(error.message);
const spanOf = (heard: Heard[]) => heard.at(-1)!.at - heard[0]!.at;

test('names itself and its operator, and reads robots.txt once', async () => {
  const host = await startHost(({ method, body }, response) => response.end(method + body));
  const get = guest();
  assert.deepEqual(await Promise.all([get(`${host.url}/a`), get(`${host.url}/b`, { page: 2 })]), [
    'GET',
    'POST{"page":2}',
  ]);
  assert.deepEqual(host.paths().sort(), ['/a', '/b', '/robots.txt']);
  for (const { headers } of host.heard)
    assert.match(headers['user-agent']!, /^eighth-mile\/\d.*ops@shop\.example/);
});

test('a contact that could break the header is refused, and only this machine needs none', () => {
  assert.throws(() => new Guest(new Map(), { contact: 'a@b.example\r\nCookie: 1' }), /EIGHTH_MILE_CONTACT/);
  const names = ['localhost', '127.0.0.1', '[::1]', 'shop.example', '127.0.0.1.example', 'localhost.example'];
  assert.deepEqual(names.filter(isThisMachine), ['localhost', '127.0.0.1', '[::1]']);
});

test('obeys the rules that robots.txt has for us, also after a redirect', async () => {
  const host = await startHost(
    ({ url }, response) =>
      (url === '/moved' ? response.writeHead(302, { location: '/private' }) : response).end(),
    'User-agent: *\nDisallow: /\n\nUser-agent: Eighth-Mile\nDisallow: /private\n',
  );
  const get = guest();
  await get(`${host.url}/menu`);
  await assert.rejects(get(`${host.url}/private/menu`), { name: 'RefusedError', message: /robots\.txt/ });
  await assert.rejects(get(`${host.url}/moved`), RefusedError);
  assert.deepEqual(host.paths(), ['/robots.txt', '/menu', '/moved']);
});

test('a host whose robots.txt is broken is left alone, and one that hides it has no rules', async () => {
  const withRobots = (status: number, body = '') =>
    startHost(
      (_, response) => response.end('menu'),
      (response) => response.writeHead(status).end(body),
    );
  const broken = await withRobots(500);
  await assert.rejects(guest()(`${broken.url}/menu`), failsWith(/robots\.txt could not be read/));
  assert.ok(!broken.paths().includes('/menu'));
  await assert.rejects(guest()(`${(await withRobots(403, CHALLENGE_PAGE)).url}/menu`), RefusedError);
  assert.equal(await guest()(`${(await withRobots(403)).url}/menu`), 'menu');
});

test('spaces its requests to a host, and further if Crawl-delay says so', async () => {
  for (const [robots, gapMs] of [
    ['', 60],
    ['User-agent: *\nCrawl-delay: 0.15', 150],
  ] as const) {
    const host = await startHost((_, response) => response.end(), robots);
    const get = guest({ spacingMs: 60 });
    const start = Date.now();
    await Promise.all([1, 2, 3, 4, 5].map((page) => get(`${host.url}/${page}`)));
    assert.ok(host.heard.at(-1)!.at - start >= 5 * gapMs - 1);
  }
  const slow = await startHost((_, response) => response.end(), 'User-agent: *\nCrawl-delay: 3600');
  await assert.rejects(guest()(`${slow.url}/menu`), { name: 'RefusedError', message: /3600 s/ });
});

test('a refusal or a challenge page is never asked again', async () => {
  const replies: [number, string, Record<string, string>?][] = [
    [401, ''],
    [403, ''],
    [406, ''],
    [200, CHALLENGE_PAGE],
    [429, CHALLENGE_PAGE],
    [503, CHALLENGE_PAGE],
    [202, '', { 'x-amzn-waf-action': 'challenge' }],
  ];
  for (const [status, body, headers] of replies) {
    const host = await startHost((_, response) => response.writeHead(status, headers).end(body));
    await assert.rejects(guest()(`${host.url}/menu`), RefusedError);
    assert.deepEqual(host.paths(), ['/robots.txt', '/menu']);
  }
});

test("a menu that holds a challenge page's words is a menu", async () => {
  const host = await startHost((_, response) => response.end('name\nJust A Moment OG'));
  assert.equal(await guest()(`${host.url}/menu`), 'name\nJust A Moment OG');
});

test('retries only passing faults, and only twice', async () => {
  for (const [status, tries] of [
    [500, 3],
    [429, 3],
    [400, 1],
    [404, 1],
    [501, 1],
  ] as const) {
    const host = await startHost((_, response) => response.writeHead(status).end());
    await assert.rejects(
      guest()(`${host.url}/menu?key=secret`),
      failsWith(RegExp(`\\d answered HTTP ${status}$`)),
    );
    assert.equal(host.heard.length - 1, tries);
  }
});

test('a connection that breaks before or within the reply is tried again', async () => {
  let tries = 0;
  const host = await startHost((_, response) => {
    if (++tries === 1) response.destroy();
    else if (tries === 3) response.end('whole');
    else response.writeHead(200, { 'content-length': 99 }).write('half', () => response.destroy());
  });
  assert.equal(await guest()(`${host.url}/menu`), 'whole');
});

test('waits out Retry-After', async () => {
  let tries = 0;
  const host = await startHost((_, response) =>
    ++tries === 1 ? response.writeHead(429, { 'retry-after': '1' }).end() : response.end('menu'),
  );
  assert.equal(await guest()(`${host.url}/menu`), 'menu');
  assert.ok(spanOf(host.heard.slice(1)) >= 1000);
});

test('a long Retry-After keeps this run and the next off the whole host', async () => {
  const host = await startHost((_, response) => response.writeHead(503, { 'retry-after': '7200' }).end());
  const waits = new Map<string, number>();
  const get = guest({}, waits);
  for (const ask of [get, get, guest({}, waits)])
    await assert.rejects(ask(`${host.url}/menu`), failsWith(/asked us to wait until/));
  assert.deepEqual(host.paths(), ['/robots.txt', '/menu']);
});

test('a host that answers nothing but 429 is given up for the run', async () => {
  const host = await startHost((_, response) => response.writeHead(429).end());
  const get = guest();
  for (let store = 0; store < 20; store++)
    await assert.rejects(get(`${host.url}/menu`), failsWith(/HTTP 429/));
  assert.equal(host.heard.length - 1, 10);
});

test("Retry-After may be a date on the host's own clock", () => {
  const date = 'Wed, 06 Jan 2027 10:00:00 GMT';
  const waitFor = (text?: string) => retryTimeOf({ headers: { date, 'retry-after': text } }, 0);
  assert.deepEqual(['Wed, 06 Jan 2027 10:02:00 GMT', '30', '9'.repeat(400), 'soon', undefined].map(waitFor), [
    120_000,
    30_000,
    7 * 86_400_000,
    null,
    null,
  ]);
});

test('follows a redirect within the host, and none to another or in a circle', async () => {
  const other = await startHost((_, response) => response.end('elsewhere'));
  const targets: Record<string, string> = { '/old': '/new', '/away': `${other.url}/new`, '/loop': '/loop' };
  const host = await startHost(({ url, body }, response) =>
    targets[url] ? response.writeHead(307, { location: targets[url] }).end() : response.end(body),
  );
  const get = guest();
  assert.equal(await get(`${host.url}/old`, { page: 1 }), '{"page":1}');
  await assert.rejects(get(`${host.url}/away`), failsWith(/another host/));
  await assert.rejects(get(`${host.url}/loop`), failsWith(/more than 5 times/));
  assert.deepEqual(other.heard, []);
});

test('a reply has a time limit, however it trickles', async () => {
  const host = await startHost(({ url }, response) => {
    if (url === '/silent') return;
    const drip = setInterval(() => response.write(' '), 20);
    response.on('close', () => clearInterval(drip));
  });
  const get = guest({ timeLimitMs: 1000 });
  const paths = ['/silent', '/trickle'];
  await Promise.all(paths.map((path) => assert.rejects(get(host.url + path), failsWith(/within 1 s/))));
  assert.equal(host.heard.length, 3);
});

test('a reply has a size limit, packed or not', async () => {
  const packed = (bytes: number) => gzipSync(Buffer.alloc(bytes, 'a'));
  const host = await startHost(({ url }, response) =>
    url === '/endless'
      ? replyForever(response)
      : response.writeHead(200, { 'content-encoding': 'gzip' }).end(packed(Number(url.slice(1)))),
  );
  const get = guest({ sizeLimitMb: 1 });
  assert.equal((await get(`${host.url}/${2 ** 20}`)).length, 2 ** 20);
  for (const path of ['/endless', `/${2 ** 20 + 1}`])
    await assert.rejects(get(host.url + path), failsWith(/over the limit of 1 MB/));
});
