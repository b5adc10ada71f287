import { MAX_QUESTION_LENGTH } from '../api';
import { foldText, stem } from '../words';

export interface Token {
  /** In lower case, as typed. */
  text: string;
  /** What the vocabulary knows it by. */
  key: string;
  /** It follows the last token with no space: the "4" of "gg4". */
  joined: boolean;
}

const TOKEN = /[a-z]+|\d{1,2}\/\d{1,2}(?!\d)|\d+(?::\d+)+|\d*\.\d+|\d+|[$%<&@/]/g;
const SYMBOLS: Record<string, string> = { '&': 'and', '@': 'at' };

/** Emoji and punctuation fall away. Reading stops at twice the longest question, which folding can lengthen. */
export function tokensOf(text: string): Token[] {
  const folded = foldText(text.slice(0, 2 * MAX_QUESTION_LENGTH))
    .replace(/⁄/g, '/')
    .replace(/(\d),(\d)(?!\d)/g, '$1.$2');
  const tokens: Token[] = [];
  let end = -1;
  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(folded); match; match = TOKEN.exec(folded)) {
    const [word] = match;
    tokens.push({ text: word, key: SYMBOLS[word] ?? stem(word), joined: match.index === end });
    end = TOKEN.lastIndex;
  }
  return tokens;
}

export const keyAt = (tokens: readonly Token[], at: number): string => tokens[at]?.key ?? '';

/** Null unless the token is a plain number. */
export function numberOf(token: Token | undefined): number | null {
  return token && /^[\d.]{1,7}$/.test(token.text) ? Number(token.text) : null;
}

/** Phrases of one or more words, found in a question by their longest match. */
export class Phrases<Meaning> {
  private readonly byFirstKey = new Map<string, { keys: string[]; meaning: Meaning }[]>();

  /** `phrases` is a list with commas between. A phrase that is added again takes its new meaning. */
  add(phrases: string, meaning: Meaning): this {
    for (const phrase of phrases.split(',')) {
      const keys = tokensOf(phrase).map(({ key }) => key);
      const [first] = keys;
      if (first === undefined) continue;
      const known = [{ keys, meaning }, ...(this.byFirstKey.get(first) ?? [])];
      this.byFirstKey.set(
        first,
        known.sort((a, b) => b.keys.length - a.keys.length),
      );
    }
    return this;
  }

  at(tokens: readonly Token[], start: number): { meaning: Meaning; length: number } | null {
    const found = this.byFirstKey
      .get(tokens[start]?.key ?? '')
      ?.find(({ keys }) => keys.every((key, offset) => tokens[start + offset]?.key === key));
    return found ? { meaning: found.meaning, length: found.keys.length } : null;
  }

  firstKeys(): Iterable<string> {
    return this.byFirstKey.keys();
  }
}
