import { readItem } from '../../items';
import { listingWords } from '../../market';
import { toCents } from '../../money';
import type { OfferCandidate } from '../offer';

/** A listing from `brand|name|category|price|marked-down price`. The prices may be left out. */
export function candidate(listing: string, usualCents = 10_000): OfferCandidate {
  const [brand, name = '', category = '', regular = usualCents / 100, price = regular] = listing.split('|');
  const unstated = { subcategory: null, strain: null, strainType: null, sizeLabel: null, thcMg: null };
  const text = { ...unstated, name, brand: brand || null, category };
  const facts = readItem(text);
  return {
    facts,
    words: listingWords(text, facts),
    regularCents: toCents(Number(regular)),
    priceCents: toCents(Number(price)),
  };
}
