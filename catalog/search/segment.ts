import { OUT_OF_REACH, type Entry, type Reach } from '@eighth-mile/core';
import { LRUCache } from 'lru-cache';
import { ByOrder } from './by-order';
import type { Keys } from './keys';
import type { Leaders } from './leaders';
import { Postings, slotOf, type Search } from './postings';
import type { StoreIndex } from './store-index';

const MOST_CHIPS_REMEMBERED = 200;

/** A run of stores that are searched as one. A change to one of them rebuilds this and no other segment. */
export class Segment {
  readonly parts: readonly StoreIndex[];
  private readonly postings: ByOrder<Postings>;
  /** Each store's cheapest for a filter with no words. The map's chips make few of these. */
  private readonly cheapestByChips = new LRUCache<string, (Entry | undefined)[]>({
    max: MOST_CHIPS_REMEMBERED,
  });

  constructor(parts: readonly StoreIndex[], keys: Keys) {
    this.parts = parts;
    this.postings = new ByOrder((order, need) => {
      const stores = parts.map(({ ranked }) => ranked.get(order, need));
      return new Postings(stores, keys.count);
    });
  }

  /** Offers the leaders at most `perStore` matches from each store. `reach` is by slot. */
  compete(leaders: Leaders, reach: Reach, search: Search, perStore: number): void {
    const chances = reach.map((miles) => (miles === OUT_OF_REACH ? 0 : perStore));
    if (!chances.includes(perStore)) return;
    const postings = this.postings.get(leaders.order, search.filter.dealNeed);
    const candidates = postings.candidates(search);
    for (let at = 0; at < candidates.length; at++) {
      const posting = candidates[at] ?? 0;
      const slot = slotOf(posting);
      const left = chances[slot] ?? 0;
      if (left === 0) continue;
      const merit = postings.meritOf(posting);
      if (merit > leaders.worstMerit) return;
      if (!postings.admits(search, posting)) continue;
      // What follows from the same store is worse still.
      chances[slot] = leaders.offer({ merit, distanceMi: reach[slot] ?? 0, postings, posting })
        ? left - 1
        : 0;
    }
  }

  private firstMatches(search: Search, wanted: boolean[]): (Entry | undefined)[] {
    const found = wanted.map((): Entry | undefined => undefined);
    let missing = wanted.filter(Boolean).length;
    if (missing === 0) return found;
    const postings = this.postings.get('price', search.filter.dealNeed);
    const candidates = postings.candidates(search);
    for (let at = 0; at < candidates.length && missing > 0; at++) {
      const posting = candidates[at] ?? 0;
      const slot = slotOf(posting);
      if (!wanted[slot] || !postings.admits(search, posting)) continue;
      found[slot] = postings.entryOf(posting);
      wanted[slot] = false;
      missing--;
    }
    return found;
  }

  /** By slot, as `reach` is. `chips` names the search if it has no words. */
  cheapest(reach: Reach, search: Search, chips: string | null): readonly (Entry | undefined)[] {
    if (chips === null)
      return this.firstMatches(
        search,
        reach.map((miles) => miles !== OUT_OF_REACH),
      );
    let found = this.cheapestByChips.get(chips);
    if (!found)
      this.cheapestByChips.set(
        chips,
        (found = this.firstMatches(
          search,
          reach.map(() => true),
        )),
      );
    return found;
  }
}
