import type { ItemText } from '../menu';
import { cardName } from './card-name';
import { categoryOf } from './category';
import { doseOf } from './dose';
import type { ItemFacts } from './facts';
import { gramsOf } from './grams';
import { gramsText, mgText } from './size-text';
import { gradeOf, isCbdOnly, traitsOf } from './traits';
import { wordingOf } from './wording';

/** Stored facts are read again when this changes. */
export const ITEM_READER_VERSION = 7;

const NO_BRAND = /^(?:n\/?a|none|no brand|unbranded|unknown|generic|other|accessories|-*)$/;

export function readItem(text: ItemText): ItemFacts {
  const wording = wordingOf(text);
  const category = categoryOf(wording);
  const sizeGrams = gramsOf(wording, category);
  const traits = traitsOf(wording, category, sizeGrams);
  const cbdOnly = isCbdOnly(wording, category);
  if (cbdOnly && !traits.includes('cbd')) traits.push('cbd');

  const sizeMg = category === 'edible' && !cbdOnly ? doseOf(wording, traits.includes('drink')) : null;
  const size = sizeGrams ? gramsText(sizeGrams) : sizeMg ? mgText(sizeMg) : null;
  const brand = NO_BRAND.test(wording.brand.trim()) ? null : text.brand;
  return {
    name: cardName(text.name, wording, size !== null),
    brand,
    strain: text.strain,
    category,
    grade: gradeOf(traits, category),
    size: size ?? 'each',
    sizeGrams,
    sizeMg,
    traits,
    cbdOnly,
  };
}
