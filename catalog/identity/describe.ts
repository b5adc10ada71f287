import { nameParts, type Category, type ItemFacts, type ItemText } from '@eighth-mile/core';
import { LRUCache } from 'lru-cache';
import { attributesOf, RATIO, type Attributes } from './attributes';
import { mentionAt, nameWordsOf, readBrand, type Brand } from './brands';
import { codeIn } from './codes';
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
  /** A short form that the name gives for itself. */
  code?: string;
}

const STORE_MARK = '@';
const BRAND_MARK = '^';
/** "NightFerry", "0.5gCart". */
const RUN_TOGETHER = /(?<=[a-z])(?=[A-Z][a-z])/g;

export const isBrand = (source: string): boolean => !source.startsWith(STORE_MARK);

function markBrand(words: string[], brand: Brand | null): string[] {
  const marked: string[] = [];
  for (let at = 0; at < words.length; at++) {
    const word = words[at] ?? '';
    const mention = brand && brand.key[0] === word[0] && mentionAt(words, at, brand.mentions);
    marked.push(mention ? `|${BRAND_MARK}|` : (SAME_WORDS.get(word) ?? word));
    if (mention) at += mention.length - 1;
  }
  return marked.join(' ').split('|');
}

function markedPhrasesOf(name: string, brand: Brand | null, filler: RegExp): string[] {
  return nameParts(name.replace(RUN_TOGETHER, ' '))
    .flatMap((part) => part.split(RATIO))
    .flatMap((part) => markBrand(nameWordsOf(part), brand))
    .flatMap((part) => part.trim().split(filler))
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

function withoutMarks(marked: string[]): string[] {
  const phrases = [...new Set(marked)].filter((phrase) => phrase !== BRAND_MARK);
  // A letter left on its own is a strain type, unless it is all the name there is.
  const longer = phrases.filter((phrase) => !/^[ishc]$/.test(phrase));
  return longer.length > 0 ? longer : phrases;
}

function describeGoods(text: ItemText, facts: ItemFacts): Description {
  const brand = facts.brand === null ? null : readBrand(facts.brand);
  const attributes = attributesOf(text.name, facts);
  const filler = fillerOf(facts, attributes.stated.form);
  const marked = markedPhrasesOf(text.name, brand, filler);
  const named = withoutMarks(marked);
  const code = codeIn(text.name, named);
  const phrases = named.filter((phrase) => phrase !== code);

  const strain = facts.strain === null ? [] : withoutMarks(markedPhrasesOf(facts.strain, brand, filler));
  if (phrases.length === 0) phrases.push(...strain);
  // Some menus give every strain of a line the same name, and tell them apart only by this field.
  else if (!squash(named).includes(squash(strain))) attributes.stated.strain = squash(strain);
  return {
    source: brand?.key ?? '',
    opensWithBrand: marked[0] === BRAND_MARK,
    category: facts.category,
    phrases,
    code,
    ...attributes,
  };
}

/** Stores on one provider share most of their names. */
const recent = new LRUCache<string, Description>({ max: 30_000 });

export function describe(storeId: string, text: ItemText, facts: ItemFacts): Description {
  const key = JSON.stringify([text.name, facts]);
  const description = recent.get(key) ?? describeGoods(text, facts);
  recent.set(key, description);
  return { ...description, source: description.source || STORE_MARK + storeId };
}
