import {
  ApiError,
  type Area,
  type AskReply,
  type AskRequest,
  type DealsReply,
  type DealsRequest,
  type HistoryReply,
  type HistoryRequest,
  type ListingReply,
  type ListingRequest,
  type Match,
  type NearbyStore,
  type PageRequest,
  type StoreDeal,
  type StoreReply,
  type StoreRequest,
  type StoresReply,
  type StoresRequest,
} from '../api';
import { distanceMi } from '../geo/distance';
import { groupBy } from '../group-by';
import { describeHistory } from '../history';
import { isOpen } from '../hours';
import type { Store } from '../model';
import { ANYTHING, readQuestion, toParsed, type Question } from '../questions';
import { remember } from '../remember';
import type { Instant } from '../time';
import { dealIdOf, sameDeal, type NearCard } from './cards';
import { filterOf, type Filter } from './filter';
import type { Feed, MarketView } from './market-view';
import { pageOf } from './paging';
import { presentEntry } from './present';
import { isRunningNow } from './pricing';
import { compareFound, compareIds, ORDER_OF_INTENT, type Found, type NearShelf } from './ranking';
import { shelve, showing, type Entry, type Shelf } from './shelf';
import { spellingsOf } from './spelling';

export interface DealParts {
  deals: { deal: StoreDeal; distanceMi: number }[];
  nextCursor: string | null;
}

export interface StorePart extends Pick<NearbyStore, 'distanceMi' | 'cheapest'> {
  store: Store;
}

const RESULT_COUNT = 3;
const SAME_DEAL_SHOWN = 100;

/** Side by side in memory, since each request reads them all. */
const positionsOf = remember((shelves: readonly Shelf[]) =>
  Float64Array.from(shelves.flatMap(({ store }) => [store.lat, store.lng])),
);

/** Distances are rounded before they are compared, so that the phone can break a tie as the server does. */
function shelvesIn({ shelves }: MarketView, area: Area): NearShelf[] {
  const positions = positionsOf(shelves);
  const near: NearShelf[] = [];
  shelves.forEach((shelf, place) => {
    const miles = distanceMi(area, {
      lat: positions[2 * place] ?? NaN,
      lng: positions[2 * place + 1] ?? NaN,
    });
    if (miles <= area.radiusMi) near.push({ shelf, place, distanceMi: Math.round(miles * 1e4) / 1e4 });
  });
  return near;
}

function understand(market: MarketView, text: string): Question {
  const question = readQuestion(text, market.lexicon);
  if (!question)
    throw new ApiError('not_understood', 'Try rephrasing: name a product, a category, a size or a deal');
  return question;
}

function filterFor(market: MarketView, question: Question): Filter {
  return filterOf(question, spellingsOf(question.words, market.lexicon));
}

function wantsStore({ stores, openNow }: Question, shelf: Shelf, now: Instant): boolean {
  return (stores?.ids.includes(shelf.store.id) ?? true) && (!openNow || isOpen(shelf.store.hours, now));
}

function toMatch(market: MarketView, { entry, distanceMi }: Found): Match {
  const { listing, product, lowestEver, deal } = market.presentEntry(entry);
  return { listing, product, store: entry.shelf.store, distanceMi, lowestEver, deal };
}

function pageOfCards(
  market: MarketView,
  near: readonly NearShelf[],
  feed: Feed,
  request: PageRequest,
): { cards: NearCard[]; nextCursor: string | null } {
  const { offset, limit, nextCursor } = pageOf(request, `${feed.category} ${feed.sort}`, near);
  const cards = market.cards(near, feed, offset, limit + 1);
  return cards.length > limit ? { cards: cards.slice(0, limit), nextCursor } : { cards, nextCursor: null };
}

function entryOf(market: MarketView, listingId: string, now: Instant): Entry {
  const located = market.locate(listingId);
  const entry =
    located &&
    (located.record.active
      ? market.shelfOf(located.stock.store.id)?.entries.find(({ record }) => record.id === listingId)
      : shelve({ ...located.stock, listings: [located.record], offers: [] }, now).entries[0]);
  if (!entry) throw new ApiError('not_found', 'There is no such listing');
  return entry;
}

const entriesByProduct = remember(({ entries }: Shelf) =>
  groupBy(
    entries.filter(({ rankable }) => rankable),
    ({ record }) => record.productId,
  ),
);

function elsewhere(market: MarketView, { record, shelf }: Entry, area: Area): Found[] {
  const otherSize = ({ entry }: Found): number => Number(entry.record.facts.size !== record.facts.size);
  const byPrice = compareFound('price');
  return shelvesIn(market, area)
    .filter((near) => near.shelf.store.id !== shelf.store.id)
    .flatMap((near) =>
      (entriesByProduct(near.shelf).get(record.productId) ?? []).map((entry) => ({
        entry,
        distanceMi: near.distanceMi,
      })),
    )
    .sort((a, b) => otherSize(a) - otherSize(b) || byPrice(a, b));
}

/** What each request is answered with, whichever view of the market does the looking. */
export class Answers {
  private readonly marketAt: (now: Instant) => MarketView;

  constructor(marketAt: (now: Instant) => MarketView) {
    this.marketAt = marketAt;
  }

  ask(request: AskRequest, now: Instant): AskReply {
    const market = this.marketAt(now);
    const question = understand(market, request.text);
    const near = shelvesIn(market, request).filter(({ shelf }) => wantsStore(question, shelf, now));
    const filter = filterFor(market, question);
    const order = ORDER_OF_INTENT[question.intent];
    const found = market.top(near, filter, order, RESULT_COUNT, order === 'soonest' ? 1 : RESULT_COUNT);

    const leader = found[0]?.entry.shelf;
    const oneStore = found.length === RESULT_COUNT && found.every(({ entry }) => entry.shelf === leader);
    const [next] = oneStore
      ? market.top(
          near.filter(({ shelf }) => shelf !== leader),
          filter,
          order,
          1,
          1,
        )
      : [];
    return {
      parsed: toParsed(question),
      results: found.map((match) => toMatch(market, match)),
      nextStore: next ? toMatch(market, next) : null,
    };
  }

  /** The reply to `deals`, in parts that stay the same from one request to the next. */
  dealParts(request: DealsRequest, now: Instant): DealParts {
    const market = this.marketAt(now);
    const feed = { category: request.category ?? null, sort: request.sort ?? 'price' };
    const { cards, nextCursor } = pageOfCards(market, shelvesIn(market, request), feed, request);
    return {
      deals: cards.map(({ card, distanceMi }) => ({ deal: market.presentCard(card), distanceMi })),
      nextCursor,
    };
  }

  deals(request: DealsRequest, now: Instant): DealsReply {
    const { deals, nextCursor } = this.dealParts(request, now);
    return { deals: deals.map(({ deal, distanceMi }) => ({ ...deal, distanceMi })), nextCursor };
  }

  /** The reply to `stores`, in parts that stay the same from one request to the next. */
  storeParts(request: StoresRequest, now: Instant): StorePart[] {
    const market = this.marketAt(now);
    const asked = request.q === undefined ? ANYTHING : understand(market, request.q);
    const filter = filterFor(market, {
      ...asked,
      category: request.category ?? asked.category,
      size: request.size ?? asked.size,
      withoutTraits: request.noShake ? [...asked.withoutTraits, 'shake'] : asked.withoutTraits,
    });
    const near = shelvesIn(market, request).sort(
      (a, b) => a.distanceMi - b.distanceMi || compareIds(a.shelf.store.id, b.shelf.store.id),
    );
    const cheapest = market.cheapest(near, filter);
    return near.map(({ shelf, distanceMi }, at) => {
      const entry = wantsStore(asked, shelf, now) ? (cheapest[at] ?? null) : null;
      return { store: shelf.store, distanceMi, cheapest: entry && market.presentEntry(entry) };
    });
  }

  stores(request: StoresRequest, now: Instant): StoresReply {
    return { stores: this.storeParts(request, now).map(({ store, ...rest }) => ({ ...store, ...rest })) };
  }

  store(request: StoreRequest, now: Instant): StoreReply {
    const market = this.marketAt(now);
    const shelf = market.shelfOf(request.id);
    if (!shelf) throw new ApiError('not_found', 'There is no such store');
    const feed = { category: null, sort: 'discount' } as const;
    const { cards, nextCursor } = pageOfCards(
      market,
      [{ shelf, place: market.shelves.indexOf(shelf), distanceMi: 0 }],
      feed,
      request,
    );
    return { store: shelf.store, deals: cards.map(({ card }) => market.presentCard(card)), nextCursor };
  }

  listing({ id, area, dealId, category }: ListingRequest, now: Instant): ListingReply {
    const market = this.marketAt(now);
    const best = entryOf(market, id, now);
    const chosen = best.shown && best.savings.find((saving) => dealIdOf(best, saving) === dealId);
    const entry = chosen ? showing(best, chosen) : best;
    const others = entry.shown && isRunningNow(entry.shown) ? sameDeal(entry, category ?? null) : [];
    return {
      ...market.presentEntry(entry),
      store: entry.shelf.store,
      elsewhere: area ? elsewhere(market, entry, area).map((found) => toMatch(market, found)) : [],
      sameDeal: others.slice(0, SAME_DEAL_SHOWN).map(presentEntry),
      sameDealCount: others.length,
    };
  }

  history({ id, range }: HistoryRequest, now: Instant): HistoryReply {
    const market = this.marketAt(now);
    const entry = entryOf(market, id, now);
    const { lowestEver } = market.presentEntry(entry);
    return { ...describeHistory(id, entry.record.history, range, entry.shelf.today), lowestEver };
  }
}
