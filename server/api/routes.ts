import {
  findDeals,
  findListing,
  findMatches,
  findPins,
  findStore,
  historyOf,
  toIso,
  type HealthReply,
  type Instant,
  type MarketView,
} from '@eighth-mile/core';
import { Router, type Response } from 'express';
import { lastCollectedAt } from '../../catalog/store-reads';
import type { ServedMarket } from '../served-market';
import { inTurns } from './in-turns';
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

interface Moment {
  market: ServedMarket;
  view: MarketView;
  now: Instant;
}

function sentAs<Found>(
  write: (found: Found) => JsonWriter,
): (found: Found, response: Response, moment: Moment) => void {
  return (found, response, { market }) => {
    const json = write(found).ascii(market.sample ? ',"sample":true}' : '}');
    response.type('json').send(json.written());
    if (response.writableFinished) json.release();
    else response.on('finish', () => json.release());
  };
}

function healthOf({ market, view }: Moment): HealthReply {
  const collectedAt = lastCollectedAt(market.db);
  return {
    sample: market.sample,
    stores: view.shelves.length,
    lastCollectedAt: collectedAt === null ? null : toIso(collectedAt),
  };
}

export function apiRoutes(currentMarket: () => ServedMarket, clock: () => Instant): Router {
  const reply = inTurns((): Moment => {
    const [market, now] = [currentMarket(), clock()];
    return { market, view: market.index.at(now), now };
  });

  return Router()
    .post(
      '/ask',
      reply(({ view, now }, { body }) => findMatches(view, readAskRequest(body), now), sentAs(askJson)),
    )
    .get(
      '/deals',
      reply(({ view }, { query }) => findDeals(view, readDealsRequest(query)), sentAs(dealsJson)),
    )
    .get(
      '/stores',
      reply(({ view, now }, { query }) => findPins(view, readStoresRequest(query), now), sentAs(storesJson)),
    )
    .get(
      '/stores/:id',
      reply(
        ({ view }, { params: { id }, query }) => findStore(view, { id, ...readPageRequest(query) }),
        sentAs(storeJson),
      ),
    )
    .get(
      '/listings/:id',
      reply(
        ({ view, now }, { params: { id }, query }) => findListing(view, readListingRequest(id, query), now),
        sentAs(listingJson),
      ),
    )
    .get(
      '/listings/:id/history',
      reply(
        ({ view, now }, { params: { id }, query }) =>
          historyOf(view, { id, ...readHistoryRange(query) }, now),
        sentAs(plainJson),
      ),
    )
    .get(
      '/health',
      reply(healthOf, (health, response) => response.json(health)),
    );
}
