import type { PriceRun } from '../history';
import type { ItemFacts } from '../items';
import type { ItemText, MenuOffer } from '../menu';
import type { Store } from '../model';
import type { Cents } from '../money';
import type { Instant } from '../time';
import { wordsOf } from '../words';

/** A listing as its menu last showed it. What it costs now also depends on the store's offers and the clock. */
export interface PriceableListing {
  facts: ItemFacts;
  /** From `listingWords`. */
  words: readonly string[];
  priceCents: Cents;
  originalPriceCents: Cents | null;
  checkedAt: Instant;
  offers: readonly MenuOffer[];
}

export interface StockedListing extends PriceableListing {
  id: string;
  sourceId: string;
  productId: string;
  url: string | null;
  active: boolean;
  /** Never empty, and always before tax. */
  readonly history: readonly PriceRun[];
}

export interface SeenOffer {
  offer: MenuOffer;
  checkedAt: Instant;
}

/** All that is known of one store. */
export interface StoreStock {
  store: Store;
  /** Changes whenever anything else here does. */
  revision: number;
  /** The prices and offers are as the menu states them, with tax in. */
  taxIncluded: boolean;
  listings: readonly StockedListing[];
  offers: readonly SeenOffer[];
}

/** The words that a question or an offer can find a listing by. */
export function listingWords(text: ItemText, facts: ItemFacts): string[] {
  const names = [text.name, text.brand, text.strain, facts.name, facts.brand, facts.strain];
  return [...new Set(wordsOf(names.join(' ')))];
}
