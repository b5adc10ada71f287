import type { Store } from '@eighth-mile/core';

export const PROVIDERS = ['csv', 'dutchie', 'weedmaps', 'sweed'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** A store as the operator describes it: what shoppers see, and how its menu is read. */
export interface StoreRecord extends Omit<Store, 'timezone'> {
  taxIncluded: boolean;
  provider: Provider | null;
  menuId: string | null;
  apiUrl: string | null;
}

/** Ids appear in addresses and on command lines. */
export const STORE_ID_PATTERN = /^[A-Za-z0-9][\w.-]{0,79}$/;
