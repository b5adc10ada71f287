import { mentionAt } from './brands';
import { isBrand, type Description } from './describe';
import { SALES_WORDS, TELLING_WORDS } from './lexicon';

/** Whose product a description is taken for, and what is left of its name. */
export interface Placement {
  maker: string;
  /** The brand that it gives, which is the maker or starts like it. */
  claim: string;
  phrases: string[];
  /**
   * `stated`: the menu says so. `likely`: the name opens with the maker's, as "Zenith OG" might by chance.
   * `doubtful`: it opens with a word that anyone may use, or the brand merely starts like the maker.
   */
  basis: 'stated' | 'likely' | 'doubtful';
}

const SHORTEST_PARENT = 4;

/** The brand named at the start of one phrase, if something of the name is left beside it. */
function namedAt(index: number, { source, phrases }: Description, brands: ReadonlySet<string>): Placement[] {
  const words = phrases[index]?.split(' ') ?? [];
  const mention = mentionAt(words, 0, brands);
  if (!mention) return [];
  const named = words.slice(0, mention.length);
  const rest = words.slice(mention.length).join(' ');
  const left = phrases.with(index, rest).filter(Boolean);
  if (left.length === 0 || (named.length === 1 && named.every((word) => TELLING_WORDS.has(word)))) return [];
  const isOrdinary = named.length === 1 && named.every((word) => SALES_WORDS.has(word));
  const basis = isOrdinary ? 'doubtful' : rest || isBrand(source) ? 'likely' : 'stated';
  return [{ maker: mention.key, claim: mention.key, phrases: left, basis }];
}

/** With no brand anywhere, a name in parts is matched whole if one part could be a maker: "Soap | Quiet Acre". */
function asOwnMaker(phrases: readonly string[]): Placement | undefined {
  const mayBeMaker = (words: string[]): boolean =>
    words.length > 1 &&
    !words.some((word) => TELLING_WORDS.has(word) || SALES_WORDS.has(word) || /\d/.test(word));
  if (phrases.length < 2 || !phrases.some((phrase) => mayBeMaker(phrase.split(' ')))) return undefined;
  const maker = phrases
    .map((phrase) => phrase.replaceAll(' ', ''))
    .sort()
    .join('|');
  return { maker, claim: maker, phrases: [], basis: 'stated' };
}

function underParent(placement: Placement, brands: ReadonlySet<string>): Placement {
  for (let length = SHORTEST_PARENT; length < placement.maker.length; length++) {
    const maker = placement.maker.slice(0, length);
    if (brands.has(maker)) return { ...placement, maker, basis: 'doubtful' };
  }
  return placement;
}

export type Place = (description: Description) => Placement;

/** A menu's brand gives way only to one known in that category, since brands and strains share words. */
export function placeAmong(known: readonly { key: string; category: string }[]): Place {
  const all = new Set(known.map(({ key }) => key));
  const byCategory = new Map<string, Set<string>>();
  for (const { key, category } of known)
    byCategory.set(category, (byCategory.get(category) ?? new Set<string>()).add(key));
  return (description) =>
    place(description, (isBrand(description.source) && byCategory.get(description.category)) || all);
}

/** Stores leave the brand out, or give the licensed grower and open the name with the brand on the package. */
function place(description: Description, brands: ReadonlySet<string>): Placement {
  const { source, phrases, opensWithBrand } = description;
  const own: Placement = { maker: source, claim: source, phrases, basis: 'stated' };
  if (isBrand(source)) {
    const [named = own] = opensWithBrand ? [] : namedAt(0, description, brands);
    return underParent(named, brands);
  }
  const candidates = phrases.flatMap((_, index) => namedAt(index, description, brands));
  const named = candidates.find(({ basis }) => basis === 'stated') ?? candidates[0];
  return named ? underParent(named, brands) : (asOwnMaker(phrases) ?? own);
}
