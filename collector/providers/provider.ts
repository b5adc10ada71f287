import type { Menu, OpeningHours, Point } from '@eighth-mile/core';
import type { StoreRecord } from '../../catalog/store-record';
import type { Input } from '../files/input';

/** A GET, or a POST where there is a `json` body. */
export interface ProviderRequest {
  url: string;
  headers?: Record<string, string>;
  json?: unknown;
}

/** Gives the body of a 2xx reply. Throws `RefusedError` for a refusal, and any other error for a fault. */
export type Requester = (request: ProviderRequest) => Promise<Buffer>;

/** The host said no: by its status, a challenge page or robots.txt. No reader catches this. */
export class RefusedError extends Error {
  override name = 'RefusedError';
}

/** A reply names a store other than the one asked for, so nothing read with it can be trusted. */
export class WrongStoreError extends Error {
  override name = 'WrongStoreError';
}

/** What a provider knows of a store. A part that it doesn't state is absent. */
export interface StoreDetails {
  phone?: string;
  hours?: OpeningHours[];
}

export interface MenuReading {
  menu: Menu;
  /** How many of the menu's entries are no listing, by the reason. */
  leftOut: Record<string, number>;
  /** Why the menu is partial, a line each. Empty for a complete menu. */
  problems: string[];
  /** What else could not be read, such as hours or a special's schedule. It leaves the menu complete. */
  notes?: string[];
  details?: StoreDetails;
}

export type MenuSource = Pick<StoreRecord, 'menuId' | 'apiUrl' | 'menuUrl'> &
  Partial<Pick<StoreRecord, 'taxIncluded'>>;

export interface PlaceSearch extends Point {
  radiusMi: number;
  /** A base address in place of the provider's usual one. */
  apiUrl?: string;
}

/** A store as a provider lists it. */
export interface FoundStore extends Point, StoreDetails {
  menuId: string;
  name: string;
  address: string;
  city: string;
  zip: string;
  menuUrl: string;
  /** As the provider spells them. Empty where it states none. */
  licenseNumbers: string[];
  /** Why it can be no store of ours ("not in Michigan", "medical only", "a test store"), else null. */
  ruledOut: string | null;
}

export interface MenuProvider {
  /**
   * Reads every page, one request at a time. A fault after the first page gives a partial menu with its
   * reason. An earlier fault, or a refusal at any point, is thrown.
   */
  readMenu(source: MenuSource, request: Requester): Promise<MenuReading>;
  /** Reads replies that were saved to files. Those that name a store other than `source` are refused. */
  readSaved(pages: readonly Input[], source?: MenuSource): MenuReading;
  /** The stores within the radius, where the provider can search by place. */
  findStores?(search: PlaceSearch, request: Requester): Promise<FoundStore[]>;
}
