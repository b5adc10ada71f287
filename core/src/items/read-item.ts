import type { ItemText } from '../menu';
import type { Category } from '../model';
import { foldText } from '../words';
import { TRAITS, type ItemFacts } from './facts';

/** Stored facts are read again when this changes. */
export const ITEM_READER_VERSION = 1;

const LABELS: [Category, RegExp][] = [
  ['preroll', /pre.?roll|joint/],
  ['vape', /vap|cart/],
  ['edible', /edible|drink|tincture|oral/],
  ['concentrate', /concentrate|extract|wax/],
  ['topical', /topical/],
  ['flower', /flower|indica|sativa|hybrid/],
];

export function canonicalSize(typed: string): string | null {
  const text = foldText(typed).slice(0, 200);
  const metric = /(\d*\.?\d+) ?(m?g)\b/.exec(text);
  if (metric) return `${Number(metric[1])}${metric[2]}`;
  if (/1\/8|eighth/.test(text)) return '3.5g';
  if (/1\/4|quarter/.test(text)) return '7g';
  if (/1\/2|half/.test(text)) return '14g';
  return /oz\b|ounce/.test(text) ? '28g' : null;
}

export function readItem(text: ItemText): ItemFacts {
  const category = LABELS.find(([, label]) => label.test(foldText(text.category)))?.[0] ?? 'other';
  const name = foldText(text.name);
  const stated = canonicalSize(text.sizeLabel ?? '') ?? canonicalSize(name);
  const size = stated?.endsWith('mg') === (category === 'edible') ? stated : null;
  const traits = TRAITS.filter((trait) => name.includes(trait));
  const grade = (['infused', 'shake', 'smalls'] as const).find((trait) => traits.includes(trait));
  return {
    name: text.name,
    brand: text.brand,
    strain: text.strain,
    category,
    grade: grade ?? (category === 'flower' ? 'whole' : null),
    size: size ?? 'each',
    sizeGrams: size && category !== 'edible' ? parseFloat(size) : null,
    sizeMg: size && category === 'edible' ? parseFloat(size) : null,
    traits,
    cbdOnly: traits.includes('cbd') && !name.includes('thc'),
  };
}
