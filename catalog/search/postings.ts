import { matches, type Entry, type Filter } from '@eighth-mile/core';

/** For each thing that a filter demands, the keys of which a listing must have one. */
export type Demands = readonly (readonly string[])[];

// A word has only letters, digits and dots, so these can't be taken for one.
const kindKey = (category: string | null, size: string | null): string => `${category ?? ''}|${size ?? ''}`;
const traitKey = (trait: string): string => `#${trait}`;

export function demandsOf({ spellings, category, size, traits }: Filter): Demands {
  const demands = [...spellings, ...traits.map((trait) => [traitKey(trait)])];
  return category !== null || size !== null || demands.length === 0
    ? [...demands, [kindKey(category, size)]]
    : demands;
}

/** The place in a rising list of the first number that is at least `wanted`. */
function placeOf(list: readonly number[], wanted: number): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((list[middle] ?? 0) < wanted) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** One store's entries, numbered best first, with the rising numbers of those under each word, trait, category and size. */
export class Postings {
  readonly entries: readonly Entry[];
  private readonly lists = new Map<string, number[]>();

  constructor(entries: readonly Entry[]) {
    this.entries = entries;
    entries.forEach(({ record: { facts, words } }, number) => {
      const add = (key: string): void => {
        const list = this.lists.get(key);
        if (list) list.push(number);
        else this.lists.set(key, [number]);
      };
      words.forEach(add);
      facts.traits.map(traitKey).forEach(add);
      for (const category of facts.category === 'other' ? ['other'] : [facts.category, null]) {
        add(kindKey(category, null));
        add(kindKey(category, facts.size));
      }
    });
    // A list that grew by pushing holds room to spare, and there are a thousand lists to a store.
    for (const [key, list] of this.lists) if (list.length > 1) this.lists.set(key, list.slice());
  }

  private listFor(keys: readonly string[]): readonly number[] | undefined {
    if (keys.length === 1) return this.lists.get(keys[0] ?? '');
    return [...new Set(keys.flatMap((key) => this.lists.get(key) ?? []))].sort((a, b) => a - b);
  }

  /** The first entry, numbered `from` or later, that matches. It gives up at the first that is `tooLate`. */
  firstMatch(filter: Filter, demands: Demands, from = 0, tooLate?: (entry: Entry) => boolean): number {
    const lists: (readonly number[])[] = [];
    for (const keys of demands) {
      const list = this.listFor(keys);
      if (!list) return -1;
      lists.push(list);
    }
    // Each list in turn raises `number` to its next member, until all of them agree.
    for (let number = from, agreeing = 0, turn = 0; ; turn++) {
      const list = lists[turn % lists.length] ?? [];
      const member = list[placeOf(list, number)];
      if (member === undefined) return -1;
      agreeing = member === number ? agreeing + 1 : 1;
      number = member;
      if (agreeing < lists.length) continue;
      const entry = this.entries[number];
      if (!entry || tooLate?.(entry)) return -1;
      if (matches(entry, filter)) return number;
      number++;
      agreeing = 0;
    }
  }
}
