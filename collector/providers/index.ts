import type { Provider } from '../../catalog/store-record';
import type { Input } from '../files/input';
import { csv } from './csv';
import { dutchie } from './dutchie';
import type { MenuProvider, MenuReading, MenuSource } from './provider';
import { sweed } from './sweed';
import { weedmaps } from './weedmaps';

export const providers: Record<Provider, MenuProvider> = { csv, dutchie, weedmaps, sweed };

/** Reads one saved menu from its files. With `source`, a reply for another store is refused. */
export function readSavedMenu(format: Provider, pages: readonly Input[], source?: MenuSource): MenuReading {
  return providers[format].readSaved(pages, source);
}
