import {
  compareEntries,
  matches,
  type DealNeed,
  type Entry,
  type Filter,
  type Found,
  type NearShelf,
  type Order,
} from '@eighth-mile/core';
import { LRUCache } from 'lru-cache';
import { LAST, roughRank, type Keys, type Search } from './postings';
import type { StoreIndex } from './store-index';

const MOST_KEYS_REMEMBERED = 5000;
const MOST_CHIPS_REMEMBERED = 200;
const UNKNOWN = -LAST;

/** Ask's and Map's searches over one state of the index. `parts` are in the order of the market's shelves. */
export class MarketSearch {
  private readonly parts: readonly StoreIndex[];
  private readonly keys: Keys;

  /** For a key, the best rough rank that each store has under it, so that a store can be passed over unopened. */
  private readonly bestRanks = new LRUCache<string, Int32Array>({
    max: MOST_KEYS_REMEMBERED,
    memoMethod: () => new Int32Array(this.parts.length).fill(UNKNOWN),
  });
  /** Each store's cheapest for a filter with no words. The map's chips make few of these. */
  private readonly cheapestByChips = new LRUCache<string, (Entry | null | undefined)[]>({
    max: MOST_CHIPS_REMEMBERED,
    memoMethod: () => Array.from(this.parts, () => undefined),
  });

  constructor(parts: readonly StoreIndex[], keys: Keys) {
    this.parts = parts;
    this.keys = keys;
  }

  partAt(place: number): StoreIndex {
    const part = this.parts[place];
    if (!part) throw new RangeError(`The index has no shelf ${place}`);
    return part;
  }

  /** Gives, for a store's place, a rough rank that none of its matches can better. */
  private boundsFor(
    { keys, groupEnds }: Search,
    order: Order,
    need: DealNeed | null,
  ): (place: number) => number {
    const ranksByKey = keys.map((key) => this.bestRanks.memo(`${order} ${need} ${key}`));
    return (place) => {
      let bound = UNKNOWN;
      let at = 0;
      for (const groupEnd of groupEnds) {
        let least = LAST;
        for (; at < groupEnd; at++) {
          const ranks = ranksByKey[at];
          if (ranks?.[place] === UNKNOWN)
            ranks[place] = this.partAt(place)
              .postings(order, need)
              .bestRank(keys[at] ?? LAST);
          least = Math.min(least, ranks?.[place] ?? LAST);
        }
        bound = Math.max(bound, least);
      }
      return bound;
    };
  }

  top(near: readonly NearShelf[], filter: Filter, order: Order, count: number, perStore: number): Found[] {
    const search = this.keys.searchFor(filter);
    const boundAt = this.boundsFor(search, order, filter.dealNeed);
    const best: Found[] = [];
    let worstRank = LAST - 1;
    for (const { place, distanceMi } of near) {
      if (boundAt(place) > worstRank) continue;
      const postings = this.partAt(place).postings(order, filter.dealNeed);
      postings.begin(search);
      // A store is left as soon as it cannot beat the best so far.
      for (let taken = 0, number = -1; taken < perStore;) {
        number = postings.next(search, number + 1, worstRank);
        const entry = number < 0 ? undefined : postings.entries[number];
        if (!entry) break;
        const ahead =
          best.findLastIndex(
            (rival) => compareEntries(order, entry, rival.entry, distanceMi - rival.distanceMi) > 0,
          ) + 1;
        if (ahead === count) break;
        if (!matches(entry, filter)) continue;
        best.splice(ahead, 0, { entry, distanceMi });
        if (best.length > count) best.pop();
        const last = best[count - 1];
        if (last) worstRank = roughRank(order, last.entry);
        taken++;
      }
    }
    return best;
  }

  private firstMatch(place: number, filter: Filter, search: Search): Entry | null {
    const postings = this.partAt(place).postings('price', filter.dealNeed);
    postings.begin(search);
    for (
      let number = postings.next(search, 0, LAST);
      number >= 0;
      number = postings.next(search, number + 1, LAST)
    ) {
      const entry = postings.entries[number];
      if (entry && matches(entry, filter)) return entry;
    }
    return null;
  }

  cheapest(near: readonly NearShelf[], filter: Filter): (Entry | null)[] {
    const search = this.keys.searchFor(filter);
    if (filter.spellings.length > 0) return near.map(({ place }) => this.firstMatch(place, filter, search));
    const known = this.cheapestByChips.memo(JSON.stringify(filter));
    return near.map(({ place }) => {
      const entry = known[place];
      return entry === undefined ? (known[place] = this.firstMatch(place, filter, search)) : entry;
    });
  }
}
