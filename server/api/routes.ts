import {
  findDeals,
  findListing,
  findMatches,
  findPins,
  findStore,
  toIso,
  type HealthReply,
  type Instant,
} from '@eighth-mile/core';
import { Router, type Request, type RequestHandler } from 'express';
import { lastCollectedAt } from '../../catalog/store-reads';
import type { ServedMarket } from '../served-market';
import type { JsonWriter } from './json-writer';
import { askJson, dealsJson, listingJson, plainJson, storeJson, storesJson } from './reply-json';
import {
  readAskRequest,
  readDealsRequest,
  readHistoryRange,
  readListingRequest,
  readPageRequest,
  readStoresRequest,
} from './requests';

type Answer = (market: ServedMarket, request: Request<{ id: string }>, now: Instant) => JsonWriter;

export function apiRoutes(currentMarket: () => ServedMarket, clock: () => Instant): Router {
  const reply =
    (answer: Answer): RequestHandler<{ id: string }> =>
    (request, response) => {
      const market = currentMarket();
      const json = answer(market, request, clock()).ascii(market.sample ? ',"sample":true}' : '}');
      response.on('finish', () => json.release());
      response.type('json').send(json.written());
    };

  return Router()
    .post(
      '/ask',
      reply(({ viewAt }, { body }, now) => askJson(findMatches(viewAt(now), readAskRequest(body), now))),
    )
    .get(
      '/deals',
      reply(({ viewAt }, { query }, now) => dealsJson(findDeals(viewAt(now), readDealsRequest(query)))),
    )
    .get(
      '/stores',
      reply(({ viewAt }, { query }, now) => storesJson(findPins(viewAt(now), readStoresRequest(query), now))),
    )
    .get(
      '/stores/:id',
      reply(({ viewAt }, { params, query }, now) =>
        storeJson(findStore(viewAt(now), { id: params.id, ...readPageRequest(query) })),
      ),
    )
    .get(
      '/listings/:id',
      reply(({ viewAt }, { params, query }, now) =>
        listingJson(findListing(viewAt(now), readListingRequest(params.id, query), now)),
      ),
    )
    .get(
      '/listings/:id/history',
      reply(({ answers }, { params, query }, now) =>
        plainJson(answers.history({ id: params.id, ...readHistoryRange(query) }, now)),
      ),
    )
    .get('/health', (_request, response) => {
      const { db, viewAt, sample } = currentMarket();
      const collectedAt = lastCollectedAt(db);
      const stores = viewAt(clock()).shelves.length;
      response.json({
        sample,
        stores,
        lastCollectedAt: collectedAt === null ? null : toIso(collectedAt),
      } satisfies HealthReply);
    });
}
