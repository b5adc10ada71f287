import type { Category, Grade } from '../model';

/** What a shopper can ask for that a name need not spell out. Grades are traits too. */
export const TRAITS = [
  'shake',
  'smalls',
  'infused',
  'prepack',
  'cartridge',
  'disposable',
  'pod',
  'gummy',
  'chocolate',
  'drink',
  'capsule',
  'tincture',
  'live',
  'resin',
  'rosin',
  'rso',
  'cbd',
  'indica',
  'sativa',
  'hybrid',
] as const;
export type Trait = (typeof TRAITS)[number];

/** What we make of a menu's text. */
export interface ItemFacts {
  /** The name for a card: no potency figures or separators. */
  name: string;
  brand: string | null;
  strain: string | null;
  category: Category;
  grade: Grade | null;
  /** Canonical ("3.5g", "200mg", or "each" when unknown). Size filters compare this text. */
  size: string;
  sizeGrams: number | null;
  sizeMg: number | null;
  traits: Trait[];
  /** Such an item also has the trait `cbd`. */
  cbdOnly: boolean;
}
