import type { Trait } from '../items';
import type { Category } from '../model';
import { wordsOf } from '../words';
import type { OfferCandidate } from './offer';

/** What a word of an offer asks of a listing. With a category it is a noun; without, it qualifies one. */
export interface Goods {
  category?: Category;
  trait?: Trait;
  /** The listing's name must have one of these. */
  words?: readonly string[];
}

const each = (words: string, goods: (word: string) => Goods): [string, Goods][] =>
  wordsOf(words).map((word) => [word, goods(word)]);
const noun = (words: string, category: Category, trait?: Trait): [string, Goods][] =>
  each(words, () => ({ category, trait }));
const named = (words: string, category: Category): [string, Goods][] =>
  each(words, (word) => ({ category, words: [word] }));
const qualifier = (...traits: Trait[]): [string, Goods][] => traits.map((trait) => [trait, { trait }]);

export const PACK: Goods = { words: ['pack', 'pk', 'ct', 'multipack'] };
const RATIO: Goods = { words: ['ratio', 'cbd', 'cbn', 'cbg', 'cbc', 'thcv'] };
export const EXTRACTS: readonly (Trait | undefined)[] = ['live', 'resin', 'rosin'];

export const GOODS: ReadonlyMap<string, Goods> = new Map([
  ...noun('flower bud', 'flower'),
  ...noun('shake trim', 'flower', 'shake'),
  ...noun('smalls popcorn', 'flower', 'smalls'),
  ...noun('prepack', 'flower', 'prepack'),
  ...named('deli grind', 'flower'),
  ...noun('preroll joint', 'preroll'),
  ...named('blunt', 'preroll'),
  ...noun('vape vaporizer', 'vape'),
  ...noun('cart cartridge', 'vape', 'cartridge'),
  ...noun('disposable dispo aio', 'vape', 'disposable'),
  ...noun('pod', 'vape', 'pod'),
  ...noun('edible', 'edible'),
  ...noun('gummy', 'edible', 'gummy'),
  ...noun('chocolate', 'edible', 'chocolate'),
  ...noun('drink beverage', 'edible', 'drink'),
  ...noun('capsule', 'edible', 'capsule'),
  ...noun('tincture', 'edible', 'tincture'),
  ...noun('concentrate dab extract', 'concentrate'),
  ...named('wax shatter badder budder crumble', 'concentrate'),
  ...noun('topical', 'topical'),
  ...named('balm lotion', 'topical'),
  ...each('patch patches', () => ({ category: 'topical', words: wordsOf('patch patches') })),
  ...noun('accessory gear', 'other'),
  ...named('battery grinder lighter', 'other'),
  ...qualifier('infused', 'live', 'resin', 'rosin', 'rso', 'cbd', 'indica', 'sativa', 'hybrid'),
  ['510', { trait: 'cartridge' }],
  ['pack', PACK],
  ['ratio', RATIO],
]);

export function namesGoods(text: string): boolean {
  return wordsOf(text).some((word) => GOODS.has(word));
}

/** Whether the listing has what the goods ask for beyond their category. */
export function hasQualities(goods: Goods, { facts, words }: OfferCandidate): boolean {
  if (goods.trait && !facts.traits.includes(goods.trait)) return false;
  if (goods === RATIO && /\d:\d/.test(facts.name)) return true;
  return goods.words?.some((word) => words.includes(word)) ?? true;
}
