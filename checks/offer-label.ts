import type { DealType } from '@eighth-mile/core';

/** What a deal line means. Model-labelled, before the reader was written. */
export interface OfferLabel {
  type: DealType;
  /** As `summarizeTerms` words them. `conditional` is not for everyone, and `unclear` states no one discount. */
  terms: string;
  /** 0 is Sunday. */
  weekdays?: number[];
  hours?: [from: number, to: number];
  /** First and last day. */
  dates?: [string, string];
  /** Invented listings, as `brand|name|category|price`: those that the offer reaches, and near ones that it must not. */
  covers: string[];
  spares: string[];
}

type Timing = Pick<OfferLabel, 'weekdays' | 'hours' | 'dates'>;

const label =
  (type: DealType) =>
  (terms: string, covers = '', spares = '', timing: Timing = {}): OfferLabel => ({
    type,
    terms,
    covers: covers.split('; ').filter(Boolean),
    spares: spares.split('; ').filter(Boolean),
    ...timing,
  });
export const [sale, multi, bogo, happy] = [
  label('sale'),
  label('multibuy'),
  label('bogo'),
  label('happy_hour'),
];
export const on = (...weekdays: number[]): Timing => ({ weekdays });
export const during = (first: string, last: string): Timing => ({ dates: [`2026-${first}`, `2026-${last}`] });
