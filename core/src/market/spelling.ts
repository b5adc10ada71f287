import type { QuestionContext } from '../questions';
import { isWithinEdits } from '../words';

/** The words that the market's listings have. */
export interface Lexicon extends QuestionContext {
  /** Every word that may be within `edits` of `word`, and any number that are not. */
  wordsLike(word: string, edits: number): Iterable<string>;
}

const SHORTEST_JOINED = 3;

/** Short words and numbers are too close to one another for a slip to be told from another name. */
function editsForgiven(word: string): number {
  if (word.length < 4 || /\d/.test(word)) return 0;
  return word.length < 9 ? 1 : 2;
}

/** For each word that `typed` stands for, the spellings that count. A word that some listing has is taken as typed. */
function meaningOf(typed: string, lexicon: Lexicon): string[][] {
  if (lexicon.hasWord(typed)) return [[typed]];
  for (let edits = 1; edits <= editsForgiven(typed); edits++) {
    const close = [...lexicon.wordsLike(typed, edits)].filter((known) => isWithinEdits(typed, known, edits));
    if (close.length > 0) return [close];
  }
  for (
    let space = SHORTEST_JOINED;
    editsForgiven(typed) > 0 && space <= typed.length - SHORTEST_JOINED;
    space++
  ) {
    const halves = [typed.slice(0, space), typed.slice(space)];
    if (halves.every((half) => lexicon.hasWord(half))) return halves.map((half) => [half]);
  }
  return [[]];
}

/** Forgives a slip, or a missing space, in a word that no listing has. */
export function spellingsOf(words: readonly string[], lexicon: Lexicon): string[][] {
  return words.flatMap((word) => meaningOf(word, lexicon));
}
