import { toIso, type HealthReply, type Instant } from '@eighth-mile/core';
import { Router, type Request, type RequestHandler } from 'express';
import { lastCollectedAt } from '../../catalog/store-reads';
import type { ServedMarket } from '../served-market';
import { askJson, dealsJson, plainJson, storesJson, type OpenJson } from './reply-json';
import {
  readAskRequest,
  readDealsRequest,
  readHistoryRange,
  readListingRequest,
  readPageRequest,
  readStoresRequest,
} from './requests';
import { sendJson } from './send-json';

type Answer = (market: ServedMarket, request: Request<{ id: string }>, now: Instant) => OpenJson;

export function apiRoutes(currentMarket: () => ServedMarket, clock: () => Instant): Router {
  const reply =
    (answer: Answer): RequestHandler<{ id: string }> =>
    (request, response) => {
      const market = currentMarket();
      sendJson(response, answer(market, request, clock()), market.sample);
    };

  return Router()
    .post(
      '/ask',
      reply(({ answers }, { body }, now) => askJson(answers.ask(readAskRequest(body), now))),
    )
    .get(
      '/deals',
      reply(({ answers }, { query }, now) => dealsJson(answers.dealParts(readDealsRequest(query), now))),
    )
    .get(
      '/stores',
      reply(({ answers }, { query }, now) => storesJson(answers.storeParts(readStoresRequest(query), now))),
    )
    .get(
      '/stores/:id',
      reply(({ answers }, { params, query }, now) =>
        plainJson(answers.store({ id: params.id, ...readPageRequest(query) }, now)),
      ),
    )
    .get(
      '/listings/:id',
      reply(({ answers }, { params, query }, now) =>
        plainJson(answers.listing(readListingRequest(params.id, query), now)),
      ),
    )
    .get(
      '/listings/:id/history',
      reply(({ answers }, { params, query }, now) =>
        plainJson(answers.history({ id: params.id, ...readHistoryRange(query) }, now)),
      ),
    )
    .get('/health', (_request, response) => {
      const { db, index, sample } = currentMarket();
      const collectedAt = lastCollectedAt(db);
      const stores = index.at(clock()).shelves.length;
      response.json({
        sample,
        stores,
        lastCollectedAt: collectedAt === null ? null : toIso(collectedAt),
      } satisfies HealthReply);
    });
}
