import { compareEntries, marksOf, meritOf, type Entry, type Order } from '@eighth-mile/core';
import { addKeysOfMarks, type Keys } from './keys';

/** Searching is bound by memory reads, so all that it needs of the entries is in columns of numbers. */
export interface Columns {
  merits: Float64Array;
  marks: Int32Array;
  prices: Int32Array;
  /** The key of each entry's size. */
  sizes: Int32Array;
}

/** The other columns are left to be filled. */
export function columnsBeside(merits: Float64Array): Columns {
  const { length } = merits;
  return {
    merits,
    marks: new Int32Array(length),
    prices: new Int32Array(length),
    sizes: new Int32Array(length),
  };
}

/** One store's entries, best first. */
export interface RankedEntries {
  entries: readonly Entry[];
  columns: Columns;
  /** Every entry's keys in turn. Those of entry `n` are from `keyStarts[n]` to `keyStarts[n + 1]`. */
  keys: Int32Array;
  keyStarts: Int32Array;
}

export function rankEntries(unsorted: readonly Entry[], order: Order, allKeys: Keys): RankedEntries {
  const entries = unsorted.toSorted((a, b) => compareEntries(order, a, b));
  const columns = columnsBeside(new Float64Array(entries.length));
  const keyStarts = new Int32Array(entries.length + 1);
  const keys: number[] = [];
  entries.forEach((entry, number) => {
    const { facts, words } = entry.record;
    const marks = (columns.marks[number] = marksOf(facts));
    const size = (columns.sizes[number] = allKeys.add('sizes', facts.size));
    columns.merits[number] = meritOf(order, entry);
    columns.prices[number] = entry.priceCents;
    addKeysOfMarks(marks, keys).push(size);
    for (const word of words) keys.push(allKeys.add('words', word));
    keyStarts[number + 1] = keys.length;
  });
  return { entries, columns, keys: new Int32Array(keys), keyStarts };
}
