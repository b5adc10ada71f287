import { compareEntries, milesOf, type Found, type Order, type Steps } from '@eighth-mile/core';
import type { Postings, Search } from './postings';
import { slotOf, type Posting } from './slots';

interface Contender {
  merit: number;
  steps: Steps;
  postings: Postings;
  posting: Posting;
}

/** The best few so far. They are told apart by their numbers, and read only for a tie between equally far stores. */
export class Leaders {
  /** Nothing with a higher merit can get in. */
  worstMerit: number;
  private readonly order: Order;
  private readonly count: number;
  private readonly best: Contender[] = [];

  constructor({ order, worstMerit }: Search, count: number) {
    this.order = order;
    this.count = count;
    this.worstMerit = worstMerit;
  }

  private beats(a: Contender, b: Contender): boolean {
    const gap = a.merit - b.merit || a.steps - b.steps;
    if (gap !== 0) return gap < 0;
    if (a.postings === b.postings && slotOf(a.posting) === slotOf(b.posting)) return a.posting < b.posting;
    return compareEntries(this.order, a.postings.entryOf(a.posting), b.postings.entryOf(b.posting)) < 0;
  }

  /** Says whether it got in. */
  offer(contender: Contender): boolean {
    const { best, count } = this;
    let at = best.length;
    for (; at > 0; at--) {
      const rival = best[at - 1];
      if (!rival || !this.beats(contender, rival)) break;
      if (at < count) best[at] = rival;
    }
    if (at === count) return false;
    best[at] = contender;
    this.worstMerit = best[count - 1]?.merit ?? this.worstMerit;
    return true;
  }

  found(): Found[] {
    return this.best.map(({ postings, posting, steps }) => ({
      entry: postings.entryOf(posting),
      distanceMi: milesOf(steps),
    }));
  }
}
