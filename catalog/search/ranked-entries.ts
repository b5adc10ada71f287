import { compareEntries, meritOf, withDeal, type DealNeed, type Entry, type Order } from '@eighth-mile/core';
import type { KeyedEntries } from './keyed-entries';

/** One store's entries that have the deal needed, best first. */
export interface RankedEntries {
  entries: readonly Entry[];
  merits: Float64Array;
  keyed: KeyedEntries;
  /** Each entry's row in `keyed`. */
  rows: Int32Array;
}

export function rankEntries(keyed: KeyedEntries, order: Order, need: DealNeed | null): RankedEntries {
  const ranked: { entry: Entry; row: number }[] = [];
  keyed.entries.forEach((candidate, row) => {
    const entry = withDeal(candidate, need);
    if (entry) ranked.push({ entry, row });
  });
  ranked.sort((a, b) => compareEntries(order, a.entry, b.entry));
  return {
    entries: ranked.map(({ entry }) => entry),
    merits: new Float64Array(ranked.map(({ entry }) => meritOf(order, entry))),
    keyed,
    rows: new Int32Array(ranked.map(({ row }) => row)),
  };
}
