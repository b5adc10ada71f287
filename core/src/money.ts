/** Whole cents. */
export type Cents = number;

/** The 10% excise is inside the base of the 6% sales tax: 1.10 × 1.06, kept whole so that halves round right. */
const TAXED_PER_THOUSAND = 1166;

export function withTax(price: Cents): Cents {
  return Math.round((price * TAXED_PER_THOUSAND) / 1000);
}

export function withoutTax(price: Cents): Cents {
  return Math.round((price * 1000) / TAXED_PER_THOUSAND);
}

export function toCents(dollars: number): Cents {
  return Math.round(dollars * 100);
}

/** To one decimal place. */
export function discountPct(price: Cents, original: Cents | null): number | null {
  return original ? Math.round(((original - price) * 1000) / original) / 10 : null;
}

/** "$1,200.00" */
export function formatMoney(amount: Cents): string {
  return `$${(amount / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}

/** "$20" and "$3.67" */
export function formatShortMoney(amount: Cents): string {
  return formatMoney(amount).replace(/\.00$/, '');
}

/** "$5.71/g" or "$2.50/100mg"; null when the size is unknown. */
export function formatUnitPrice(
  price: Cents,
  size: { sizeGrams: number | null; sizeMg: number | null },
): string | null {
  if (size.sizeGrams) return `${formatMoney(Math.round(price / size.sizeGrams))}/g`;
  if (size.sizeMg) return `${formatMoney(Math.round((price * 100) / size.sizeMg))}/100mg`;
  return null;
}
