import type { QuestionContext } from '../questions';
import { isWithinEdits } from '../words';

/** The words that the market's listings have. */
export interface Lexicon extends QuestionContext {
  /** Every word that may be within `edits` of `word`, and any number that are not. */
  wordsLike(word: string, edits: number): Iterable<string>;
}

/** Short words and numbers are too close to one another for a slip to be told from another name. */
function editsForgiven(word: string): number {
  if (word.length < 4 || /\d/.test(word)) return 0;
  return word.length < 9 ? 1 : 2;
}

/** A word that some listing has is taken as typed. Any other stands for the words closest to it. */
export function spellingsOf(word: string, lexicon: Lexicon): string[] {
  if (lexicon.hasWord(word)) return [word];
  for (let edits = 1; edits <= editsForgiven(word); edits++) {
    const close = [...lexicon.wordsLike(word, edits)].filter((known) => isWithinEdits(word, known, edits));
    if (close.length > 0) return close;
  }
  return [];
}
