import {
  cardRank,
  compareIds,
  dealCards,
  shelve,
  withDeal,
  type Card,
  type DealNeed,
  type Feed,
  type Instant,
  type Order,
  type Shelf,
  type StoreStock,
} from '@eighth-mile/core';
import { Postings, type Keys } from './postings';

export interface RankedCards {
  cards: Card[];
  /** Each card's `cardRank`, kept apart so that merging stores reads only numbers. */
  ranks: number[];
}

/** One store's part of the index, good for as long as its shelf is. Each order is built when first wanted. */
export class StoreIndex {
  readonly stock: StoreStock;
  readonly shelf: Shelf;
  private readonly keys: Keys;
  private readonly byPrice: Postings;
  private readonly otherOrders = new Map<Order, Map<DealNeed | null, Postings>>();
  private readonly feeds = {
    price: new Map<Feed['category'], RankedCards>(),
    discount: new Map<Feed['category'], RankedCards>(),
  };

  constructor(stock: StoreStock, now: Instant, keys: Keys) {
    this.stock = stock;
    this.keys = keys;
    this.shelf = shelve(stock, now);
    this.byPrice = this.sorted('price', null);
  }

  private sorted(order: Order, need: DealNeed | null): Postings {
    const entries = this.shelf.entries.flatMap((entry) => (entry.rankable && withDeal(entry, need)) || []);
    return new Postings(entries, order, this.keys);
  }

  words(): Set<string> {
    const words = new Set<string>();
    for (const { record } of this.byPrice.entries) for (const word of record.words) words.add(word);
    return words;
  }

  postings(order: Order, need: DealNeed | null): Postings {
    if (order === 'price' && need === null) return this.byPrice;
    let byNeed = this.otherOrders.get(order);
    if (!byNeed) this.otherOrders.set(order, (byNeed = new Map()));
    let postings = byNeed.get(need);
    if (!postings) byNeed.set(need, (postings = this.sorted(order, need)));
    return postings;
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
