import { valueOf } from '../items/amounts';
import { toCents } from '../money';
import { FILLER, type Meaning, type Size } from './term';
import { keyAt, numberOf, Phrases, type Token } from './tokens';

export interface Found {
  meaning: Meaning;
  length: number;
}

type Reader = (tokens: readonly Token[], at: number) => Found | null;

const UNITS = new Phrases<Size['unit']>()
  .add('g, gs, gr, gm, gram', 'g')
  .add('mg, mgs, milligram', 'mg')
  .add('oz, ozs, ounce, zip, zips, o, fl oz', 'oz');
const BEFORE_UNIT = new Phrases<true>().add('th, a, an, of a, of an, th of an', true);
const UP_TO = new Phrases<true>().add(
  'under, below, less than, lower than, cheaper than, no more than, not more than, not over, nothing over, nothing above, nothing more than, at most, up to, max, maximum, budget of, budget is, <',
  true,
);
const AT_LEAST = new Phrases<true>().add('over, above, more than, at least', true);
const OR_LESS = new Phrases<true>().add(
  'or less, or under, or below, or cheaper, and under, max, tops',
  true,
);
const PACKS = new Set(['pack', 'pk', 'pks', 'ct', 'count', 'piece', 'pc', 'pcs']);
const MONEY = new Set(['dollar', 'buck', '$']);
const MILES = new Set(['mile', 'mi', 'minute', 'min']);
const SPELLED: Record<string, number | undefined> = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  ten: 10,
  fourteen: 14,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  hundred: 100,
};
const MOST_OUNCES_SOLD = 2.5;
const DRINK_OUNCES = [8, 12, 16];
const FRACTION = /^(?:half|quarter|eighth|[13]\/[248])$/;

function countAt(tokens: readonly Token[], at: number): number | null {
  const spelled = SPELLED[keyAt(tokens, at)];
  return typeof spelled === 'number' ? spelled : numberOf(tokens[at]);
}

/** "3.5g", "half an ounce", "10x20mg". The 41 of "gelato 41 oz" and the 2 of "2 zips" are no sizes. */
const size: Reader = (tokens, at) => {
  const times = keyAt(tokens, at + 1) === 'x' ? numberOf(tokens[at]) : null;
  const start = times ? at + 2 : at;
  const isFraction = FRACTION.test(keyAt(tokens, start));
  const figure = isFraction ? valueOf(keyAt(tokens, start)) : countAt(tokens, start);
  // The 4 of "gg4 oz" or "h4g" is the name's.
  if (!figure || (tokens[at]?.joined && /^[a-z]{1,3}$/.test(keyAt(tokens, at - 1)))) return null;
  const unitAt = start + 1 + (isFraction ? (BEFORE_UNIT.at(tokens, start + 1)?.length ?? 0) : 0);
  const unit = UNITS.at(tokens, unitAt);
  if (!unit) return null;
  if (unit.meaning === 'oz' && figure > 1) {
    const word = tokens[unitAt]?.text ?? '';
    const isName = figure > MOST_OUNCES_SOLD && !DRINK_OUNCES.includes(figure);
    if (isName || word.endsWith('s') || word === 'o') return null;
  }
  const meaning: Size = { type: 'size', value: figure * (times ?? 1), unit: unit.meaning };
  return { meaning, length: unitAt + unit.length - at };
};

/** "$25", "25 bucks", or with `bare` a plain "25". */
function moneyAt(
  tokens: readonly Token[],
  at: number,
  bare: boolean,
): { dollars: number; length: number } | null {
  const signed = keyAt(tokens, at) === '$' ? 1 : 0;
  const dollars = countAt(tokens, at + signed);
  if (dollars === null) return null;
  const next = keyAt(tokens, at + signed + 1);
  // In "gelato 41 $20" the sign belongs to the figure after it.
  const worded = MONEY.has(next) && numberOf(tokens[at + signed + 2]) === null ? 1 : 0;
  if (!signed && !worded && (!bare || MILES.has(next) || next === '%' || size(tokens, at))) return null;
  return { dollars, length: signed + 1 + worded };
}

const price: Reader = (tokens, at) => {
  const lead = UP_TO.at(tokens, at)?.length ?? (keyAt(tokens, at) === 'for' ? 1 : 0);
  const isLimit = keyAt(tokens, at) === 'for' ? (countAt(tokens, at + 1) ?? 0) >= 5 : lead > 0;
  const money = moneyAt(tokens, at + lead, isLimit || OR_LESS.at(tokens, at + 1) !== null);
  if (!money) return lead > 0 && keyAt(tokens, at) !== 'for' ? { meaning: FILLER, length: lead } : null;
  const length = lead + money.length;
  if (keyAt(tokens, at + length) === 'off')
    return { meaning: { type: 'intent', intent: 'on_sale' }, length: length + 1 };
  const tail = OR_LESS.at(tokens, at + length)?.length ?? 0;
  return { meaning: { type: 'price', most: toCents(money.dollars) }, length: length + tail };
};

/** A filter has no lowest price, and "over $50" must not be taken for a limit of $50. */
const floor: Reader = (tokens, at) => {
  const lead = AT_LEAST.at(tokens, at)?.length;
  if (!lead) return null;
  return { meaning: FILLER, length: lead + (moneyAt(tokens, at + lead, false)?.length ?? 0) };
};

/** "b2g1", "buy 2 get 1", "2 for 1", "3 for $11", "5/$25", "50% off". */
const deal: Reader = (tokens, at) => {
  const found = (length: number, dealType?: 'bogo' | 'multibuy'): Found => ({
    meaning: { type: 'intent', intent: 'on_sale', dealType },
    length: length + (keyAt(tokens, at + length) === 'free' ? 1 : 0),
  });
  const [first, second, third] = [keyAt(tokens, at), keyAt(tokens, at + 1), keyAt(tokens, at + 2)];
  const isBuyAndGet = (first === 'b' && third === 'g') || (first === 'buy' && third === 'get');
  if (isBuyAndGet && countAt(tokens, at + 1) && countAt(tokens, at + 3)) return found(4, 'bogo');
  const count = countAt(tokens, at);
  if (count === null) return null;
  if (second === '%' || second === 'percent')
    return third === 'off' ? found(3) : { meaning: FILLER, length: 2 };
  const money =
    count >= 2 &&
    count <= 20 &&
    !tokens[at]?.joined &&
    (second === 'for' || second === '/') &&
    moneyAt(tokens, at + 2, true);
  return money ? found(2 + money.length, money.dollars === 1 ? 'bogo' : 'multibuy') : null;
};

const pack: Reader = (tokens, at) => {
  const count = countAt(tokens, at);
  return count && PACKS.has(keyAt(tokens, at + 1)) ? { meaning: { type: 'pack', count }, length: 2 } : null;
};

/** Distances, clock times and ZIP codes: the place and the time come with the request. */
const whereabouts: Reader = (tokens, at) => {
  const isZip = (offset: number): boolean => /^4[89]\d{3}$/.test(keyAt(tokens, at + offset));
  if (isZip(0)) return { meaning: FILLER, length: 1 };
  if (keyAt(tokens, at) === 'zip' && isZip(1)) return { meaning: FILLER, length: 2 };
  const unit = keyAt(tokens, at + 1);
  const isMeasure = countAt(tokens, at) !== null && (MILES.has(unit) || unit === 'am' || unit === 'pm');
  return isMeasure ? { meaning: FILLER, length: 2 } : null;
};

const READERS = [whereabouts, deal, size, pack, price, floor];
const STARTERS = new Set([
  'half',
  'quarter',
  'eighth',
  'zip',
  'for',
  'b',
  'buy',
  '$',
  ...UP_TO.firstKeys(),
  ...AT_LEAST.firstKeys(),
  ...Object.keys(SPELLED),
]);

/** The size, price, pack or deal whose figures begin at `at`. */
export function figureAt(tokens: readonly Token[], at: number): Found | null {
  const key = keyAt(tokens, at);
  if (!STARTERS.has(key) && !/^[\d.]/.test(key)) return null;
  for (const read of READERS) {
    const found = read(tokens, at);
    if (found) return found;
  }
  return null;
}

/** A figure that is nothing more, as in "gelato 41" and "3 joints". */
export function plainNumberAt(tokens: readonly Token[], at: number): Found | null {
  const value = countAt(tokens, at);
  return value === null ? null : { meaning: { type: 'number', value }, length: 1 };
}
