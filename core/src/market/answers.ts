import type {
  AskReply,
  AskRequest,
  DealsReply,
  DealsRequest,
  HistoryReply,
  HistoryRequest,
  ListingReply,
  ListingRequest,
  Match,
  StoreReply,
  StoreRequest,
  StoresReply,
  StoresRequest,
} from '../api';
import { describeHistory } from '../history';
import { toParsed } from '../questions';
import type { Instant } from '../time';
import { findDeals, findEntry, findListing, findMatches, findPins, findStore } from './find';
import type { MarketView } from './market-view';
import { presentCard, presentEntry } from './present';
import type { Found } from './ranking';
import { shelvesIn } from './reach';

function toMatch({ entry, distanceMi }: Found): Match {
  return { ...presentEntry(entry), store: entry.shelf.store, distanceMi };
}

export function historyOf(market: MarketView, { id, range }: HistoryRequest, now: Instant): HistoryReply {
  const entry = findEntry(market, id, now);
  const { lowestEver } = presentEntry(entry);
  return { ...describeHistory(id, entry.record.history, range, entry.shelf.today), lowestEver };
}

/** What each request is answered with, whichever view of the market does the looking. */
export class Answers {
  private readonly marketAt: (now: Instant) => MarketView;

  constructor(marketAt: (now: Instant) => MarketView) {
    this.marketAt = marketAt;
  }

  ask(request: AskRequest, now: Instant): AskReply {
    const { question, results, nextStore } = findMatches(this.marketAt(now), request, now);
    return {
      parsed: toParsed(question),
      results: results.map(toMatch),
      nextStore: nextStore ? toMatch(nextStore) : null,
    };
  }

  deals(request: DealsRequest, now: Instant): DealsReply {
    const { cards, nextCursor } = findDeals(this.marketAt(now), request);
    return { deals: cards.map(({ card, distanceMi }) => ({ ...presentCard(card), distanceMi })), nextCursor };
  }

  stores(request: StoresRequest, now: Instant): StoresReply {
    const { places, shelves, reach, cheapest } = findPins(this.marketAt(now), request, now);
    return {
      stores: shelvesIn(reach, shelves, places).map(({ shelf, place, distanceMi }) => {
        const entry = cheapest[place];
        return { ...shelf.store, distanceMi, cheapest: entry ? presentEntry(entry) : null };
      }),
    };
  }

  store(request: StoreRequest, now: Instant): StoreReply {
    const { shelf, cards, nextCursor } = findStore(this.marketAt(now), request);
    return { store: shelf.store, deals: cards.map(({ card }) => presentCard(card)), nextCursor };
  }

  listing(request: ListingRequest, now: Instant): ListingReply {
    const { entry, elsewhere, sameDeal, sameDealCount } = findListing(this.marketAt(now), request, now);
    return {
      ...presentEntry(entry),
      store: entry.shelf.store,
      elsewhere: elsewhere.map(toMatch),
      sameDeal: sameDeal.map(presentEntry),
      sameDealCount,
    };
  }

  history(request: HistoryRequest, now: Instant): HistoryReply {
    return historyOf(this.marketAt(now), request, now);
  }
}
