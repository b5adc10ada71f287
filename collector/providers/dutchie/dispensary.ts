import { z } from 'zod';
import { WEEKDAY_NAMES } from '../../files/week';
import type { FoundStore, StoreDetails } from '../provider';
import { filledText, flag, identifier, listOf, optionalText } from '../replies';
import { toDetails, whyRuledOut } from '../store-details';

const openDay = z.object({ active: flag, start: optionalText, end: optionalText });
const tax = z.object({
  rate: z.number().nullish(),
  recreational: flag,
  stages: listOf(z.object({ op: optionalText, type: optionalText })),
});

const dispensaryShape = z.object({
  id: identifier,
  cName: filledText,
  name: filledText,
  phone: optionalText,
  status: optionalText,
  recDispensary: flag,
  location: z
    .object({
      ln1: optionalText,
      city: optionalText,
      state: optionalText,
      zipcode: optionalText,
      geometry: z.object({ coordinates: listOf(z.number()) }).nullish(),
    })
    .nullish(),
  hoursSettings: z
    .object({ inStorePickup: z.object({ effectiveHours: z.record(z.string(), z.unknown()) }) })
    .nullish()
    .catch(null),
  taxConfig: z.object({ taxes: listOf(tax) }).nullish(),
});
export type Dispensary = z.output<typeof dispensaryShape>;

export const dispensariesReply = z.object({
  data: z.object({ filteredDispensaries: z.array(dispensaryShape) }),
});

export function pageOfStore(slug: string): string {
  return `https://dutchie.com/dispensary/${encodeURIComponent(slug)}`;
}

export function detailsOf({ phone, hoursSettings }: Dispensary): StoreDetails {
  const week = WEEKDAY_NAMES.map((name) => {
    const day = openDay.safeParse(hoursSettings?.inStorePickup.effectiveHours[name]).data;
    return day?.active === false ? [] : [[day?.start, day?.end]];
  });
  return toDetails(phone, week);
}

/** Only "added at checkout" is known to mean pre-tax. For anything else the operator must have looked. */
export function checkTax({ taxConfig }: Dispensary, statedAsIncluded = false): void {
  const taxes =
    taxConfig?.taxes.filter(({ rate, recreational }) => rate !== 0 && recreational !== false) ?? [];
  const added = taxes.filter(({ stages }) =>
    stages.some(({ op, type }) => op === 'add' && type === 'checkout'),
  );
  if (added.length === taxes.length) return;
  if (added.length > 0) {
    throw new Error('taxConfig adds only some taxes at checkout, so the pre-tax prices are not known');
  }
  if (!statedAsIncluded) {
    throw new Error(
      "taxConfig adds no tax at checkout. If the menu's prices include tax, set the store's tax_included to yes",
    );
  }
}

/** Null for a store with no position. */
export function toFoundStore(store: Dispensary): FoundStore | null {
  const { location, name } = store;
  const [lng, lat] = location?.geometry?.coordinates ?? [];
  if (!location || lat === undefined || lng === undefined) return null;
  const ruledOut = whyRuledOut({
    name,
    lat,
    lng,
    state: location.state,
    adultUse: store.recDispensary !== false,
  });
  return {
    ...detailsOf(store),
    menuId: store.id,
    name,
    address: location.ln1 ?? '',
    city: location.city ?? '',
    zip: location.zipcode ?? '',
    lat,
    lng,
    menuUrl: pageOfStore(store.cName),
    licenseNumbers: [],
    ruledOut: ruledOut ?? (store.status === 'open' ? null : 'not open for business'),
  };
}
