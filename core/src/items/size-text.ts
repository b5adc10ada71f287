import { amountsInLabel, plainText } from './wording';

/** An eighth, a quarter, a half and an ounce. */
export const FLOWER_GRAMS = [3.5, 7, 14, 28];
const NOMINAL_GRAMS = [0.3, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 7, 10, 14, 28, 56];
const NOMINAL_MG = [5, 10, 20, 25, 50, 100, 150, 200, 250, 300, 400, 500, 1000];

/** Clears the noise that multiplying leaves: 3 × 0.7 is 2.1. */
export const rounded = (value: number): number => Math.round(value * 1000) / 1000;

/** The size that a shopper asks for. A scale's 3.54 g and a generous 3.7 g are both an eighth. */
export function gramsText(grams: number): string {
  const fits = (size: number): boolean =>
    grams >= size * 0.97 && grams <= size * (FLOWER_GRAMS.includes(size) ? 1.06 : 1.03);
  return `${NOMINAL_GRAMS.find(fits) ?? rounded(grams)}g`;
}

/** A lab's 97.9 mg is sold as 100 mg, but a maker's round 90 mg or 175 mg is a size of its own. */
export function mgText(mg: number): string {
  const measured = mg < 40 ? mg % 0.5 !== 0 : mg % 10 !== 0 && mg % 25 !== 0;
  const nominal = measured ? NOMINAL_MG.find((size) => mg >= size * 0.84 && mg <= size * 1.12) : undefined;
  return `${nominal ?? rounded(mg)}mg`;
}

/** "3.5 g", "1/8 oz" or "200 MG" as `ItemFacts.size` spells it; null if it is no size. */
export function canonicalSize(typed: string): string | null {
  const [amount] = amountsInLabel(plainText(typed));
  if (!amount?.value) return null;
  const total = amount.value * (amount.times ?? 1);
  return amount.unit === 'g' ? gramsText(total) : mgText(total);
}
