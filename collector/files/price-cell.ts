import { toCents, type Cents } from '@eighth-mile/core';
import { SCIENTIFIC } from './cells';

const NO_PRICE = /^(|[-–—]|n\/?a|tbd|call|sold out|out of stock)$/i;
const WITH_POINT = /^(\d*|\d{1,3}(,\d{3})+)(\.\d+)?$/;
const WITH_COMMA = /^(\d+|\d{1,3}(\.\d{3})+),\d{1,2}$/;
/** Twelve hundred in one country, and a dollar twenty in another. */
const AMBIGUOUS = /^[1-9]\d{0,2}\.\d{3}$/;

/** Null for a cell that states no price; undefined for one that can't be read with certainty. */
export function readPrice(cell: string): Cents | null | undefined {
  if (NO_PRICE.test(cell)) return null;
  const digits = cell.replace(/^(US)?\$ ?|^USD ?| ?(\$|USD)$/gi, '');
  if (!digits || AMBIGUOUS.test(digits)) return undefined;
  if (SCIENTIFIC.test(digits)) return digits.startsWith('-') ? undefined : toCents(Number(digits));
  if (WITH_POINT.test(digits)) return toCents(Number(digits.replaceAll(',', '')));
  return WITH_COMMA.test(digits) ? toCents(Number(digits.replaceAll('.', '').replace(',', '.'))) : undefined;
}
