import type { Point } from './geo/distance';
import type { Category, Deal, Listing, PricePoint, Product, Store } from './model';
import type { Cents } from './money';
import type { ParsedQuestion } from './questions';

export const RADII_MI = [5, 10, 25, 50] as const;
export type RadiusMi = (typeof RADII_MI)[number];
export const DEFAULT_RADIUS_MI: RadiusMi = 10;
export const MAX_RADIUS_MI: RadiusMi = 50;

export const MAX_QUESTION_LENGTH = 200;
export const DEAL_SORTS = ['price', 'discount'] as const;
export type DealSort = (typeof DEAL_SORTS)[number];
export const HISTORY_RANGES = ['week', 'month', 'year'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];

export interface Area extends Point {
  radiusMi: number;
}

/** A listing as it stands now, with the deal that makes it cheapest. */
export interface PricedItem {
  listing: Listing;
  product: Product;
  lowestEver: boolean;
  deal: Deal | null;
}

export interface Match extends PricedItem {
  store: Store;
  distanceMi: number;
}

export interface StoreDeal extends Deal {
  listing: Listing | null;
  product: Product | null;
  store: Store;
  lowestEver: boolean;
  /** How many other listings the card stands for. */
  moreCount: number;
}

export interface NearbyDeal extends StoreDeal {
  distanceMi: number;
}

export interface NearbyStore extends Store {
  distanceMi: number;
  cheapest: PricedItem | null;
}

interface Reply {
  /** Set on every reply of a server that holds invented prices. */
  sample?: boolean;
}

export interface PageRequest {
  limit?: number;
  cursor?: string;
}

export interface AskRequest extends Area {
  text: string;
}
export interface AskReply extends Reply {
  parsed: ParsedQuestion;
  results: Match[];
  nextStore: Match | null;
}

export interface DealsRequest extends Area, PageRequest {
  category?: Category;
  sort?: DealSort;
}
export interface DealsReply extends Reply {
  deals: NearbyDeal[];
  nextCursor: string | null;
}

export interface StoresRequest extends Area {
  category?: Category;
  size?: string;
  noShake?: boolean;
  /** A question, read as Ask reads it. */
  q?: string;
}
export interface StoresReply extends Reply {
  /** Nearest first. */
  stores: NearbyStore[];
}

export interface StoreRequest extends PageRequest {
  id: string;
}
export interface StoreReply extends Reply {
  store: Store;
  deals: StoreDeal[];
  nextCursor: string | null;
}

export interface ListingRequest {
  id: string;
  /** Without an area, `elsewhere` is empty. */
  area?: Area;
  /** The deal card that the shopper came from, and the category chip it was under. */
  dealId?: string;
  category?: Category;
}
export interface ListingReply extends Reply, PricedItem {
  store: Store;
  elsewhere: Match[];
  /** The cheapest of the store's other listings under `deal`, and how many there are in all. */
  sameDeal: PricedItem[];
  sameDealCount: number;
}

export interface HistoryRequest {
  id: string;
  range: HistoryRange;
}
export interface HistoryReply extends Reply {
  points: PricePoint[];
  lowestEver: boolean;
  lowest: { date: string; priceCents: Cents };
  /** Days from the first PricePoint to the last, both counted, if the price has never moved. */
  unchangedDays: number | null;
}

export interface HealthReply {
  sample: boolean;
  stores: number;
  lastCollectedAt: string | null;
}

export const ERROR_STATUS = {
  bad_request: 400,
  not_found: 404,
  stale_cursor: 409,
  too_large: 413,
  not_understood: 422,
  rate_limited: 429,
  internal: 500,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** A request that is answered with `{error: {code, message}}`. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
