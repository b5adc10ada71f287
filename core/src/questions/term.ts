import type { Trait } from '../items';
import type { Category, DealType, Intent } from '../model';
import type { Cents } from '../money';

/**
 * How surely a word names its category. Many are also in strains' and brands' names: "Hash Burger", "Pipe Dream".
 * - `always`: wherever it stands.
 * - `last`: unless a name goes on after it.
 * - `alone`: only in a question with no name and no surer category.
 */
export type Certainty = 'always' | 'last' | 'alone';

export interface Kind {
  type: 'kind';
  category: Category | null;
  certainty: Certainty;
  traits: Trait[];
  /** Words that a listing must also have. `typed` means the term's own. */
  words: 'typed' | string[];
}

export interface Size {
  type: 'size';
  value: number;
  unit: 'g' | 'mg' | 'oz';
}

/** What a stretch of a question means. */
export type Meaning =
  | Kind
  | Size
  | { type: 'pack'; count: number }
  | { type: 'price'; most: Cents }
  | { type: 'intent'; intent: Intent; dealType?: DealType }
  | { type: 'stores'; name: string; ids: string[] }
  | { type: 'number'; value: number }
  | { type: 'name' | 'everyday' | 'filler' | 'not' | 'or' | 'noShake' | 'open' | 'order' | 'dispo' };

export interface Term {
  meaning: Meaning;
  /** The words as typed. */
  text: string;
}

export const FILLER: Meaning = { type: 'filler' };
export const NAME: Meaning = { type: 'name' };
