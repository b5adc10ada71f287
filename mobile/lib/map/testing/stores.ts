import {
  DETROIT,
  distanceMi,
  toIso,
  type Listing,
  type NearbyStore,
  type OpeningHours,
  type Point,
} from '@eighth-mile/core';

export const DOWNTOWN: Point = { lat: 42.3314, lng: -83.0458 };
/** A Wednesday, 10 AM in Detroit. */
export const NOW = Date.parse('2027-01-06T15:00:00Z');

export function everyDay(open: string, close: string): OpeningHours[] {
  return [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open, close }));
}

/** A store whose cheapest match is an eighth at `priceCents`, or that has none. */
export function nearbyStore(
  id: string,
  priceCents: number | null,
  { listing, ...store }: Partial<NearbyStore> & { listing?: Partial<Listing> } = {},
): NearbyStore {
  const place = { lat: store.lat ?? DOWNTOWN.lat, lng: store.lng ?? DOWNTOWN.lng };
  const product = {
    id,
    name: 'Test Flower',
    brand: null,
    strain: null,
    category: 'flower',
    grade: null,
  } as const;
  return {
    id,
    name: `Store ${id}`,
    licenseNo: id,
    address: '1 Example Ave',
    city: 'Detroit',
    zip: '48226',
    ...place,
    phone: null,
    menuUrl: 'https://menu.example/',
    hours: everyDay('09:00', '21:00'),
    timezone: DETROIT,
    distanceMi: distanceMi(DOWNTOWN, place),
    cheapest:
      priceCents === null
        ? null
        : {
            product,
            lowestEver: false,
            deal: null,
            listing: {
              id,
              storeId: id,
              productId: id,
              sourceId: id,
              size: '3.5g',
              sizeGrams: 3.5,
              sizeMg: null,
              priceCents,
              originalPriceCents: null,
              priceEndsAt: null,
              itemUrl: 'https://menu.example/item',
              checkedAt: toIso(NOW),
              active: true,
              ...listing,
            },
          },
    ...store,
  };
}
