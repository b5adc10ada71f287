import { remember } from '../remember';
import { wordsOf } from '../words';
import { GOODS } from './goods';
import type { OfferCandidate } from './offer';
import { FILLER, OR, STOP } from './scope';

/** One of a menu's brands, however its listings spell it. */
export interface Brand {
  words: string[];
  listings: Set<OfferCandidate>;
}

/** By their words run together, so that "Humble Bee" is "HumbleBee". */
export type Brands = ReadonlyMap<string, Brand>;

const UNSAID = new Set([OR, 'and', 'the', 'cannabi', 'co', 'company', 'llc', 'inc']);
const LONGEST_BRAND = 6;

export const brandsOf = remember((menu: readonly OfferCandidate[]): Brands => {
  const brands = new Map<string, Brand>();
  const bySpelling = new Map<string, Brand>();
  for (const listing of menu) {
    const spelling = listing.facts.brand;
    if (spelling === null) continue;
    let brand = bySpelling.get(spelling);
    if (!brand) {
      const words = wordsOf(spelling).filter((word) => !UNSAID.has(word));
      brand = brands.get(words.join('')) ?? { words, listings: new Set() };
      bySpelling.set(spelling, brand);
      // A menu that gives "Deli Flower" as a brand has not made those words a name.
      if (!words.every((word) => GOODS.has(word) || FILLER.has(word))) brands.set(words.join(''), brand);
    }
    brand.listings.add(listing);
  }
  return brands;
});

/** The longest brand that starts at a token, with the place of the token after it. */
export function brandAt(
  tokens: readonly string[],
  start: number,
  brands: Brands,
): [Brand, number] | undefined {
  if (tokens[start] === OR) return undefined;
  let found: [Brand, number] | undefined;
  let key = '';
  for (const [step, token] of tokens.slice(start, start + LONGEST_BRAND).entries()) {
    if (token === STOP) break;
    if (UNSAID.has(token)) continue;
    const brand = brands.get((key += token));
    if (brand) found = [brand, start + step + 1];
  }
  return found;
}

/** The one brand whose name starts with these words: "Mitten" for "Mitten Extracts". */
export function brandStartingWith(words: readonly string[], brands: Brands): Brand | undefined {
  const [brand, another] = [...brands.values()].filter((each) =>
    words.every((word, at) => each.words[at] === word),
  );
  return another ? undefined : brand;
}
