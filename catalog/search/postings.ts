import { hasMarks, priceMerit, type Entry, type Filter, type Order } from '@eighth-mile/core';
import { byMerit } from './by-merit';
import { emptyColumns, type Columns } from './keyed-entries';
import { addKeysOfMarks, type Keys } from './keys';
import type { RankedEntries } from './ranked-entries';
import { Cursor, union } from './rising-lists';
import { numberOf, postingOf, slotOf, type Posting } from './slots';

/** A filter in keys. */
export interface Search {
  filter: Filter;
  order: Order;
  /** For each word, the keys of its spellings. */
  words: number[][];
  size: number | null;
  /** No match has a higher merit. */
  worstMerit: number;
}

export function searchFor(filter: Filter, order: Order, keys: Keys): Search {
  const { spellings, size, maxPriceCents } = filter;
  return {
    filter,
    order,
    words: spellings.map((ways) => ways.map((word) => keys.find('words', word))),
    size: size === null ? null : keys.find('sizes', size),
    worstMerit: order === 'price' && maxPriceCents !== null ? priceMerit(maxPriceCents, null) : Infinity,
  };
}

/** Where each key's list starts, if all are laid end to end. */
function listStarts(stores: readonly RankedEntries[], keyCount: number): Int32Array {
  const starts = new Int32Array(keyCount + 1);
  for (const { keyed, rows } of stores) {
    const { keys, keyStarts } = keyed;
    for (const row of rows) {
      for (let at = keyStarts[row] ?? 0; at < (keyStarts[row + 1] ?? 0); at++) {
        const next = (keys[at] ?? 0) + 1;
        starts[next] = (starts[next] ?? 0) + 1;
      }
    }
  }
  for (let key = 1; key <= keyCount; key++) starts[key] = (starts[key] ?? 0) + (starts[key - 1] ?? 0);
  return starts;
}

/** Where a search stands in one segment. */
interface Walk {
  search: Search;
  lead: Int32Array;
  otherWords: Cursor[];
  at: number;
}

function allHave(cursors: readonly Cursor[], posting: Posting): boolean {
  for (let at = 0; at < cursors.length; at++) if (cursors[at]?.has(posting) === false) return false;
  return true;
}

export const NO_MORE: Posting = -1;
const NO_POSTINGS = new Int32Array(0);

/** Several stores' entries, numbered best first, with the rising list of those under each key. */
export class Postings {
  private readonly entries: (Entry | undefined)[];
  private readonly merits: Float64Array;
  private readonly columns: Columns;
  private readonly starts: Int32Array;
  private readonly lists: Int32Array;

  constructor(stores: readonly RankedEntries[], keyCount: number) {
    const { postings: merged, merits } = byMerit(stores);
    const starts = (this.starts = listStarts(stores, keyCount));
    const lists = (this.lists = new Int32Array(starts[keyCount] ?? 0));
    const { marks, prices, sizes } = (this.columns = emptyColumns(merits.length));
    const ends = starts.slice();
    this.merits = merits;
    this.entries = Array.from({ length: merged.length }, (_, number) => {
      const source = merged[number] ?? 0;
      const store = stores[slotOf(source)];
      const own = numberOf(source);
      if (!store) return undefined;
      const { keyed, rows } = store;
      const row = rows[own] ?? 0;
      marks[number] = keyed.marks[row] ?? 0;
      prices[number] = keyed.prices[row] ?? 0;
      sizes[number] = keyed.sizes[row] ?? 0;
      for (let at = keyed.keyStarts[row] ?? 0; at < (keyed.keyStarts[row + 1] ?? 0); at++) {
        const key = keyed.keys[at] ?? 0;
        const end = ends[key] ?? 0;
        lists[end] = postingOf(number, slotOf(source));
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

  /** Leads with the shortest list that every match is in. */
  walk(search: Search): Walk {
    const { filter, words, size } = search;
    const lists =
      words.length > 0
        ? words.map((keys) =>
            keys.length === 0 ? NO_POSTINGS : keys.map((key) => this.listOf(key)).reduce(union),
          )
        : addKeysOfMarks(filter.needed, size === null ? [] : [size]).map((key) => this.listOf(key));
    const lead = lists.reduce((shortest, list) => (list.length < shortest.length ? list : shortest));
    const otherWords: Cursor[] = [];
    if (words.length > 1) for (const list of lists) if (list !== lead) otherWords.push(new Cursor(list));
    return { search, lead, otherWords, at: 0 };
  }

  /** The next best match, or `NO_MORE`. `chances` is by slot: a store with none is passed over. */
  next(walk: Walk, chances: Int32Array, worstMerit: number): Posting {
    const { merits } = this;
    const { marks, prices, sizes } = this.columns;
    const {
      lead,
      otherWords,
      search: { filter, size },
    } = walk;
    for (let { at } = walk; at < lead.length; at++) {
      const posting = lead[at] ?? 0;
      const number = numberOf(posting);
      if (chances[slotOf(posting)] === 0 || !allHave(otherWords, posting)) continue;
      if (!hasMarks(filter, marks[number] ?? 0) || (size !== null && sizes[number] !== size)) continue;
      if (worstMerit !== Infinity && (merits[number] ?? 0) > worstMerit) break;
      if (filter.maxPriceCents !== null && (prices[number] ?? 0) > filter.maxPriceCents) continue;
      walk.at = at + 1;
      return posting;
    }
    return NO_MORE;
  }

  meritOf(posting: Posting): number {
    return this.merits[numberOf(posting)] ?? 0;
  }

  entryOf(posting: Posting): Entry {
    const entry = this.entries[numberOf(posting)];
    if (entry === undefined) throw new RangeError(`The index has no entry ${numberOf(posting)}`);
    return entry;
  }
}
