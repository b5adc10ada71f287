import {
  compareIds,
  milesOf,
  OUT_OF_REACH,
  type Feed,
  type NearCard,
  type Reach,
  type Steps,
} from '@eighth-mile/core';
import TinyQueue from 'tinyqueue';
import type { RankedCards, StoreIndex } from './store-index';

/** One store's feed, which has a card. */
interface StoreFeed {
  feed: RankedCards;
  place: number;
  firstRank: number;
}

interface Reader {
  feed: RankedCards;
  steps: Steps;
  at: number;
  rank: number;
}

const idOf = ({ feed, at }: Reader): string => feed.cards[at]?.id ?? '';
const compare = (a: Reader, b: Reader): number =>
  a.rank - b.rank || a.steps - b.steps || compareIds(idOf(a), idOf(b));

/** The stores' sorted feeds read as one. `parts` are in the order of the market's shelves. */
export class MarketFeeds {
  private readonly parts: readonly StoreIndex[];
  private readonly known = {
    price: new Map<Feed['category'], StoreFeed[]>(),
    discount: new Map<Feed['category'], StoreFeed[]>(),
  };

  constructor(parts: readonly StoreIndex[]) {
    this.parts = parts;
  }

  private bestFirst(wanted: Feed): StoreFeed[] {
    let stores = this.known[wanted.sort].get(wanted.category);
    if (!stores) {
      stores = this.parts
        .flatMap((part, place) => {
          const feed = part.feed(wanted);
          const firstRank = feed.ranks[0];
          return firstRank === undefined ? [] : { feed, place, firstRank };
        })
        .sort((a, b) => a.firstRank - b.firstRank);
      this.known[wanted.sort].set(wanted.category, stores);
    }
    return stores;
  }

  /** Sorts nothing that lies past the page: a store joins in only once its first card could be next. */
  page(reach: Reach, wanted: Feed, offset: number, count: number): NearCard[] {
    const stores = this.bestFirst(wanted);
    const queue = new TinyQueue<Reader>([], compare);
    const page: NearCard[] = [];
    for (let passed = 0, joined = 0; page.length < count; passed++) {
      for (; joined < stores.length; joined++) {
        const store = stores[joined];
        if (store === undefined || (queue.length > 0 && store.firstRank > (queue.peek()?.rank ?? 0))) break;
        const steps = reach[store.place] ?? OUT_OF_REACH;
        if (steps !== OUT_OF_REACH) queue.push({ feed: store.feed, steps, at: 0, rank: store.firstRank });
      }
      const reader = queue.pop();
      const card = reader?.feed.cards[reader.at];
      if (!reader || card === undefined) break;
      if (passed >= offset) page.push({ card, distanceMi: milesOf(reader.steps) });
      const rank = reader.feed.ranks[++reader.at];
      if (rank === undefined) continue;
      reader.rank = rank;
      queue.push(reader);
    }
    return page;
  }
}
