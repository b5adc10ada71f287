import { fits, type Entry, type Filter } from '@eighth-mile/core';
import { addKeysOfMarks, type Keys } from './keys';
import { ROW, type RankedEntries } from './ranked-entries';
import { intersection, union } from './rising-lists';

const SLOT_BITS = 6;
/** More would make a search a little quicker, and a change to one store dearer. */
export const STORES_PER_SEGMENT = 1 << SLOT_BITS;

/** An entry's number with its store's slot in the low bits, so that a store out of reach costs no further read. */
export type Posting = number;
export const slotOf = (posting: Posting): number => posting & (STORES_PER_SEGMENT - 1);
const numberOf = (posting: Posting): number => posting >> SLOT_BITS;

/** A filter in keys. */
export interface Search {
  filter: Filter;
  /** For each word, the keys of its spellings. */
  words: number[][];
  size: number | null;
}

export function searchFor(filter: Filter, keys: Keys): Search {
  return {
    filter,
    words: filter.spellings.map((spellings) => spellings.map((word) => keys.find('words', word))),
    size: filter.size === null ? null : keys.find('sizes', filter.size),
  };
}

/** Every store's entries as postings that number them within their store, best first. Ties keep their order. */
function byMerit(stores: readonly RankedEntries[]): Posting[] {
  const postings: Posting[] = [];
  stores.forEach(({ entries }, slot) =>
    entries.forEach((_, own) => postings.push((own << SLOT_BITS) | slot)),
  );
  const rows = stores.map((store) => store.rows);
  return postings.sort((a, b) =>
    Math.sign(
      (rows[slotOf(a)]?.[numberOf(a) * ROW.length + ROW.merit] ?? 0) -
        (rows[slotOf(b)]?.[numberOf(b) * ROW.length + ROW.merit] ?? 0),
    ),
  );
}

/** Where each key's list starts, if all are laid end to end. */
function listStarts(stores: readonly RankedEntries[], keyCount: number): Int32Array {
  const starts = new Int32Array(keyCount + 1);
  for (const { keys } of stores) {
    for (let at = 0; at < keys.length; at++) {
      const next = (keys[at] ?? 0) + 1;
      starts[next] = (starts[next] ?? 0) + 1;
    }
  }
  for (let key = 1; key <= keyCount; key++) starts[key] = (starts[key] ?? 0) + (starts[key - 1] ?? 0);
  return starts;
}

const NO_POSTINGS = new Int32Array(0);

/** Several stores' entries, numbered best first, with the rising list of those under each key. */
export class Postings {
  private readonly entries: (Entry | undefined)[];
  private readonly rows: Float64Array;
  private readonly starts: Int32Array;
  private readonly lists: Int32Array;

  constructor(stores: readonly RankedEntries[], keyCount: number) {
    const merged = byMerit(stores);
    const starts = (this.starts = listStarts(stores, keyCount));
    const lists = (this.lists = new Int32Array(starts[keyCount] ?? 0));
    const rows = (this.rows = new Float64Array(merged.length * ROW.length));
    const ends = starts.slice();
    this.entries = merged.map((source, number) => {
      const store = stores[slotOf(source)];
      const own = numberOf(source);
      if (!store) return undefined;
      for (let cell = 0; cell < ROW.length; cell++)
        rows[number * ROW.length + cell] = store.rows[own * ROW.length + cell] ?? 0;
      for (let at = store.keyStarts[own] ?? 0; at < (store.keyStarts[own + 1] ?? 0); at++) {
        const key = store.keys[at] ?? 0;
        const end = ends[key] ?? 0;
        lists[end] = (number << SLOT_BITS) | slotOf(source);
        ends[key] = end + 1;
      }
      return store.entries[own];
    });
  }

  private listOf(key: number): Int32Array {
    // A key may be newer than these lists.
    return key + 1 < this.starts.length
      ? this.lists.subarray(this.starts[key], this.starts[key + 1])
      : NO_POSTINGS;
  }

  /** Best first: all that match the search, and others that `admits` turns down. */
  candidates({ filter, words, size }: Search): Int32Array {
    if (words.length === 0) {
      const lists = addKeysOfMarks(filter.needed, size === null ? [] : [size]).map((key) => this.listOf(key));
      return lists.reduce((shortest, list) => (list.length < shortest.length ? list : shortest));
    }
    return words
      .map((keys) => (keys.length === 0 ? NO_POSTINGS : keys.map((key) => this.listOf(key)).reduce(union)))
      .reduce(intersection);
  }

  admits({ filter, size }: Search, posting: Posting): boolean {
    const { rows } = this;
    const row = numberOf(posting) * ROW.length;
    return (
      (size === null || rows[row + ROW.size] === size) &&
      fits(filter, rows[row + ROW.marks] ?? 0, rows[row + ROW.price] ?? 0)
    );
  }

  meritOf(posting: Posting): number {
    return this.rows[numberOf(posting) * ROW.length + ROW.merit] ?? 0;
  }

  entryOf(posting: Posting): Entry {
    const entry = this.entries[numberOf(posting)];
    if (!entry) throw new RangeError(`The index has no entry ${numberOf(posting)}`);
    return entry;
  }
}
