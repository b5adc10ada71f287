import { canonicalSize } from '../items';
import type { Category } from '../model';
import type { Cents } from '../money';
import { stem, wordsOf } from '../words';
import { GOODS } from './goods';
import { anyOf, BREAK, type Wording } from './wording';

/**
 * What an offer's words say it is on. Only a menu can tell which words are a brand, so they are kept as tokens:
 * words, sizes ("3.5g"), counts ("5pk"), `OR` between the members of a list and `STOP` between phrases.
 */
export interface Scope {
  included: string[];
  excluded: string[];
  /** A title such as "Munchie Monday". It narrows the offer only if it names a brand. */
  title: string[];
  storewide: boolean;
  /** It says "all" or "any". */
  sweeping: boolean;
  fullPriceOnly: boolean;
  tierCents: Cents | null;
}

export const OR = ',';
export const STOP = '|';
/** Follows a size given in ounces, which means flower unless other goods are named. */
export const BY_THE_OUNCE = '#';

export const FILLER: ReadonlySet<string> = new Set(
  wordsOf(`a an the all any every each of on for from by at in to our your you we is are it its now only just get
    receive enjoy save take shop visit stock up store cannabis thc co company brand product item unit strain flavor
    variety collab line offer valid price priced sale deal special promo discount savings flash bulk weekly this
    week happy hippy hour early bird night owl munchie x`),
);

/** The store has chosen some items, and doesn't say which. */
const UNSTATED_CHOICE =
  /\b(?:select(?:ed)?|featured|certain|some|most|participating|qualifying|eligible|marked|tagged|clearance|picks?|specific|assorted|various|exclusions?|restrictions?|see (?:store|menu)|ask)\b/;
const FULL_PRICE = anyOf(
  [
    /\b(?:full|regular(?:ly)?)[ -]priced?\b|\bnon[ -]?(?:sale|discounted)\b/,
    /\b(?:excl\w{0,5}|except|not valid on) (?:already )?(?:sale|discounted) (?:items|products)\b(?! ?(?:[,&]|and))/,
  ],
  'g',
);
const STOREWIDE = /\b(?:(?:entire|whole) (?:store|menu|shop)|(?:store|site|menu)[ -]?wide|everything)\b/g;
const ALL_ITEMS = /\ball[ |]+(?:cannabis |thc )?(?:items|products)\b/;
const EXCEPT =
  '(?:exclud\\w{1,3}|excl?|ex|except(?: for)?|but not|not(?: valid on| including| on)?|does ?no?t (?:include|apply to)|without|no)';
const EXCLUSION = new RegExp(`\\b${EXCEPT}\\b:? *\\(?((?:[^()|=!;.]|\\.\\d)+)`, 'g');
const TRAILING_EXCLUSION = /\b(?:excluded|not included|not eligible)\b/;
const NEGATION = /\bnon[ -]?([a-z]+)/g;
const PHRASE_END = /[|()[\]!?;]|:(?!\d)|\.(?!\d)| - /;
const TITLE = /@|\b(?:specials?|deals?|sale|hour|bird|owl)\b/;
/** "Wax Wednesday" is not on wax alone when it goes on to say "concentrates". */
const DAY_THEME = /^(?:waxy?|shatter) (?=@.*\bconcentrate)|^thirsty (?=@)/;

const OUNCES = '(?:oz|ounce|zip)s?';
const SIZES: [RegExp, string][] = [
  [new RegExp(`\\b(?:1/8(?:th)?s?|8ths?|eighths?)(?: ?${OUNCES})?\\b`, 'g'), ' 3.5g # '],
  [new RegExp(`\\b(?:1/4(?:th)?s?|quarters?)(?: ?${OUNCES})?\\b(?! ?g)`, 'g'), ' 7g # '],
  [new RegExp(`\\b(?:(?:1/2|half)[ -]?${OUNCES}|halves|1/2s)\\b`, 'g'), ' 14g # '],
  [new RegExp(`(?<![\\d.] ?)\\b(?:1 ?|full )?${OUNCES}\\b`, 'g'), ' 28g # '],
  [/\b(?:1\/2|half)[ -]?(?:g|gram)s?\b/g, ' 0.5g '],
  [/\bfull[ -]grams?\b/g, ' 1g '],
  [/(\d)[ -]?(?:g|gram)s?\b/g, '$1g'],
  [/(\d) mg\b/g, '$1mg'],
  [/(\d)[ -]?(?:packs?|pk|ct)\b/g, '$1pk'],
];
const TOKEN = /\d*\.?\d+(?:m?g|pk)\b|[a-z]+|\d+(?:\.\d+)?|[,&+/#=@|]/g;

export const isSize = (token: string): boolean => /\dm?g$/.test(token);

function tokensOf(text: string): string[] {
  const sized = SIZES.reduce((plain, [from, to]) => plain.replace(from, to), text.replace(/#/g, ' '));
  return (sized.match(TOKEN) ?? []).map((token) => {
    if (/^(?:[,&+/]|and|or)$/.test(token)) return OR;
    if (/^[=@]$/.test(token)) return STOP;
    return isSize(token) ? (canonicalSize(token) ?? token) : stem(token);
  });
}

/** Null where the words leave open which items are meant. */
export function readScope(wording: Wording, tierCents: Cents | null): Scope | null {
  if (wording.has(UNSTATED_CHOICE) || wording.has(TRAILING_EXCLUSION)) return null;
  const fullPriceOnly = wording.take(FULL_PRICE).length > 0;
  const excluded = [...wording.take(NEGATION, ' '), ...wording.take(EXCLUSION)].join(OR);
  const wholeStore = wording.take(STOREWIDE).length > 0;
  const storewide = wholeStore || wording.has(ALL_ITEMS);
  const sweeping = storewide || wording.has(/\b(?:all|any)\b/);

  const [first = '', ...others] = wording.rest
    .replace(DAY_THEME, '')
    .split(PHRASE_END)
    .filter((phrase) => phrase.trim());
  // In "Acme Sale: 20% off all products" the first phrase says whose.
  const isTitle =
    TITLE.test(first) && !/=|\b(?:all|any)\b/.test(first) && (storewide ? wholeStore : sweeping);
  const title = isTitle ? tokensOf(first) : [];
  const included = tokensOf((isTitle ? others : [first, ...others]).join(BREAK));
  // "Vape Sale: 20% off everything" is on vapes.
  if (!included.some((token) => GOODS.has(token)))
    included.push(STOP, ...title.filter((token) => GOODS.has(token) || isSize(token)));
  return { included, excluded: tokensOf(excluded), title, storewide, sweeping, fullPriceOnly, tierCents };
}

/** The categories and sizes that the words name, whether or not they say which items. */
export function readNamedGoods(wording: Wording): { categories: Category[]; sizes: string[] } {
  const tokens = tokensOf(wording.rest.replace(EXCLUSION, BREAK));
  const categories = [...new Set(tokens.flatMap((token) => GOODS.get(token)?.category ?? []))];
  return {
    categories: categories.length === 0 && tokens.includes(BY_THE_OUNCE) ? ['flower'] : categories,
    sizes: tokens.filter(isSize),
  };
}
