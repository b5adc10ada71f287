/** A weight or dose that a text states. Ounces are already grams. */
export interface Amount {
  value: number;
  unit: 'g' | 'mg';
  /** Stated in ounces, which for anything but flower measure a liquid or a cream. */
  inOunces: boolean;
  /** The N of "N x 20mg". */
  times: number | null;
  per: 'piece' | 'package' | null;
  /** What a dose is of, where the text says so. */
  of: 'thc' | 'other' | null;
}

/** The trade's ounce, of which an eighth is 3.5 g. */
export const OUNCE_GRAMS = 28;

const NUMBER = String.raw`\d{1,2},\d{3}|\d{1,2},\d{1,2}(?= ?g)|\d{1,5}(?:\.\d{1,4})?|\.\d{1,4}`;
const FRACTION = String.raw`(?:[13] ?\/ ?[248](?:th)?|half|quarter|qtr|eighth|8th)(?:(?: of)? an?)?|two(?= o)`;
const UNIT = String.raw`mgs?|milligrams?|g|gr|gms?|grams?|ozs?|ounces?|(?<!\d ?)zip`;

/** "3.5g", "1/8 oz", "half gram", "10x20mg", "20mg x 10". */
export const AMOUNT_PATTERN =
  String.raw`(?:(?<![\d.#])(\d{1,3}) ?(?:pk|pack|ct|pc)? ?[x×*] ?)?` +
  String.raw`(?<!\d|#(?=\d+ o)|\$[\d.]{0,6})(${FRACTION}|${NUMBER})[ -]?(${UNIT})` +
  String.raw`(?: ?[x×*] ?(\d{1,3})(?![\d.]| ?m?g\b)|(?![a-z]|(?<=mg) ?\/ ?(?:g|ml)\b))`;
/** Sizes that need no number. A lone "half" or "quarter" is too often part of a name. */
export const SIZE_WORD_PATTERN = String.raw`\b(?:(eighths?|1\/8(?:th)?|8ths?)|(?<!fl[. ]{0,2}|fluid |of |\$[\d.]{1,6} ?(?:\/|an|per) ?)(ounces?|ozs?(?! kush| cannabis))|(?:full|one|per|by the) gram|(?<!\$[\d.]{1,6} ?(?:\/|a) ?)gram|(?<=\()g(?=\)))\b`;
/** "5pk", "5-Pack", "20 ct", "pack of 5". */
export const COUNT_PATTERN = String.raw`(?<![\d.:#])(\d{1,3})[ -]?(?:pks?|pcks?|packs?|ct|count|pcs?|pieces?)\b|\bpack of (\d{1,3})\b`;
export const CANNABINOID = String.raw`thc[av]?|cb[dngc][av]?`;

const AMOUNTS = new RegExp(AMOUNT_PATTERN, 'g');
const SIZE_WORD = new RegExp(SIZE_WORD_PATTERN);
const COUNT = new RegExp(COUNT_PATTERN);
const COUNT_IN_WORDS = /\b(two|three|four|five|six|seven|ten|twin)[ -](?:pack|pk|[\d.]+ ?g)/;
const COUNT_BEFORE_WEIGHT = /\((\d{1,2})\) ?[\d.]+ ?g/;
const COUNTS: Record<string, number> = {
  twin: 2,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  ten: 10,
};

const SUBSTANCE = `${CANNABINOID}|melatonin|caffeine`;
const NAMED_BEFORE = new RegExp(`(?:((?:${CANNABINOID}) ?[:/+&.] ?)?\\b(${SUBSTANCE})[:=]? ?|\\b([tc]))$`);
const NAMED_AFTER = new RegExp(
  `^ ?(?:of )?(${SUBSTANCE})\\b(?:( ?[:/+&] ?(?:${CANNABINOID}))|(:? ?\\d+ ?mg))?`,
);
const PER_PIECE =
  /^(?: ?thc)?[ (]{0,2}(?:each|ea\b|per (?!pack|bag|box|bottle|bar)|\/ ?(?:ea|pc|piece|serv))/;
const PER_PACKAGE = /^(?: ?thc)?[ (]{0,2}(?:total|net|per (?:pack|bag|box|bottle|bar))/;
/** How far from a figure the words that describe it are looked for. */
const NEARBY = 24;

/** "3.5", "3,5", "1,000", "1/8" or "half" as a number. */
export function valueOf(figure: string): number {
  if (figure === 'two') return 2;
  if (figure.startsWith('half')) return 1 / 2;
  if (/^(?:quarter|qtr)/.test(figure)) return 1 / 4;
  if (/^(?:eighth|8th)/.test(figure)) return 1 / 8;
  const [top = '', bottom = '1'] = figure
    .replace(/,(?=\d{3})/, '')
    .replace(',', '.')
    .split('/');
  return parseFloat(top) / parseFloat(bottom);
}

/** `before` leaves out a name that the previous figure took: "100mg THC 50mg CBD", "THC 100mg CBD 50mg". */
function substanceOf(before: string, after: string): { of: Amount['of']; taken: number } {
  const [, blendBefore, wordBefore, letter] = NAMED_BEFORE.exec(before) ?? [];
  const [, wordAfter, blendAfter, figureAfter] = NAMED_AFTER.exec(after) ?? [];
  const prefix = blendBefore ? undefined : (wordBefore ?? letter);
  const suffix = blendAfter || (prefix && figureAfter) ? undefined : wordAfter;
  const word = suffix ?? prefix;
  const of = word === undefined ? null : word === 'thc' || word === 't' ? 'thc' : 'other';
  return { of, taken: suffix ? after.indexOf(suffix) + suffix.length : 0 };
}

function sizeWordIn(text: string): Amount[] {
  const [word, eighth, ounce] = SIZE_WORD.exec(text) ?? [];
  if (!word) return [];
  const value = eighth ? OUNCE_GRAMS / 8 : ounce ? OUNCE_GRAMS : 1;
  return [{ value, unit: 'g', inOunces: value > 1, times: null, per: null, of: null }];
}

/** Every amount in a text from `plainText`, in order. */
export function amountsIn(text: string): Amount[] {
  const amounts: Amount[] = [];
  let free = 0;
  AMOUNTS.lastIndex = 0;
  for (let match = AMOUNTS.exec(text); match; match = AMOUNTS.exec(text)) {
    const [, timesBefore, figure = '', unitWord = '', timesAfter] = match;
    const end = AMOUNTS.lastIndex;
    const after = text.slice(end, end + NEARBY);
    const unit = unitWord.startsWith('m') ? 'mg' : 'g';
    const inOunces = /^[oz]/.test(unitWord);
    const substance =
      unit === 'mg'
        ? substanceOf(text.slice(Math.max(free, match.index - NEARBY), match.index), after)
        : null;
    free = end + (substance?.taken ?? 0);
    amounts.push({
      value: valueOf(figure) * (inOunces ? OUNCE_GRAMS : 1),
      unit,
      inOunces,
      times: Number(timesBefore ?? timesAfter) || null,
      per: PER_PIECE.test(after) ? 'piece' : PER_PACKAGE.test(after) ? 'package' : null,
      of: substance?.of ?? null,
    });
  }
  return amounts.some(({ unit }) => unit === 'g') ? amounts : amounts.concat(sizeWordIn(text));
}

/** The number of pieces in the package, where it is more than one. */
export function countIn(text: string): number | null {
  const figures = COUNT.exec(text) ?? COUNT_BEFORE_WEIGHT.exec(text);
  const count = figures ? Number(figures[1] ?? figures[2]) : COUNTS[COUNT_IN_WORDS.exec(text)?.[1] ?? ''];
  return count && count > 1 ? count : null;
}
