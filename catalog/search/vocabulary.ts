interface SameLength {
  words: string[];
  letterSets: number[];
}

/** One bit for each letter that the word has. */
function letterSet(word: string): number {
  let bits = 0;
  for (let at = 0; at < word.length; at++) bits |= 1 << (word.charCodeAt(at) & 31);
  return bits;
}

function hasAtMostBits(bits: number, most: number): boolean {
  for (let cleared = 0; cleared < most; cleared++) bits &= bits - 1;
  return bits === 0;
}

/** Every word in the market, with how many stores have it. */
export class Vocabulary {
  private readonly storesByWord = new Map<string, number>();
  private byLength: Map<number, SameLength> | null = null;

  /** `change` is 1 when a store's words arrive and -1 when they go. */
  count(words: Iterable<string>, change: 1 | -1): void {
    for (const word of words) {
      const stores = (this.storesByWord.get(word) ?? 0) + change;
      if (stores === 0) this.storesByWord.delete(word);
      else this.storesByWord.set(word, stores);
      if (stores === 0 || stores === change) this.byLength = null;
    }
  }

  has(word: string): boolean {
    return this.storesByWord.has(word);
  }

  /** An edit changes a word's length by at most one, and its set of letters by at most two. */
  like(word: string, edits: number): string[] {
    this.byLength ??= this.groupByLength();
    const letters = letterSet(word);
    const alike: string[] = [];
    for (let length = word.length - edits; length <= word.length + edits; length++) {
      const { words = [], letterSets = [] } = this.byLength.get(length) ?? {};
      for (let at = 0; at < words.length; at++) {
        if (hasAtMostBits(letters ^ (letterSets[at] ?? 0), 2 * edits)) alike.push(words[at] ?? '');
      }
    }
    return alike;
  }

  private groupByLength(): Map<number, SameLength> {
    const groups = new Map<number, SameLength>();
    for (const word of this.storesByWord.keys()) {
      const group = groups.get(word.length) ?? { words: [], letterSets: [] };
      group.words.push(word);
      group.letterSets.push(letterSet(word));
      groups.set(word.length, group);
    }
    return groups;
  }
}
