import { isWithinEdits } from '@eighth-mile/core';
import { TELLING_WORDS } from './lexicon';

const SHORTEST_FOR_TYPO = 6;

/** One text for a name however it is spaced. Stemming may have cost a run-together name its last letter. */
export function squash(phrases: readonly string[]): string {
  const joined = phrases.join('').replaceAll(' ', '');
  return joined.length > 5 && joined.endsWith('s') ? joined.slice(0, -1) : joined;
}

/** "cndy" for "candy": the same consonants, and some of the vowels. */
function dropsVowels(short: string, long: string): boolean {
  if (short.length < 3 || short[0] !== long[0] || TELLING_WORDS.has(short)) return false;
  let at = 0;
  for (const letter of long) {
    if (letter === short[at]) at++;
    else if (!'aeiou'.includes(letter) && letter !== short[at - 1]) return false;
  }
  return at === short.length;
}

const singular = (word: string): string => word.replace(/(?<=...)z$/, '').replace(/ie$/, 'y');

function isSameWord(a: string, b: string): boolean {
  if (singular(a) === singular(b)) return true;
  if (/\d/.test(a + b) || a[0] !== b[0] || (TELLING_WORDS.has(a) && TELLING_WORDS.has(b))) return false;
  if (dropsVowels(a, b) || dropsVowels(b, a)) return true;
  return Math.min(a.length, b.length) >= SHORTEST_FOR_TYPO && isWithinEdits(a, b, 1);
}

/** Whether two names differ only by typos and dropped vowels. */
export function isRespelling(a: readonly string[], b: readonly string[]): boolean {
  return a.length === b.length && a.every((word, index) => isSameWord(word, b[index] ?? ''));
}

/** Respellings share one of these keys, which spares comparing every name with every other. */
export function likenessKeys(words: readonly string[]): string[] {
  const outlines = words.map((word) => word.replace(/(?<=.)[aeiouyz]/g, '').replace(/([a-z])\1+/g, '$1'));
  const keys = [outlines.join(' ')];
  for (const [index, word] of words.entries()) {
    if (word.length < SHORTEST_FOR_TYPO) continue;
    // One typo spoils the start of a word or its end, and never both.
    keys.push(outlines.with(index, `${word.slice(0, 2)}*`).join(' '));
    keys.push(outlines.with(index, `${word.charAt(0)}*${word.slice(-3)}`).join(' '));
  }
  return keys;
}
