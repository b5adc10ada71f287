import type { Instant } from '../time';
import { Answers } from './answers';
import { compareCards, dealCards } from './cards';
import { matches, withDeal, type Filter } from './filter';
import type { MarketView } from './market-view';
import { compareEntries, compareFound, compareIds, type Order } from './ranking';
import { shelvesIn, OUT_OF_REACH } from './reach';
import { retiredEntry, shelve, type Entry, type Shelf } from './shelf';
import type { StoreStock } from './stock';

function matchesOn(shelf: Shelf, filter: Filter, order: Order): Entry[] {
  return shelf.entries
    .flatMap((entry) => (matches(entry, filter) ? (withDeal(entry, filter.dealNeed) ?? []) : []))
    .sort((a, b) => compareEntries(order, a, b));
}

/** The market by plain filtering and sorting. The server's index must answer exactly as this does. */
export function plainMarket(stocks: readonly StoreStock[], now: Instant): MarketView {
  const onMenu = (stock: StoreStock): StoreStock => ({
    ...stock,
    listings: stock.listings.filter(({ active }) => active),
  });
  const shelves = stocks
    .map((stock) => shelve(onMenu(stock), now))
    .sort((a, b) => compareIds(a.store.id, b.store.id));
  const entries = shelves.flatMap((shelf) => shelf.entries);
  const words = new Set(entries.flatMap(({ rankable, record }) => (rankable ? record.words : [])));
  return {
    lexicon: {
      stores: stocks.map(({ store }) => store),
      hasWord: (word) => words.has(word),
      wordsLike: () => words,
    },
    shelfOf: (storeId) => shelves.find(({ store }) => store.id === storeId),
    shelves,
    top: (reach, filter, order, count, perStore) =>
      shelvesIn(reach, shelves)
        .flatMap(({ shelf, distanceMi }) =>
          matchesOn(shelf, filter, order)
            .slice(0, perStore)
            .map((entry) => ({ entry, distanceMi })),
        )
        .sort(compareFound(order))
        .slice(0, count),
    cheapest: (reach, filter) =>
      shelves.map((shelf, place) =>
        reach[place] === OUT_OF_REACH ? undefined : matchesOn(shelf, filter, 'price')[0],
      ),
    cards: (reach, { category, sort }, offset, count) =>
      shelvesIn(reach, shelves)
        .flatMap(({ shelf, distanceMi }) => dealCards(shelf, category).map((card) => ({ card, distanceMi })))
        .sort(compareCards(sort))
        .slice(offset, offset + count),
    entryOf: (listingId) =>
      entries.find(({ record }) => record.id === listingId) ??
      stocks.flatMap((stock) =>
        stock.listings.filter(({ id }) => id === listingId).map((record) => retiredEntry(stock, record, now)),
      )[0],
  };
}

export function createPlainAnswers(stocks: readonly StoreStock[]): Answers {
  return new Answers((now) => plainMarket(stocks, now));
}
