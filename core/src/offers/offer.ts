import type { ItemFacts } from '../items';
import type { Category, DealType } from '../model';
import type { Cents } from '../money';
import type { Schedule } from './schedule';
import type { Scope } from './scope';
import type { Terms } from './terms';

/** What we make of an offer's words. */
export interface Offer {
  type: DealType;
  /** Null for an offer that is not for everyone, or can't be read with confidence: no price is worked out. */
  terms: Terms | null;
  /** For members, first visits or a minimum spend. */
  conditional: boolean;
  /** The percentage in the words, even where `terms` is null. It tells which markdowns the offer accounts for. */
  percentInWords: number | null;
  schedule: Schedule;
  /** The categories that the words name. */
  categories: Category[];
  /** The sizes that worded terms are for; empty if they name none. */
  sizes: string[];
  /** Null where the words leave open which items are meant. */
  scope: Scope | null;
}

/** A listing, as an offer's words are held against it. */
export interface OfferCandidate {
  facts: ItemFacts;
  /** `wordsOf` the menu's name, brand and strain. */
  words: readonly string[];
  /** As the menu states them: before any markdown, and after. */
  regularCents: Cents;
  priceCents: Cents;
}
