import type { Cents } from './money';

export const CATEGORIES = ['flower', 'preroll', 'vape', 'edible', 'concentrate', 'topical', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  flower: 'Flower',
  preroll: 'Pre-roll',
  vape: 'Vape',
  edible: 'Edible',
  concentrate: 'Concentrate',
  topical: 'Topical',
  other: 'Other',
};

export type Grade = 'whole' | 'smalls' | 'shake' | 'infused';
export type DealType = 'sale' | 'multibuy' | 'bogo' | 'happy_hour';
export type Intent = 'cheapest' | 'on_sale' | 'happy_hour' | 'general';

export interface OpeningHours {
  /** 0 is Sunday. */
  weekday: number;
  open: string;
  /** At or before `open`, this is a time on the next day. */
  close: string;
}

export interface Store {
  id: string;
  name: string;
  licenseNo: string;
  address: string;
  city: string;
  zip: string;
  lat: number;
  lng: number;
  phone: string | null;
  menuUrl: string;
  /** Empty when unknown. Otherwise a weekday that is missing is closed. */
  hours: OpeningHours[];
  timezone: 'America/Detroit';
}

export interface Product {
  /** The same at every store that sells the product. */
  id: string;
  name: string;
  brand: string | null;
  strain: string | null;
  category: Category;
  grade: Grade | null;
}

export interface Listing {
  id: string;
  storeId: string;
  productId: string;
  /** The menu's own item id. */
  sourceId: string;
  /** "3.5g" or "200mg"; "each" when the menu states no size. */
  size: string;
  sizeGrams: number | null;
  /** An edible's THC per package. */
  sizeMg: number | null;
  priceCents: Cents;
  originalPriceCents: Cents | null;
  /** When a timed discount ends and the price goes back to `originalPriceCents`. */
  priceEndsAt: string | null;
  itemUrl: string;
  checkedAt: string;
  active: boolean;
}

export interface PricePoint {
  listingId: string;
  date: string;
  priceCents: Cents;
}

export interface Deal {
  id: string;
  listingId: string | null;
  storeId: string;
  type: DealType;
  /** The store's own words. */
  description: string;
  /** What it comes to, such as "3 for $11 · $3.67 each"; null when nothing could be worked out. */
  summary: string | null;
  /** What one item costs under the deal. */
  priceCents: Cents | null;
  /** The regular single price that `discountPct` is measured against. */
  regularPriceCents: Cents | null;
  discountPct: number | null;
  /** A sale whose price is what the store has charged all month. */
  usualPrice: boolean;
  /** The stretch of time now running or, for a happy hour still to come, today's. */
  startsAt: string | null;
  endsAt: string | null;
  checkedAt: string;
}
