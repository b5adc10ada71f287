import { groupBy } from '@eighth-mile/core';
import { nameWordsOf } from './brands';
import { squash } from './likeness';

const BRACKETED = /\(([A-Z][A-Z\d-]{1,11})\)/g;

/** Its letters come in order from the name, and it brings no number of its own. */
function abbreviates(code: readonly string[], name: string): boolean {
  const [letters = '', ...rest] = code;
  const numbers = rest.filter((word) => /\d/.test(word));
  let found = 0;
  for (const letter of name.slice(` ${name}`.indexOf(` ${letters.charAt(0)}`)))
    if (letter === letters[found]) found++;
  return found === letters.length && numbers.every((number) => name.split(' ').includes(number));
}

/** The phrase that is only the name's short form in brackets: "nf" in "Night Ferry (NF)". */
export function codeIn(menuName: string, phrases: readonly string[]): string | undefined {
  for (const [, bracketed = ''] of menuName.matchAll(BRACKETED)) {
    const words = nameWordsOf(bracketed);
    const code = words.join(' ');
    if (phrases.includes(code) && abbreviates(words, phrases.filter((phrase) => phrase !== code).join(' ')))
      return code;
  }
  return undefined;
}

/** Spells out a name that is nothing but a code, if the maker's other names give that code one meaning. */
export function decoderFor(
  names: readonly { phrases: string[]; code?: string }[],
): (phrases: string[]) => string[] {
  const byCode = groupBy(
    names.filter(({ code }) => code),
    ({ code = '' }) => squash([code]),
  );
  return (phrases) => {
    const [first, ...others] = byCode.get(squash(phrases)) ?? [];
    return first && others.every((other) => squash(other.phrases) === squash(first.phrases))
      ? first.phrases
      : phrases;
  };
}
