import { nameParts, type Category, type ItemFacts, type ItemText } from '@eighth-mile/core';
import { attributesOf, RATIO, type Attributes } from './attributes';
import { mentionAt, nameWordsOf, readBrand, type Brand } from './brands';
import { fillerOf } from './filler';
import { SAME_WORDS } from './lexicon';
import { squash } from './likeness';

/** All that matching knows of a listing. Listings with equal descriptions are one product from the start. */
export interface Description extends Attributes {
  /** The brand's key. An item with no brand is its store's own until its name shows otherwise. */
  source: string;
  /** Then no other brand in the name is the maker. */
  opensWithBrand: boolean;
  category: Category;
  /** The name without its brand, figures and filler, cut wherever one of those or a separator stood. */
  phrases: string[];
}

const STORE_MARK = '@';
export const isBrand = (source: string): boolean => !source.startsWith(STORE_MARK);

function withoutBrand(words: string[], brand: Brand | null): string {
  const kept: string[] = [];
  for (let at = 0; at < words.length; at++) {
    const word = words[at] ?? '';
    const mention = brand && mentionAt(words, at, brand.mentions);
    kept.push(mention ? '|' : (SAME_WORDS.get(word) ?? word));
    if (mention) at += mention.length - 1;
  }
  return kept.join(' ');
}

function phrasesOf(name: string, brand: Brand | null, filler: RegExp): string[] {
  const phrases = nameParts(name.replace(/(?<=[a-z])(?=[A-Z][a-z])/g, ' '))
    .flatMap((part) => part.split(RATIO))
    .flatMap((part) => withoutBrand(nameWordsOf(part), brand).split('|'))
    .flatMap((part) => part.trim().split(filler))
    .map((phrase) => phrase.trim())
    .filter(Boolean);
  // A letter left on its own is a strain type, unless it is all the name there is.
  const longer = phrases.filter((phrase) => !/^[ishc]$/.test(phrase));
  return [...new Set(longer.length > 0 ? longer : phrases)];
}

export function describe(storeId: string, text: ItemText, facts: ItemFacts): Description {
  const brand = facts.brand === null ? null : readBrand(facts.brand);
  const attributes = attributesOf(text.name, facts);
  const filler = fillerOf(facts.category, attributes.stated.form);
  const phrases = phrasesOf(text.name, brand, filler);
  const strain = facts.strain === null ? [] : phrasesOf(facts.strain, null, filler);
  if (phrases.length === 0) phrases.push(...strain);
  // Some menus give every strain of a line the same name, and tell them apart only by this field.
  else if (!squash(phrases).includes(squash(strain))) attributes.stated.strain = squash(strain);
  const opensWithBrand = brand !== null && mentionAt(nameWordsOf(text.name), 0, brand.mentions) !== undefined;
  return {
    source: brand?.key ?? STORE_MARK + storeId,
    opensWithBrand,
    category: facts.category,
    phrases,
    ...attributes,
  };
}
