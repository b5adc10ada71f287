// What each request finds in a view of the market, before it is put in the API's terms.
import {
  ApiError,
  type Area,
  type AskRequest,
  type DealsRequest,
  type ListingRequest,
  type PageRequest,
  type StoreRequest,
  type StoresRequest,
} from '../api';
import { isOpen } from '../hours';
import { ANYTHING, readQuestion, type Question } from '../questions';
import { remember } from '../remember';
import { MINUTE_MS, type Instant } from '../time';
import { dealIdOf, sameDeal, type NearCard } from './cards';
import { filterOf, type Filter } from './filter';
import type { Feed, MarketView } from './market-view';
import { pageOf } from './paging';
import { isRunningNow } from './pricing';
import { compareFound, ORDER_OF_INTENT, type Found } from './ranking';
import { nearestFirst, OUT_OF_REACH, reachOf, shelvesIn, type Reach } from './reach';
import { showing, type Entry, type Shelf } from './shelf';
import { entriesOfProduct } from './shelf-lookup';
import { spellingsOf } from './spelling';

export interface FoundMatches {
  question: Question;
  results: Found[];
  nextStore: Found | undefined;
}

export interface FoundCards {
  cards: NearCard[];
  nextCursor: string | null;
}

export interface FoundStore extends FoundCards {
  shelf: Shelf;
}

export interface FoundPins {
  /** Those with a pin, nearest first. The other three lists are by place. */
  places: number[];
  shelves: readonly Shelf[];
  reach: Reach;
  cheapest: readonly (Entry | undefined)[];
}

export interface FoundListing {
  entry: Entry;
  elsewhere: Found[];
  sameDeal: Entry[];
  sameDealCount: number;
}

const RESULT_COUNT = 3;
const SAME_DEAL_SHOWN = 100;

function understand(market: MarketView, text: string): Question {
  const question = readQuestion(text, market.lexicon);
  if (!question)
    throw new ApiError('not_understood', 'Try rephrasing: name a product, a category, a size or a deal');
  return question;
}

function filterFor(market: MarketView, question: Question): Filter {
  return filterOf(question, spellingsOf(question.words, market.lexicon));
}

const openByMinute = remember<readonly Shelf[], { minute: number; open: boolean[] }>(() => ({
  minute: NaN,
  open: [],
}));

/** By place. Stores open and close on the minute, so this is worked out once in each. */
function openAt(shelves: readonly Shelf[], now: Instant): boolean[] {
  const known = openByMinute(shelves);
  const minute = Math.floor(now / MINUTE_MS);
  if (known.minute !== minute) {
    known.open = shelves.map(({ store }) => isOpen(store.hours, now));
    known.minute = minute;
  }
  return known.open;
}

/** Leaves in reach only the stores that the question names, and those open if it asks for that. */
function wantedBy({ stores, openNow }: Question, reach: Reach, { shelves }: MarketView, now: Instant): Reach {
  if (!stores && !openNow) return reach;
  const open = openNow ? openAt(shelves, now) : null;
  const isWanted = (place: number): boolean =>
    open?.[place] !== false && (stores?.ids.includes(shelves[place]?.store.id ?? '') ?? true);
  return reach.map((steps, place) => (isWanted(place) ? steps : OUT_OF_REACH));
}

export function findMatches(market: MarketView, request: AskRequest, now: Instant): FoundMatches {
  const question = understand(market, request.text);
  const reach = wantedBy(question, reachOf(market.shelves, request), market, now);
  const filter = filterFor(market, question);
  const order = ORDER_OF_INTENT[question.intent];
  const results = market.top(reach, filter, order, RESULT_COUNT, order === 'soonest' ? 1 : RESULT_COUNT);

  const leader = results[0]?.entry.shelf;
  if (!leader || results.length < RESULT_COUNT || results.some(({ entry }) => entry.shelf !== leader))
    return { question, results, nextStore: undefined };
  const others = reach.slice();
  others[market.shelves.indexOf(leader)] = OUT_OF_REACH;
  return { question, results, nextStore: market.top(others, filter, order, 1, 1)[0] };
}

export function findPins(market: MarketView, request: StoresRequest, now: Instant): FoundPins {
  const asked = request.q === undefined ? ANYTHING : understand(market, request.q);
  const filter = filterFor(market, {
    ...asked,
    category: request.category ?? asked.category,
    size: request.size ?? asked.size,
    withoutTraits: request.noShake ? [...asked.withoutTraits, 'shake'] : asked.withoutTraits,
  });
  const reach = reachOf(market.shelves, request);
  const wanted = wantedBy(asked, reach, market, now);
  const cheapest = market.cheapest(wanted, filter);
  const ifWanted = (entry: Entry | undefined, place: number): Entry | undefined =>
    wanted[place] === OUT_OF_REACH ? undefined : entry;
  return {
    places: nearestFirst(reach),
    shelves: market.shelves,
    reach,
    cheapest: wanted === reach ? cheapest : cheapest.map(ifWanted),
  };
}

function pageOfCards(market: MarketView, reach: Reach, feed: Feed, request: PageRequest): FoundCards {
  const { offset, limit, nextCursor } = pageOf(
    request,
    `${feed.category} ${feed.sort}`,
    reach,
    market.shelves,
  );
  const cards = market.cards(reach, feed, offset, limit + 1);
  return cards.length > limit ? { cards: cards.slice(0, limit), nextCursor } : { cards, nextCursor: null };
}

export function findDeals(market: MarketView, request: DealsRequest): FoundCards {
  const feed = { category: request.category ?? null, sort: request.sort ?? 'price' };
  return pageOfCards(market, reachOf(market.shelves, request), feed, request);
}

export function findStore(market: MarketView, request: StoreRequest): FoundStore {
  const shelf = market.shelfOf(request.id);
  if (!shelf) throw new ApiError('not_found', 'There is no such store');
  const reach = market.shelves.map((other) => (other === shelf ? 0 : OUT_OF_REACH));
  return { shelf, ...pageOfCards(market, reach, { category: null, sort: 'discount' }, request) };
}

export function findEntry(market: MarketView, listingId: string, now: Instant): Entry {
  const entry = market.entryOf(listingId, now);
  if (!entry) throw new ApiError('not_found', 'There is no such listing');
  return entry;
}

function elsewhere({ shelves }: MarketView, { record, shelf }: Entry, area: Area): Found[] {
  const found: Found[] = [];
  for (const { shelf: other, distanceMi } of shelvesIn(reachOf(shelves, area), shelves)) {
    if (other.store.id === shelf.store.id) continue;
    for (const entry of entriesOfProduct(other, record.productId))
      if (entry.rankable) found.push({ entry, distanceMi });
  }
  const otherSize = ({ entry }: Found): number => Number(entry.record.facts.size !== record.facts.size);
  const byPrice = compareFound('price');
  return found.sort((a, b) => otherSize(a) - otherSize(b) || byPrice(a, b));
}

export function findListing(market: MarketView, request: ListingRequest, now: Instant): FoundListing {
  const { id, area, dealId, category } = request;
  const best = findEntry(market, id, now);
  const chosen = best.shown && best.savings.find((saving) => dealIdOf(best, saving) === dealId);
  const entry = chosen ? showing(best, chosen) : best;
  const others = entry.shown && isRunningNow(entry.shown) ? sameDeal(entry, category ?? null) : [];
  return {
    entry,
    elsewhere: area ? elsewhere(market, entry, area) : [],
    sameDeal: others.slice(0, SAME_DEAL_SHOWN),
    sameDealCount: others.length,
  };
}
