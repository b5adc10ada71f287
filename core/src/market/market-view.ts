import type { DealSort, PricedItem, StoreDeal } from '../api';
import type { Category } from '../model';
import type { Card, NearCard } from './cards';
import type { Filter } from './filter';
import type { Found, NearShelf, Order } from './ranking';
import type { Entry, Shelf } from './shelf';
import type { Lexicon } from './spelling';
import type { StockedListing, StoreStock } from './stock';

export interface Feed {
  category: Category | null;
  sort: DealSort;
}

/** The market at one moment. One version looks through everything; the server's keeps an index. */
export interface MarketView {
  lexicon: Lexicon;
  shelves: readonly Shelf[];
  shelfOf(storeId: string): Shelf | undefined;
  /** The first `count` matches in `order`, with at most `perStore` from one store. */
  top(near: readonly NearShelf[], filter: Filter, order: Order, count: number, perStore: number): Found[];
  /** Each shelf's cheapest match. */
  cheapest(near: readonly NearShelf[], filter: Filter): (Entry | null)[];
  cards(near: readonly NearShelf[], feed: Feed, offset: number, count: number): NearCard[];
  /** Also finds a listing that has left its menu. */
  locate(listingId: string): { stock: StoreStock; record: StockedListing } | undefined;
  presentEntry(entry: Entry): PricedItem;
  presentCard(card: Card): StoreDeal;
}
