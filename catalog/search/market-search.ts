import { priceMerit, type Entry, type Filter, type Found, type Order, type Reach } from '@eighth-mile/core';
import type { Keys } from './keys';
import { Leaders } from './leaders';
import { searchFor, STORES_PER_SEGMENT } from './postings';
import { Segment } from './segment';
import type { StoreIndex } from './store-index';

function runOf<Item>(byPlace: readonly Item[], segment: number): Item[] {
  return byPlace.slice(segment * STORES_PER_SEGMENT, (segment + 1) * STORES_PER_SEGMENT);
}

/** Ask's and Map's searches, a segment at a time. */
export class MarketSearch {
  private readonly keys: Keys;
  private segments: Segment[] = [];

  constructor(keys: Keys) {
    this.keys = keys;
  }

  /** `parts` are in the order of the market's shelves. A segment whose stores are as they were is kept. */
  cover(parts: readonly StoreIndex[]): void {
    this.segments = Array.from({ length: Math.ceil(parts.length / STORES_PER_SEGMENT) }, (_, at) => {
      const run = runOf(parts, at);
      const old = this.segments[at];
      const isSame = old?.parts.length === run.length && run.every((part, slot) => part === old.parts[slot]);
      return isSame ? old : new Segment(run, this.keys);
    });
  }

  top(reach: Reach, filter: Filter, order: Order, count: number, perStore: number): Found[] {
    const search = searchFor(filter, this.keys);
    const ceiling = order === 'price' ? (filter.maxPriceCents ?? Infinity) : Infinity;
    const leaders = new Leaders(order, count, priceMerit(ceiling, null));
    this.segments.forEach((segment, at) => segment.compete(leaders, runOf(reach, at), search, perStore));
    return leaders.found();
  }

  cheapest(reach: Reach, filter: Filter): (Entry | undefined)[] {
    const search = searchFor(filter, this.keys);
    const { spellings, needed, refused, size, maxPriceCents, dealNeed } = filter;
    const chips = spellings.length > 0 ? null : `${needed} ${refused} ${size} ${maxPriceCents} ${dealNeed}`;
    const byPlace: (Entry | undefined)[] = [];
    return byPlace.concat(
      ...this.segments.map((segment, at) => segment.cheapest(runOf(reach, at), search, chips)),
    );
  }
}
