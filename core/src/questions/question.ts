import type { Trait } from '../items';
import type { Category, DealType, Intent } from '../model';
import type { Cents } from '../money';

/** What a shopper wants. Ask, Deals and Map all filter by this. */
export interface Question {
  intent: Intent;
  /** As `wordsOf` gives them. Each must be among a listing's words. */
  words: string[];
  /** The same words as typed, for showing back. */
  typedWords: string[];
  category: Category | null;
  size: string | null;
  /** All must hold. `cbd` also lets CBD-only items in. */
  traits: Trait[];
  withoutTraits: Trait[];
  maxPriceCents: Cents | null;
  /** With the intent `on_sale`: only this kind of deal. */
  dealType: DealType | null;
  openNow: boolean;
  /** The stores that the question names: several for a chain. */
  stores: { name: string; ids: string[] } | null;
  wantsToOrder: boolean;
}

/** How a question was read, as the API reports it. A field that does not apply is left out. */
export interface ParsedQuestion {
  intent: Intent;
  product?: string;
  category?: Category;
  size?: string;
  traits?: Trait[];
  withoutTraits?: Trait[];
  maxPriceCents?: Cents;
  dealType?: DealType;
  openNow?: boolean;
  store?: string;
  wantsToOrder?: boolean;
}

/** What the market knows that helps to read a question. The same object serves until the market changes. */
export interface QuestionContext {
  stores: readonly { id: string; name: string }[];
  /** Whether any listing has this word, as `wordsOf` gives it. */
  hasWord(word: string): boolean;
}

export const ANYTHING: Question = {
  intent: 'general',
  words: [],
  typedWords: [],
  category: null,
  size: null,
  traits: [],
  withoutTraits: [],
  maxPriceCents: null,
  dealType: null,
  openNow: false,
  stores: null,
  wantsToOrder: false,
};
