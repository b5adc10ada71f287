import { formatShortMoney, type Cents } from '../money';

/** The arithmetic of an offer. */
export type Terms =
  | { kind: 'percentOff'; percent: number }
  | { kind: 'amountOff'; cents: Cents }
  | { kind: 'price'; cents: Cents }
  | { kind: 'multibuy'; quantity: number; totalCents: Cents }
  /** Buy `buy` at the regular price and get `get` more at `percentOff`, or at `eachCents` where that is set. */
  | { kind: 'buyAndGet'; buy: number; get: number; percentOff: number; eachCents?: Cents };

/** How far a menu's own price may lie from `exactPriceUnder`, since menus round their own way. */
export const ROUNDING_CENTS = 2;

/** What one item costs under the terms, not yet rounded, so that BOGO is 50% off an odd price too. */
export function exactPriceUnder(terms: Terms, regular: Cents): number {
  switch (terms.kind) {
    case 'percentOff':
      return (regular * (100 - terms.percent)) / 100;
    case 'amountOff':
      return regular - terms.cents;
    case 'price':
      return terms.cents;
    case 'multibuy':
      return terms.totalCents / terms.quantity;
    case 'buyAndGet': {
      const reward = terms.eachCents ?? (regular * (100 - terms.percentOff)) / 100;
      return (terms.buy * regular + terms.get * reward) / (terms.buy + terms.get);
    }
  }
}

/** The percentage off, for terms where it is the same at any price. */
export function statedPct(terms: Terms): number | null {
  if (terms.kind === 'percentOff') return terms.percent;
  if (terms.kind !== 'buyAndGet' || terms.eachCents !== undefined) return null;
  return Math.round((terms.percentOff * terms.get * 10) / (terms.buy + terms.get)) / 10;
}

/** Terms that hold for a single item, with no need to buy several. */
export function isSingleItem(terms: Terms): boolean {
  return terms.kind !== 'multibuy' && terms.kind !== 'buyAndGet';
}

function describeTerms(terms: Terms): string {
  switch (terms.kind) {
    case 'percentOff':
      return `${terms.percent}% off`;
    case 'amountOff':
      return `${formatShortMoney(terms.cents)} off`;
    case 'price':
      return `${formatShortMoney(terms.cents)} each`;
    case 'multibuy':
      return `${terms.quantity} for ${formatShortMoney(terms.totalCents)}`;
    case 'buyAndGet': {
      const lead = `Buy ${terms.buy}, get ${terms.get}`;
      if (terms.eachCents !== undefined) return `${lead} for ${formatShortMoney(terms.eachCents)}`;
      return terms.percentOff === 100 ? `${lead} free` : `${lead} at ${terms.percentOff}% off`;
    }
  }
}

/** "30% off", "3 for $11 · $3.67 each" */
export function summarizeTerms(terms: Terms, each: Cents | null): string {
  const text = describeTerms(terms);
  return each === null || isSingleItem(terms) ? text : `${text} · ${formatShortMoney(each)} each`;
}

/** The same terms with each sum of money converted, as when a menu includes tax. */
export function convertTerms(terms: Terms, convert: (amount: Cents) => Cents): Terms {
  switch (terms.kind) {
    case 'percentOff':
      return terms;
    case 'amountOff':
    case 'price':
      return { ...terms, cents: convert(terms.cents) };
    case 'multibuy':
      return { ...terms, totalCents: convert(terms.totalCents) };
    case 'buyAndGet':
      return terms.eachCents === undefined ? terms : { ...terms, eachCents: convert(terms.eachCents) };
  }
}
