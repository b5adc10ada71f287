import { foldText } from '../words';

/** No real offer is longer. Reading no further bounds the time that any text can take. */
export const LONGEST_OFFER = 1000;

/** What stands where a phrase was taken out. */
export const BREAK = ' | ';
export const TERMS_MARK = ' = ';
export const WEEKDAY_MARK = ' @ ';

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const NUMBER_WORD = new RegExp(`\\b(?:${NUMBER_WORDS.join('|')})\\b`, 'g');

/** One spelling for what stores write in several. */
const SPELLINGS: [RegExp, string][] = [
  [/\s+/g, ' '],
  [/⁄/g, '/'],
  [/[–—]/g, ' - '],
  [/[=~•*]/g, BREAK],
  [/@/g, ' at '],
  [/ +/g, ' '],
  [/\b([ap])\.m\b\.?/g, '$1m'],
  [/(\d),(\d{3})\b/g, '$1$2'],
  [/\$ (?=[\d.])/g, '$'],
  [/(^|[^\d.])(\d{1,4}(?:\.\d\d)?)(?:\$(?!\d)| dollars?\b)/g, '$1$$$2'],
  [/(\d)(?: %| percent\b)/g, '$1%'],
  [/\b(?:half|1\/2)[ -](?:off|priced?)\b/g, '50% off'],
  [/\ba penny\b/g, '$$0.01'],
  [/\ba dollar\b/g, '$$1'],
  [/\ball.in.(?:one|1)s?\b/g, 'disposable'],
  [/\bpre.?roll(?:ed|s)?\b/g, 'preroll'],
  [/\bpre.?pack(?:aged|ed|s)?\b/g, 'prepack'],
  [/\b(excl?|ex|co)\./g, '$1 '],
];

/** An offer's words, from which each reader takes the phrases that it understands. */
export class Wording {
  rest: string;

  constructor(text: string) {
    const folded = foldText(text.slice(0, LONGEST_OFFER).replace(/[™®]/g, '').replace(/[¼½⅛]/g, ' $&'));
    this.rest = SPELLINGS.reduce((plain, [from, to]) => plain.replace(from, to), folded).replace(
      NUMBER_WORD,
      (word) => String(NUMBER_WORDS.indexOf(word) + 1),
    );
  }

  has(pattern: RegExp): boolean {
    return pattern.test(this.rest);
  }

  /** Takes out each match of a global pattern, and returns its groups. One that took no part is empty. */
  take(pattern: RegExp, leave = BREAK): string[][] {
    const matches = [...this.rest.matchAll(pattern)].map((match) =>
      match.slice(1).map((group) => group ?? ''),
    );
    if (matches.length > 0) this.rest = this.rest.replace(pattern, leave).replace(/ +/g, ' ');
    return matches;
  }
}

/** One pattern that matches any of several. */
export function anyOf(patterns: readonly RegExp[], flags = ''): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), flags);
}
