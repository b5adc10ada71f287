import { OUNCE_GRAMS } from '../items/amounts';
import { isDoseOfOnePiece } from '../items/dose';
import { isOilWeight, isWeightOfOneJoint } from '../items/grams';
import { FLOWER_GRAMS, gramsText, mgText } from '../items/size-text';
import type { Category } from '../model';
import type { Size } from './term';

/** The category that a size stands for when none is named: an eighth is flower, and 200 mg an edible. */
export function categoryOfSize({ value, unit }: Size): Category | null {
  if (unit === 'mg') return 'edible';
  return unit === 'oz' || FLOWER_GRAMS.includes(parseFloat(gramsText(value))) ? 'flower' : null;
}

/** The size as listings spell it, read as their names are. Null where it measures no cannabis: a 12 oz drink. */
export function sizeText(
  { value, unit }: Size,
  category: Category | null,
  count: number | null,
): string | null {
  if (category === 'topical' || category === 'other') return null;
  if (category === 'edible') {
    if (unit === 'oz') return null;
    const mg = unit === 'g' ? value * 1000 : value;
    return mgText(count && isDoseOfOnePiece(mg, count) ? mg * count : mg);
  }
  if (unit === 'mg') return isOilWeight(value) ? gramsText(value / 1000) : mgText(value);
  // Nobody means half an ounce by "a half cart".
  const isHalfGram = unit === 'oz' && value === 0.5 && category === 'vape';
  const grams = unit === 'oz' && !isHalfGram ? value * OUNCE_GRAMS : value;
  return gramsText(count && isWeightOfOneJoint(grams, count) ? grams * count : grams);
}
