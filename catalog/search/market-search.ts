import type { Entry, Filter, Found, Order, Reach } from '@eighth-mile/core';
import { LRUCache } from 'lru-cache';
import type { Keys } from './keys';
import { Leaders } from './leaders';
import { searchFor } from './postings';
import { Segment } from './segment';
import { STORES_PER_SEGMENT } from './slots';
import type { StoreIndex } from './store-index';

const MOST_CHIPS_REMEMBERED = 200;

/** Ask's and Map's searches, a segment at a time. */
export class MarketSearch {
  private readonly keys: Keys;
  private segments: Segment[] = [];
  private nothingFound: (Entry | undefined)[] = [];
  /** Each store's cheapest for a filter with no words. The map's chips make few of these. */
  private readonly cheapestByChips = new LRUCache<string, (Entry | undefined)[]>({
    max: MOST_CHIPS_REMEMBERED,
  });

  constructor(keys: Keys) {
    this.keys = keys;
  }

  /** `parts` are in the order of the market's shelves. A segment whose stores are as they were is kept. */
  cover(parts: readonly StoreIndex[]): void {
    this.segments = Array.from({ length: Math.ceil(parts.length / STORES_PER_SEGMENT) }, (_, at) => {
      const firstPlace = at * STORES_PER_SEGMENT;
      const run = parts.slice(firstPlace, firstPlace + STORES_PER_SEGMENT);
      const old = this.segments[at];
      const isSame = old?.parts.length === run.length && run.every((part, slot) => part === old.parts[slot]);
      return isSame ? old : new Segment(run, firstPlace, this.keys);
    });
    this.nothingFound = parts.map(() => undefined);
    this.cheapestByChips.clear();
  }

  top(reach: Reach, filter: Filter, order: Order, count: number, perStore: number): Found[] {
    const search = searchFor(filter, order, this.keys);
    const leaders = new Leaders(search, count);
    for (const segment of this.segments) segment.compete(leaders, reach, search, perStore);
    return leaders.found();
  }

  private findCheapest(reach: Reach, filter: Filter): (Entry | undefined)[] {
    const search = searchFor(filter, 'price', this.keys);
    const found = this.nothingFound.slice();
    for (const segment of this.segments) segment.findBest(found, reach, search);
    return found;
  }

  cheapest(reach: Reach, filter: Filter): readonly (Entry | undefined)[] {
    const { spellings, needed, refused, size, maxPriceCents, dealNeed } = filter;
    if (spellings.length > 0) return this.findCheapest(reach, filter);
    const chips = `${needed} ${refused} ${size} ${maxPriceCents} ${dealNeed}`;
    let found = this.cheapestByChips.get(chips);
    if (!found) {
      const everyStore = reach.map(() => 0);
      this.cheapestByChips.set(chips, (found = this.findCheapest(everyStore, filter)));
    }
    return found;
  }
}
