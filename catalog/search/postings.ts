import { compareEntries, startOfSaving, type Entry, type Filter, type Order } from '@eighth-mile/core';

/** Ends every list, and ranks after everything. */
export const LAST = 2 ** 31 - 1;

// A word has only letters, digits and dots, so these can't be taken for one.
const kindKey = (category: string | null, size: string | null): string => `${category ?? ''}|${size ?? ''}`;
const traitKey = (trait: string): string => `#${trait}`;

/** A whole number that never falls along an order, so that most entries are turned down without being looked at. */
export function roughRank(order: Order, { priceCents, shown }: Entry): number {
  if (order === 'discount') return -Math.round(10 * (shown?.discountPct ?? -1));
  if (order === 'price') return Math.min(priceCents, LAST - 1);
  return Math.min(startOfSaving(shown) > 0 ? LAST : (shown?.priceCents ?? LAST), LAST - 1);
}

/** What a filter demands, as keys: an entry needs one key from each group. Also where a search stands in each key's list. */
export interface Search {
  keys: number[];
  groupEnds: number[];
  places: number[];
}

/** A number, from 1, for each word, trait, category and size in the market. */
export class Keys {
  private readonly numbers = new Map<string, number>();

  private numberOf(key: string): number {
    let number = this.numbers.get(key);
    if (number === undefined) this.numbers.set(key, (number = this.numbers.size + 1));
    return number;
  }

  of({ record: { facts, words } }: Entry): number[] {
    const { category, size, traits } = facts;
    const keys = [...words, ...traits.map(traitKey), kindKey(category, null), kindKey(category, size)];
    if (category !== 'other') keys.push(kindKey(null, null), kindKey(null, size));
    return keys.map((key) => this.numberOf(key));
  }

  searchFor({ spellings, category, size, traits }: Filter): Search {
    const search: Search = { keys: [], groupEnds: [], places: [] };
    for (const group of [
      ...spellings,
      ...traits.map((trait) => [traitKey(trait)]),
      [kindKey(category, size)],
    ]) {
      for (const key of group) search.keys.push(this.numbers.get(key) ?? LAST);
      search.groupEnds.push(search.keys.length);
    }
    return search;
  }
}

/**
 * One store's entries, numbered best first, with the rising numbers of those under each key.
 * Searching is bound by memory reads, so it is all one array: each entry's rough rank, then a hash table of
 * [key, where its list starts], then the lists.
 */
export class Postings {
  readonly entries: readonly Entry[];
  private readonly data: Int32Array;
  private readonly tableAt: number;
  private readonly slots: number;

  constructor(entries: Entry[], order: Order, keys: Keys) {
    this.entries = entries.sort((a, b) => compareEntries(order, a, b));
    const lists = new Map<number, number[]>();
    let numbers = 0;
    entries.forEach((entry, number) => {
      for (const key of keys.of(entry)) {
        const list = lists.get(key);
        if (list) list.push(number);
        else lists.set(key, [number]);
        numbers++;
      }
    });

    this.tableAt = entries.length;
    this.slots = 2 * lists.size + 1;
    let end = this.tableAt + 2 * this.slots;
    this.data = new Int32Array(end + numbers + lists.size + 1).fill(LAST, end);
    entries.forEach((entry, number) => (this.data[number] = roughRank(order, entry)));
    for (const [key, list] of lists) {
      this.data.set([key, end], this.slotOf(key));
      this.data.set(list, end);
      end += list.length + 1;
    }
  }

  /** Where the key is in the table, or else the empty slot where it would go. */
  private slotOf(key: number): number {
    for (let slot = (Math.imul(key, 0x9e3779b1) >>> 1) % this.slots; ; slot = (slot + 1) % this.slots) {
      const at = this.tableAt + 2 * slot;
      if (this.data[at] === key || this.data[at] === 0) return at;
    }
  }

  /** Where the key's list starts. An unknown key's is the empty list at the very end. */
  private listOf(key: number): number {
    return this.data[this.slotOf(key) + 1] || this.data.length - 1;
  }

  /** The rough rank of the first entry under the key, or `LAST` if there is none. */
  bestRank(key: number): number {
    const first = this.data[this.listOf(key)] ?? LAST;
    return first === LAST ? LAST : (this.data[first] ?? LAST);
  }

  /** Puts the search at the start of this store's lists. */
  begin({ keys, places }: Search): void {
    for (let at = 0; at < keys.length; at++) places[at] = this.listOf(keys[at] ?? LAST);
  }

  /** The first number from `from` on that has the keys and a rough rank of at most `worstRank`, or -1. */
  next({ groupEnds, places }: Search, from: number, worstRank: number): number {
    const { data } = this;
    // Each group in turn raises the number to its next member, until none does.
    for (let number = from, before = -1; ;) {
      if (number === before) return number;
      before = number;
      let list = 0;
      for (const groupEnd of groupEnds) {
        let least = LAST;
        for (; list < groupEnd; list++) {
          let place = places[list] ?? 0;
          while ((data[place] ?? LAST) < number) place++;
          places[list] = place;
          least = Math.min(least, data[place] ?? LAST);
        }
        if (least === LAST || (data[least] ?? LAST) > worstRank) return -1;
        number = least;
      }
    }
  }
}
