import { OUT_OF_REACH, type Entry, type Reach } from '@eighth-mile/core';
import { ByOrder } from './by-order';
import type { Keys } from './keys';
import type { Leaders } from './leaders';
import { NO_MORE, Postings, type Search } from './postings';
import { slotOf, STORES_PER_SEGMENT } from './slots';
import type { StoreIndex } from './store-index';

/** By slot, how many more matches the running search wants from each store. Searches never overlap. */
const chances = new Int32Array(STORES_PER_SEGMENT);

/** A run of stores that are searched as one. A change to one of them rebuilds this and no other segment. */
export class Segment {
  readonly parts: readonly StoreIndex[];
  private readonly firstPlace: number;
  private readonly postings: ByOrder<Postings>;

  constructor(parts: readonly StoreIndex[], firstPlace: number, keys: Keys) {
    this.parts = parts;
    this.firstPlace = firstPlace;
    this.postings = new ByOrder((order, need) => {
      const stores = parts.map(({ ranked }) => ranked.get(order, need));
      return new Postings(stores, keys.count);
    });
  }

  /** Says how many stores are in reach. */
  private giveChances(reach: Reach, each: number): number {
    let stores = 0;
    for (let slot = 0; slot < this.parts.length; slot++) {
      const inReach = Number(reach[this.firstPlace + slot] !== OUT_OF_REACH);
      chances[slot] = inReach * each;
      stores += inReach;
    }
    return stores;
  }

  /** Offers the leaders at most `perStore` matches from each store. */
  compete(leaders: Leaders, reach: Reach, search: Search, perStore: number): void {
    if (this.giveChances(reach, perStore) === 0) return;
    const postings = this.postings.get(search.order, search.filter.dealNeed);
    const walk = postings.walk(search);
    for (let posting; (posting = postings.next(walk, chances, leaders.worstMerit)) !== NO_MORE;) {
      const slot = slotOf(posting);
      const steps = reach[this.firstPlace + slot] ?? 0;
      const gotIn = leaders.offer({ merit: postings.meritOf(posting), steps, postings, posting });
      // What follows from the same store is worse still.
      chances[slot] = gotIn ? (chances[slot] ?? 0) - 1 : 0;
    }
  }

  /** Puts each store's best match at its place in `found`. */
  findBest(found: (Entry | undefined)[], reach: Reach, search: Search): void {
    let missing = this.giveChances(reach, 1);
    if (missing === 0) return;
    const postings = this.postings.get(search.order, search.filter.dealNeed);
    const walk = postings.walk(search);
    for (; missing > 0; missing--) {
      const posting = postings.next(walk, chances, search.worstMerit);
      if (posting === NO_MORE) return;
      found[this.firstPlace + slotOf(posting)] = postings.entryOf(posting);
      chances[slotOf(posting)] = 0;
    }
  }
}
