import {
  cardRank,
  compareIds,
  dealCards,
  shelve,
  type Card,
  type Feed,
  type Instant,
  type Shelf,
  type StoreStock,
} from '@eighth-mile/core';
import { ByOrder } from './by-order';
import { keyEntries } from './keyed-entries';
import type { Keys } from './keys';
import { rankEntries, type RankedEntries } from './ranked-entries';

export interface RankedCards {
  cards: Card[];
  /** Each card's `cardRank`, kept apart so that merging stores reads only numbers. */
  ranks: number[];
}

/** One store's part of the index, good for as long as its shelf is. Each order is built when first wanted. */
export class StoreIndex {
  readonly stock: StoreStock;
  readonly shelf: Shelf;
  readonly ranked: ByOrder<RankedEntries>;
  private readonly feeds = {
    price: new Map<Feed['category'], RankedCards>(),
    discount: new Map<Feed['category'], RankedCards>(),
  };

  constructor(stock: StoreStock, now: Instant, keys: Keys) {
    this.stock = stock;
    this.shelf = shelve(stock, now);
    const rankable = this.shelf.entries.filter((entry) => entry.rankable);
    const keyed = keyEntries(rankable, keys);
    this.ranked = new ByOrder((order, need) => rankEntries(keyed, order, need));
  }

  words(): Set<string> {
    const words = new Set<string>();
    for (const { record } of this.ranked.get('price', null).entries)
      for (const word of record.words) words.add(word);
    return words;
  }

  feed({ category, sort }: Feed): RankedCards {
    let feed = this.feeds[sort].get(category);
    if (!feed) {
      const sameCards = this.feeds[sort === 'price' ? 'discount' : 'price'].get(category)?.cards;
      const cards = (sameCards ?? dealCards(this.shelf, category)).toSorted(
        (a, b) => cardRank(sort, a) - cardRank(sort, b) || compareIds(a.id, b.id),
      );
      this.feeds[sort].set(category, (feed = { cards, ranks: cards.map((card) => cardRank(sort, card)) }));
    }
    return feed;
  }
}
