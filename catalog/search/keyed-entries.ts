import { marksOf, type Entry } from '@eighth-mile/core';
import { addKeysOfMarks, type Keys } from './keys';

/** Searching is bound by memory reads, so all that it needs of the entries is in columns of numbers. */
export interface Columns {
  marks: Int32Array;
  prices: Int32Array;
  /** The key of each entry's size. */
  sizes: Int32Array;
}

export function emptyColumns(length: number): Columns {
  return { marks: new Int32Array(length), prices: new Int32Array(length), sizes: new Int32Array(length) };
}

/** One store's entries in numbers, which all its orders share. */
export interface KeyedEntries extends Columns {
  entries: readonly Entry[];
  /** Every entry's keys in turn. Those of row `n` are from `keyStarts[n]` to `keyStarts[n + 1]`. */
  keys: Int32Array;
  keyStarts: Int32Array;
}

export function keyEntries(entries: readonly Entry[], allKeys: Keys): KeyedEntries {
  const columns = emptyColumns(entries.length);
  const keyStarts = new Int32Array(entries.length + 1);
  const keys: number[] = [];
  entries.forEach((entry, row) => {
    const { facts, words } = entry.record;
    const marks = (columns.marks[row] = marksOf(facts));
    const size = (columns.sizes[row] = allKeys.add('sizes', facts.size));
    columns.prices[row] = entry.priceCents;
    addKeysOfMarks(marks, keys).push(size);
    for (const word of words) keys.push(allKeys.add('words', word));
    keyStarts[row + 1] = keys.length;
  });
  return { ...columns, entries, keys: new Int32Array(keys), keyStarts };
}
