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
import { JsonWriter } from './json-writer';
import { KeptJson } from './kept-json';
import { writeMatches, writeDeals, writeListing, writePlain, writeStore, writePins } from './reply-json';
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
  kept: KeptJson;
  now: Instant;
}

function sentAs<Found>(
  write: (json: JsonWriter, found: Found) => JsonWriter,
): (found: Found, response: Response, moment: Moment) => void {
  return (found, response, { market, kept }) => {
    const json = write(new JsonWriter(kept), found).ascii(market.sample ? ',"sample":true}' : '}');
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
  const kept = new KeptJson();
  const reply = inTurns((): Moment => {
    const [market, now] = [currentMarket(), clock()];
    const view = market.index.at(now);
    kept.emptyIfTooLargeFor(view.shelves.length);
    return { market, view, kept, now };
  });

  return Router()
    .post(
      '/ask',
      reply(({ view, now }, { body }) => findMatches(view, readAskRequest(body), now), sentAs(writeMatches)),
    )
    .get(
      '/deals',
      reply(({ view }, { query }) => findDeals(view, readDealsRequest(query)), sentAs(writeDeals)),
    )
    .get(
      '/stores',
      reply(({ view, now }, { query }) => findPins(view, readStoresRequest(query), now), sentAs(writePins)),
    )
    .get(
      '/stores/:id',
      reply(
        ({ view }, { params: { id }, query }) => findStore(view, { id, ...readPageRequest(query) }),
        sentAs(writeStore),
      ),
    )
    .get(
      '/listings/:id',
      reply(
        ({ view, now }, { params: { id }, query }) => findListing(view, readListingRequest(id, query), now),
        sentAs(writeListing),
      ),
    )
    .get(
      '/listings/:id/history',
      reply(
        ({ view, now }, { params: { id }, query }) =>
          historyOf(view, { id, ...readHistoryRange(query) }, now),
        sentAs(writePlain),
      ),
    )
    .get(
      '/health',
      reply(healthOf, (health, response) => response.json(health)),
    );
}
