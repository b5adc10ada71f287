import { compareEntries, marksOf, meritOf, type Entry, type Order } from '@eighth-mile/core';
import { addKeysOfMarks, type Keys } from './keys';

/** Searching is bound by memory reads, so all that it needs of an entry is one row of numbers. */
export const ROW = { merit: 0, marks: 1, price: 2, size: 3, length: 4 } as const;

/** One store's entries, best first. */
export interface RankedEntries {
  entries: readonly Entry[];
  rows: Float64Array;
  /** Every entry's keys in turn. Those of entry `n` are from `keyStarts[n]` to `keyStarts[n + 1]`. */
  keys: Int32Array;
  keyStarts: Int32Array;
}

export function rankEntries(unsorted: readonly Entry[], order: Order, allKeys: Keys): RankedEntries {
  const entries = unsorted.toSorted((a, b) => compareEntries(order, a, b));
  const rows = new Float64Array(entries.length * ROW.length);
  const keyStarts = new Int32Array(entries.length + 1);
  const keys: number[] = [];
  entries.forEach((entry, number) => {
    const { facts, words } = entry.record;
    const marks = marksOf(facts);
    const size = allKeys.add('sizes', facts.size);
    const row = number * ROW.length;
    rows[row + ROW.merit] = meritOf(order, entry);
    rows[row + ROW.marks] = marks;
    rows[row + ROW.price] = entry.priceCents;
    rows[row + ROW.size] = size;
    addKeysOfMarks(marks, keys).push(size);
    for (const word of words) keys.push(allKeys.add('words', word));
    keyStarts[number + 1] = keys.length;
  });
  return { entries, rows, keys: new Int32Array(keys), keyStarts };
}
