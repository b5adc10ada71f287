import { wordsOf } from '@eighth-mile/core';
import { COMPANY_WORDS, TELLING_WORDS } from './lexicon';
import { squash } from './likeness';

const JOINING_WORDS = new Set(['the', 'and', 'n']);
const MOST_BRAND_WORDS = 5;

/** Nobody counts a letter past two. */
const STRETCHED = /([a-z])\1{2,}/gi;
const ZERO_FOR_O = /(?<=[a-z])0(?=[a-z]{2})/gi;

export function nameWordsOf(text: string): string[] {
  const plain = text.replace(/[™®]/g, '').replace(ZERO_FOR_O, 'o').replace(STRETCHED, '$1$1');
  return wordsOf(plain).filter((word) => !JOINING_WORDS.has(word));
}

function withoutCompanyWords(words: readonly string[]): readonly string[] {
  let end = words.length;
  while (end > 1 && COMPANY_WORDS.has(words[end - 1] ?? '')) end--;
  // "Green Labs" and "Green Farms" have only a common word in common.
  return words.slice(0, end === 1 && TELLING_WORDS.has(words[0] ?? '') ? 2 : end);
}

export interface Brand {
  /** The same for every spelling of it. */
  key: string;
  /** How a name may repeat it: in full, by its first words or by its initials. */
  mentions: Set<string>;
}

export function readBrand(text: string): Brand | null {
  const words = nameWordsOf(text).slice(0, MOST_BRAND_WORDS);
  const key = squash(withoutCompanyWords(words));
  if (!key) return null;
  const mentions = new Set(words.map((_, index) => squash(words.slice(0, index + 1))));
  const [first = ''] = words;
  if (words.length > 1 && TELLING_WORDS.has(first)) mentions.delete(squash([first]));
  if (words.length > 2) mentions.add(squash(words.map((word) => word.charAt(0))));
  return { key, mentions };
}

export interface Mention {
  key: string;
  /** How many words it takes up. */
  length: number;
}

/** The longest of `keys` that `words` spell from `start` on, with any company words after it. */
export function mentionAt(
  words: readonly string[],
  start: number,
  keys: ReadonlySet<string>,
): Mention | undefined {
  for (let length = Math.min(MOST_BRAND_WORDS, words.length - start); length > 0; length--) {
    const key = squash(words.slice(start, start + length));
    if (!keys.has(key)) continue;
    // A brand called "Cookies" is not named by "Animal Cookies".
    if (start > 0 && length === 1 && TELLING_WORDS.has(words[start] ?? '')) continue;
    while (COMPANY_WORDS.has(words[start + length] ?? '')) length++;
    return { key, length };
  }
  return undefined;
}
