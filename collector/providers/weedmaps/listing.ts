import { isWebLink } from '@eighth-mile/core';
import { z } from 'zod';
import { WEEKDAY_NAMES } from '../../files/week';
import type { FoundStore, StoreDetails } from '../provider';
import { filledText, flag, identifier, listOf, optionalText } from '../replies';
import { toDetails, whyRuledOut } from '../store-details';

const openDay = z.object({ open: optionalText, close: optionalText, is_closed: flag });

/** A store. Only the one-store reply has licences and hours. */
export const listingShape = z.object({
  id: identifier,
  wmid: identifier.nullish(),
  menu_id: identifier.nullish(),
  slug: filledText,
  name: filledText,
  address: optionalText,
  city: optionalText,
  state: optionalText,
  zip_code: optionalText,
  latitude: z.number(),
  longitude: z.number(),
  phone_number: optionalText,
  web_url: optionalText,
  license_type: optionalText,
  license_number: optionalText,
  licenses: listOf(z.object({ number: optionalText })),
  business_hours: z.record(z.string(), openDay.nullish()).nullish().catch(null),
  current_deals_count: z.number().nullish(),
});
export type Listing = z.output<typeof listingShape>;

export const listingReply = z.object({ data: z.object({ listing: listingShape }) });

export function pageOfStore(slug: string, stated?: string | null): string {
  return stated && isWebLink(stated)
    ? stated
    : `https://weedmaps.com/dispensaries/${encodeURIComponent(slug)}`;
}

export function detailsOf({ phone_number, business_hours }: Listing): StoreDetails {
  const days = WEEKDAY_NAMES.map((name) => business_hours?.[name.toLowerCase()]);
  return toDetails(
    phone_number,
    days.map((day) => (!day || day.is_closed ? [] : [[day.open, day.close]])),
  );
}

export function toFoundStore(listing: Listing): FoundStore {
  const place = { name: listing.name, lat: listing.latitude, lng: listing.longitude };
  const licenses = [listing.license_number, ...listing.licenses.map(({ number }) => number)];
  return {
    ...place,
    ...detailsOf(listing),
    menuId: listing.slug,
    address: listing.address ?? '',
    city: listing.city ?? '',
    zip: listing.zip_code ?? '',
    menuUrl: pageOfStore(listing.slug, listing.web_url),
    licenseNumbers: [...new Set(licenses.filter((number) => number !== null))],
    ruledOut: whyRuledOut({ ...place, state: listing.state, adultUse: listing.license_type !== 'medical' }),
  };
}
