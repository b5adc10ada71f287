import type { DealSort } from '../api';
import type { Category } from '../model';
import type { Instant } from '../time';
import type { NearCard } from './cards';
import type { Filter } from './filter';
import type { Found, Order } from './ranking';
import type { Reach } from './reach';
import type { Entry, Shelf } from './shelf';
import type { Lexicon } from './spelling';

export interface Feed {
  category: Category | null;
  sort: DealSort;
}

/** The market at one moment. One version looks through everything; the server's keeps an index. */
export interface MarketView {
  lexicon: Lexicon;
  /** In the order of their stores' ids. */
  shelves: readonly Shelf[];
  shelfOf(storeId: string): Shelf | undefined;
  /** The first `count` matches in `order`, with at most `perStore` from one store. */
  top(reach: Reach, filter: Filter, order: Order, count: number, perStore: number): Found[];
  /** By place, the cheapest match on each shelf in reach. What it says of the others means nothing. */
  cheapest(reach: Reach, filter: Filter): readonly (Entry | undefined)[];
  cards(reach: Reach, feed: Feed, offset: number, count: number): NearCard[];
  /** Also finds a listing that has left its menu. */
  entryOf(listingId: string, now: Instant): Entry | undefined;
}
