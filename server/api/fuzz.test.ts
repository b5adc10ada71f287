import assert from 'node:assert/strict';
import { parse } from 'node:querystring';
import { test } from 'node:test';
import { ApiError } from '@eighth-mile/core';
import fc from 'fast-check';
import { openCatalog } from '../../catalog/database';
import { plainAnswersAt } from '../../catalog/testing/compare';
import { DOWNTOWN, jan } from '../../catalog/testing/shop';
import { sampleMarketFile, serve } from '../testing/serve';
import {
  readAskRequest,
  readDealsRequest,
  readHistoryRange,
  readInstallId,
  readListingRequest,
  readPageRequest,
  readStoresRequest,
} from './requests';

const NOW = jan(4);
const file = sampleMarketFile({ now: NOW, stores: 20, listingsPerStore: 60, historyDays: 40 });
const plain = plainAnswersAt(openCatalog(file), NOW);
const { listing } = plain.ask({ ...DOWNTOWN, text: 'flower' }, NOW).results[0]!;

const odd = fc.constantFrom(
  'NaN',
  'Infinity',
  '-0',
  '1e999',
  '90',
  '-180',
  '0.0001',
  '',
  "' OR 1=1 --",
  'kush* NEAR "',
  '__proto__',
  'constructor',
  '9999999-0',
  '\0',
);
const value = fc.oneof(odd, fc.string({ unit: 'grapheme', maxLength: 210 }), fc.double().map(String));
const name = fc.constantFrom(
  ...'lat lng radiusMi category sort limit cursor size q noShake range dealId text installId'.split(' '),
);
const changes = fc.array(fc.tuple(name, value), { maxLength: 2 });

function plainOutcome(answer: () => object) {
  try {
    return { ...JSON.parse(JSON.stringify(answer())), sample: true };
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

/** The reply must be the plain answers' own, or a 4xx for the same cause. Gives the status. */
async function check(response: Response, answer: () => object) {
  const body = await response.json();
  assert.ok(response.status < 500);
  assert.deepEqual(response.ok ? body : body.error.code, plainOutcome(answer));
  return response.status;
}

const ENDPOINTS: Record<string, (id: string, query: object) => object> = {
  '/deals': (_, query) => plain.deals(readDealsRequest(query), NOW),
  '/stores': (_, query) => plain.stores(readStoresRequest(query), NOW),
  '/stores/:id': (id, query) => plain.store({ id, ...readPageRequest(query) }, NOW),
  '/listings/:id': (id, query) => plain.listing(readListingRequest(id, query), NOW),
  '/listings/:id/history': (id, query) => plain.history({ id, ...readHistoryRange(query) }, NOW),
  '/health': () => ({ stores: 20, lastCollectedAt: null }),
};

test('any request gets the right answer or a 4xx', async (t) => {
  const server = await serve(file, { clock: () => NOW });
  t.after(server.close);

  // A URL loses these ids before it is sent.
  const id = fc.oneof(
    fc.constantFrom(listing.id, listing.storeId),
    value.filter((text) => !/^\.{0,2}$/.test(text)),
  );
  for (const [path, answer] of Object.entries(ENDPOINTS)) {
    const statuses = new Set<number>();
    const get = fc.asyncProperty(id, changes, fc.boolean(), async (part, pairs, repeat) => {
      const query = new URLSearchParams('lat=42.3333&lng=-83.0484&radiusMi=10');
      for (const pair of pairs) query[repeat ? 'append' : 'set'](...pair);
      const response = await fetch(
        `${server.url}${path.replace(':id', () => encodeURIComponent(part))}?${query}`,
      );
      statuses.add(await check(response, () => answer(part, parse(String(query)))));
    });
    await fc.assert(get, { seed: 5, numRuns: 100 });
    assert.ok(statuses.has(200), path);
  }

  const statuses = new Set<number>();
  const text = fc
    .tuple(fc.constantFrom('', 'eighth ', 'vape on sale '), value)
    .map((parts) => parts.join(''));
  const fields = fc.dictionary(name, fc.oneof(value, fc.jsonValue({ maxDepth: 1 })), { maxKeys: 2 });
  const ask = fc.asyncProperty(text, fields, async (typed, changed) => {
    const body = JSON.stringify({ ...DOWNTOWN, text: typed, ...changed });
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(`${server.url}/ask`, { method: 'POST', headers, body });
    const answer = () => {
      readInstallId(JSON.parse(body));
      return plain.ask(readAskRequest(JSON.parse(body)), NOW);
    };
    statuses.add(await check(response, answer));
  });
  await fc.assert(ask, { seed: 5, numRuns: 400 });
  assert.deepEqual([...statuses].sort(), [200, 400, 422]);
});
