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

/** One feed of every store, by place. A store's is filled in when it is first in reach. */
interface StoreFeeds {
  feeds: (RankedCards | undefined)[];
  /** Side by side, since most stores are passed over on this alone. */
  firstRanks: Float64Array;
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
    price: new Map<Feed['category'], StoreFeeds>(),
    discount: new Map<Feed['category'], StoreFeeds>(),
  };

  constructor(parts: readonly StoreIndex[]) {
    this.parts = parts;
  }

  private readersIn(reach: Reach, wanted: Feed): Reader[] {
    const { parts } = this;
    let known = this.known[wanted.sort].get(wanted.category);
    if (!known) {
      known = { feeds: parts.map(() => undefined), firstRanks: new Float64Array(parts.length) };
      this.known[wanted.sort].set(wanted.category, known);
    }
    const { feeds, firstRanks } = known;
    const readers: Reader[] = [];
    for (let place = 0; place < reach.length; place++) {
      const steps = reach[place] ?? OUT_OF_REACH;
      if (steps === OUT_OF_REACH) continue;
      let feed = feeds[place];
      if (feed === undefined) {
        feed = feeds[place] = parts[place]?.feed(wanted);
        firstRanks[place] = feed?.ranks[0] ?? Infinity;
      }
      const rank = firstRanks[place] ?? Infinity;
      if (feed !== undefined && rank !== Infinity) readers.push({ feed, steps, at: 0, rank });
    }
    return readers;
  }

  /** Sorts nothing that lies past the page. */
  page(reach: Reach, feed: Feed, offset: number, count: number): NearCard[] {
    const queue = new TinyQueue(this.readersIn(reach, feed), compare);
    const page: NearCard[] = [];
    for (let passed = 0; page.length < count; passed++) {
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
