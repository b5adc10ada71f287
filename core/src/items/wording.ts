import type { ItemText } from '../menu';
import { foldText } from '../words';
import { amountsIn, countIn, type Amount } from './amounts';

/** No real field is longer. Reading no further bounds the time that any text can take. */
export const MOST_READ = 240;

/** "+ free 1g pre-roll" is not what the item is. */
const THROWN_IN = /(?<=\w )(?:\+|with|w\/) ?(?:a )?free .*/;

/** An item's fields made plain, with the figures that they state. */
export interface Wording {
  name: string;
  brand: string;
  category: string;
  subcategory: string;
  strainType: string;
  label: string;
  inName: Amount[];
  inLabel: Amount[];
  count: number | null;
  thcMg: number | null;
}

/** Folded as `foldText` does, with "⅛" as "1/8". */
export function plainText(text: string | null): string {
  if (!text) return '';
  const read = text.slice(0, MOST_READ);
  if (/^[ -&(-_a-~]*$/.test(read)) return read.toLowerCase();
  return foldText(read.replace(/(?<=\d)[¼½¾⅛]/g, ' $&'))
    .replace(/⁄/g, '/')
    .slice(0, MOST_READ);
}

export function wordingOf(text: ItemText): Wording {
  const name = plainText(text.name).replace(THROWN_IN, '');
  const label = plainText(text.sizeLabel).replace(/_/g, ' ');
  return {
    name,
    brand: plainText(text.brand),
    category: plainText(text.category),
    subcategory: plainText(text.subcategory).replace(/[-_]/g, ' '),
    strainType: plainText(text.strainType),
    label,
    inName: amountsIn(name),
    inLabel: amountsInLabel(label),
    count: countIn(name) ?? countIn(label),
    thcMg: text.thcMg,
  };
}

/** What a field that holds nothing but a size may leave unsaid. In a name, these figures could be the strain's. */
const LABEL_SPELLINGS: [RegExp, string][] = [
  [/^(?:1\/[24](?:th)?|half|quarter|qtr)$/, '$& oz'],
  [/^zip$/, '1 oz'],
  [/^([12])[ -]1\/2(?= ?[og])/, '$1.5'],
  [/^3[.,]50?$/, '3.5g'],
];

export function amountsInLabel(label: string): Amount[] {
  return amountsIn(LABEL_SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), label.trim()));
}
