import type { Point } from './distance';
import table from './michigan-zips.json';

export interface ZipPlace extends Point {
  zip: string;
  place: string;
}

export type ZipLookup = { found: ZipPlace; problem?: undefined } | { found?: undefined; problem: string };

const places: Record<string, Omit<ZipPlace, 'zip'> | undefined> = table;

/** Takes a ZIP as people type it: with stray spaces, or as ZIP+4. */
export function lookUpZip(typed: string): ZipLookup {
  const zip = /^(\d{5})(?:[-–]?\d{4})?$/.exec(typed.replace(/\s/g, ''))?.[1];
  if (!zip) return { problem: 'Enter a five-digit ZIP' };
  if (zip < '48001' || zip > '49971') return { problem: 'Michigan ZIP only' };
  const place = places[zip];
  return place ? { found: { zip, ...place } } : { problem: `${zip} is not a ZIP in use. Check the number` };
}
