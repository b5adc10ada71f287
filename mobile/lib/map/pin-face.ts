import { formatShortMoney } from '@eighth-mile/core';
import type { MapStore } from './map-stores';
import type { Pin } from './pin-layout';
import type { Tier } from './price-tiers';

export type Rank = Tier | 'best';

export const rankOf = ({ best, tier }: MapStore): Rank | null => (best ? 'best' : tier);

/** What a pin says. Every field is a plain value, so that React can tell when a pin has not changed. */
export interface PinFace {
  /** Null for a dot. */
  price: string | null;
  size: string | null;
  count: number;
  rank: Rank | null;
  closed: boolean;
  stale: boolean;
  /** The same in words, for a screen reader. */
  label: string;
}

export const RANK_WORDS: Record<Rank, string> = {
  best: 'Cheapest',
  cheap: 'Low',
  middling: 'Mid',
  dear: 'High',
};

/** A merged pin is closed or stale when the store whose price it shows is. */
export function faceOf({ lead, stores }: Pin): PinFace {
  const { match, store, closed, stale } = lead;
  const count = stores.length;
  const price = match && formatShortMoney(match.listing.priceCents);
  const size = match?.listing.size ?? null;
  const rank = rankOf(lead);
  const offer = match ? `${count > 1 ? 'from ' : ''}${price} ${size}` : 'no price';
  const words = [
    count > 1 ? `${count} stores` : store.name,
    offer,
    rank && (rank === 'best' ? 'cheapest' : `${RANK_WORDS[rank].toLowerCase()} price`),
    match && count > 1 && `at ${store.name}`,
    closed && (match || count === 1) && 'closed',
    stale && 'may be outdated',
  ];
  return { price, size, count, rank, closed, stale, label: words.filter(Boolean).join(', ') };
}
