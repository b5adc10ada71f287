import type { DealType } from '../model';
import { toCents, type Cents } from '../money';
import { namesGoods } from './goods';
import type { Terms } from './terms';
import { anyOf, TERMS_MARK, type Wording } from './wording';

export interface TermsReading {
  /** Null unless the words state exactly one discount, and nothing else about money or quantity. */
  terms: Terms | null;
  /** What the words make it, whether or not its terms were understood. */
  type: DealType;
  percentInWords: number | null;
  /** The single price of the items meant: "$6 or 4/$20", "$12 tier". */
  tierCents: Cents | null;
}

const MONEY = '\\$(\\d{1,4}(?:\\.\\d\\d?)?|\\.\\d\\d)(?!\\.?\\d)';
const PERCENT = '(?<![\\d.$])(\\d{1,3}(?:\\.\\d)?)%';
const COUNT = '(?<![\\w$./#:])(\\d{1,2})(?![\\w%/:]|\\.\\d|[ -]?(?:g|grams?|mg|pack|pk|ct)\\b)';
/** What is bought, up to anything that may bring in a second product. */
const GOODS = '((?:(?!\\b(?:get|receive|add|with|plus|an?|(?:and|or) \\d+ )\\b|& \\d+ )[^|=$%!;+]){0,70}?)';
const ONLY = '(?:(?:only|just) )?';
const EACH = '( ?(?:/ ?)?(?:each|ea)\\b| apiece)?';
const REWARD = `(?:[ ,:(-]{1,3}(?:(?:for|at) )?${ONLY}(?:(free)\\b|${PERCENT}(?: ?off\\b)?|${MONEY}(?! off)))?`;
const pattern = (source: string): RegExp => new RegExp(source, 'g');

const BUY_AND_GET = pattern(
  `\\bbuy (?:any )?(?:${COUNT}|an?\\b|any\\b)${GOODS},? (?:and |& |- )?get (?:the |a |your )?` +
    `(?:(\\d(?:nd|rd|th)|second|third|another)\\b(?: 1\\b)?|${COUNT}(?: more)?)${REWARD}`,
);
const SHORT_BUY_AND_GET = pattern(`\\b(?:b(\\d{1,2}) ?g(\\d)|bogos?)\\b${REWARD}`);
const FOR_PRICE_OF = pattern(`${COUNT} for the price of ${COUNT}`);
const SINGLE_OR = pattern(`${MONEY}${EACH},? or (?=\\d{1,2}(?: ?/ ?| for )\\$)`);
const TIER = pattern(`${MONEY} tier\\b`);
const MULTIBUY = pattern(
  `(?:\\b(?:buy|get) )?(?<![\\w$./#:])(\\d{1,2})(?: ?/ ?| for ${ONLY})${MONEY}(?! off)${EACH}`,
);
const SPREAD_MULTIBUY = pattern(
  `\\b(?:(?:buy|get|pick)(?: any)?|any) ${COUNT}${GOODS} for ${ONLY}${MONEY}(?! off)${EACH}`,
);
const PERCENT_OFF = pattern(
  `\\b(?:save|take) ${PERCENT}(?: ?off\\b)?|${PERCENT}(?: ?off\\b| discount| savings| sale\\b|(?= all\\b| store ?wide))`,
);
const AMOUNT_OFF = pattern(`\\bsave ${MONEY}(?: off\\b)?|${MONEY} ?off\\b`);
const PRICE = pattern(`${MONEY}${EACH}(?: ?/(?= ?(?:oz|ounce)))?`);

/** The figure is a bound, is added to another discount, or is not one package's price before tax. */
const INEXACT = anyOf([
  /\b(?:up ?to|as (?:low|much) as|extra|additional|another|max(?:imum)?) (?:of )?[$\d]/,
  /\b(?:from|under|below|start\w{0,3} at|was|reg\.?|regularly|worth) \$/,
  /[%\d] ?(?:-|to|or|\/) ?\d{1,3}%(?<!\d - \d{1,3}%)|\$[\d.]+ ?(?:-|to) ?\$|\$[\d.]+-\d/,
  /\$[\d.]+ ?(?:\/|per |a )?(?:g|gram|mg)s?\b|\$[\d.]+ (?:value|credit|gift|(?:and|&|or) (?:under|less))/,
  /\$[\d.]+ off (?:everything|store ?wide|(?:the |your )?(?:entire|whole))|\bbogo \d\d\b(?![%.]| ?m?g\b)/,
  /(?<![\d./])[2-9] ?(?:grams for|oz\b(?!.{0,30}%))|\b(?:qp|lbs?)\b/,
  /\b(?:back|credit|rebate|bundles?|combos?|fees?|deposit)\b/,
  /\balready (?:applied|included|taken)\b|\breflect(?:s|ed)\b|\bas marked\b|\bincludes? (?:the )?discount\b/,
]);
/** "For casino staff", or only "for Halloween": the words can't tell. */
const FOR_SOMEONE =
  /\boff\b[a-z ]{0,30} for (?!(?:an?|any|the|only|just|free|everyone|all (?:customers|adults))\b)[a-z]/;
const TAX_INCLUDED =
  /\botd\b|\bout.the.door\b|\btax(?:es)? (?:is |are )?incl|\b(?:after|with|incl\w{0,5}) tax/;
const UNREAD_TERMS =
  /[$%]|\boff\b|\b(?:buy|second|2nd|3rd|pairs?|dozen|both)\b|(?<!(?:tax|sugar|gluten|thc).)\bfree\b|= ?\d+\b(?![./]| ?[a-z-])/;
const BARE_NUMBER =
  /(?<![\w./#:])\d+(?![\w/:]|\.\d|[ -]?(?:g|grams?|mg|packs?|pk|ct)\b)(?<!\b1(?= (?:oz|ounce)))/g;
const ANY_BUY_AND_GET =
  /\bbogo|\bb\d{1,2} ?g\d|\bbuy\b.{0,80}\bget\b(?! (?:\d+%|\$))|\b(?:get|for) an? free\b/;
const ANY_MULTIBUY = /(?<![\w$./#:])(?:[2-9]|1\d|20)(?: ?\/ ?| for )\$/;

/** A higher number is part of a name: Gelato 41. */
const MOST_ITEMS = 20;
/** Written bare, a half ounce in grams looks like a count. */
const HALF_OUNCE_GRAMS = 14;
const NO_CHARGE = 100;
/** Anything less is a giveaway with a purchase that the words leave out. */
const LEAST_PRICE: Cents = 100;

const centsOf = (dollars = ''): Cents => toCents(Number(dollars));

function buyAndGet(buy: number, get: number, [, percent, dollars]: string[]): Terms | null {
  const percentOff = percent ? Number(percent) : NO_CHARGE;
  if (buy < 1 || get < 1 || percentOff <= 0 || percentOff > NO_CHARGE) return null;
  return { kind: 'buyAndGet', buy, get, percentOff, ...(dollars && { eachCents: centsOf(dollars) }) };
}

function multibuy(count = '', dollars = '', each = ''): Terms | null {
  const [quantity, cents] = [Number(count), centsOf(dollars)];
  if (quantity < 1 || quantity > MOST_ITEMS || quantity === HALF_OUNCE_GRAMS || cents === 0) return null;
  if (quantity === 1) return { kind: 'price', cents };
  return { kind: 'multibuy', quantity, totalCents: each ? cents * quantity : cents };
}

/** In "buy a vape, get 1 free battery" the reward is another product. */
function rewardsOtherGoods(wording: Wording): boolean {
  return [...wording.rest.matchAll(BUY_AND_GET), ...wording.rest.matchAll(SHORT_BUY_AND_GET)].some(
    (match) => {
      const end = match.index + match[0].length;
      const following = /^ (?!(?:on|all|any|every|except|excl\w*)\b)[\w. ]+/.exec(
        wording.rest.slice(end),
      )?.[0];
      if (!following) return false;
      const boughtGoods = match[0].startsWith('buy') && /\w/.test(match[2] ?? '');
      return boughtGoods || (namesGoods(following) && namesGoods(wording.rest.slice(0, match.index)));
    },
  );
}

function takeBuyAndGets(wording: Wording): (Terms | null)[] {
  const doubts = rewardsOtherGoods(wording) ? [null] : [];
  const spelled = wording
    .take(BUY_AND_GET, `${TERMS_MARK}$2${TERMS_MARK}`)
    .map(([count, , nth = '', get, ...reward]) => {
      const buy = Number(count || 1);
      const place = { second: 2, third: 3, another: buy + 1 }[nth] ?? parseInt(nth);
      return nth && place !== buy + 1 ? null : buyAndGet(buy, Number(get || 1), reward);
    });
  const short = wording
    .take(SHORT_BUY_AND_GET, TERMS_MARK)
    // A bare "BOGO" is only a title where the offer is also spelled out.
    .filter((groups) => spelled.length === 0 || groups.some(Boolean))
    .map(([buy, get, ...reward]) => buyAndGet(Number(buy || 1), Number(get || 1), reward));
  const forPriceOf = wording
    .take(FOR_PRICE_OF, TERMS_MARK)
    .map(([taken, paid]) => buyAndGet(Number(paid), Number(taken) - Number(paid), []));
  return [...doubts, ...spelled, ...short, ...forPriceOf];
}

function takeSingleItemTerms(wording: Wording): (Terms | null)[] {
  const percents = wording.take(PERCENT_OFF, TERMS_MARK).map((groups) => Number(groups.join('')));
  const amounts = wording.take(AMOUNT_OFF, TERMS_MARK).map((groups) => centsOf(groups.join('')));
  const prices = wording.take(PRICE, TERMS_MARK).map(([dollars]) => centsOf(dollars));
  return [
    ...percents.map((percent) =>
      percent > 0 && percent < NO_CHARGE ? ({ kind: 'percentOff', percent } as const) : null,
    ),
    ...amounts.map((cents) => (cents > 0 ? ({ kind: 'amountOff', cents } as const) : null)),
    ...prices.map((cents) => (cents >= LEAST_PRICE ? ({ kind: 'price', cents } as const) : null)),
  ];
}

/** A number left over may be a quantity: "4 for 40% off", "25 joints for $88". */
function leavesQuantity(wording: Wording, terms: Terms): boolean {
  const numbers = (wording.rest.match(BARE_NUMBER) ?? []).map(Number);
  return numbers.some((number) => number <= (terms.kind === 'price' ? 100 : MOST_ITEMS));
}

/** "Cart & battery $25" may be the price of both. */
function mayBeBundle({ rest }: Wording): boolean {
  const parts = rest.split(/[+&]|\bw\/|\b(?:and|with|plus)\b/);
  return parts.filter(namesGoods).length > 1 && !/\b(?:each|ea|all|any)\b/.test(rest);
}

export function readTerms(wording: Wording): TermsReading {
  const type = wording.has(ANY_BUY_AND_GET) ? 'bogo' : wording.has(ANY_MULTIBUY) ? 'multibuy' : 'sale';
  const inexact =
    wording.has(INEXACT) || wording.has(FOR_SOMEONE) || (wording.has(TAX_INCLUDED) && wording.has(/\$/));
  const bundle = mayBeBundle(wording);
  const tiers = [...wording.take(SINGLE_OR), ...wording.take(TIER)].map(([dollars]) => centsOf(dollars));
  const stated = [
    ...takeBuyAndGets(wording),
    ...wording.take(MULTIBUY, TERMS_MARK).map((groups) => multibuy(...groups)),
    ...wording
      .take(SPREAD_MULTIBUY, `${TERMS_MARK}$2${TERMS_MARK}`)
      .map(([count, , dollars, each]) => multibuy(count, dollars, each)),
    ...takeSingleItemTerms(wording),
  ];
  const only = new Set(stated.map((terms) => JSON.stringify(terms))).size === 1 ? (stated[0] ?? null) : null;
  const sure =
    only && !inexact && tiers.length < 2 && !wording.has(UNREAD_TERMS) && !leavesQuantity(wording, only);
  return {
    terms: sure && !(bundle && only.kind === 'price') ? only : null,
    type,
    percentInWords: only?.kind === 'percentOff' ? only.percent : null,
    tierCents: tiers[0] ?? null,
  };
}
