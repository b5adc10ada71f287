import { remember } from '../remember';
import { hashText } from './hash';
import type { Entry, Shelf } from './shelf';

/** Scans hashes, which take four bytes a listing where a map takes ten to thirty times that. */
function lookupBy(field: 'id' | 'productId'): (shelf: Shelf, wanted: string) => Entry[] {
  const hashesOf = remember(({ entries }: Shelf) =>
    Uint32Array.from(entries, ({ record }) => hashText(record[field])),
  );
  return (shelf, wanted) => {
    const [hashes, hash] = [hashesOf(shelf), hashText(wanted)];
    const found: Entry[] = [];
    for (let at = hashes.indexOf(hash); at >= 0; at = hashes.indexOf(hash, at + 1)) {
      const entry = shelf.entries[at];
      if (entry?.record[field] === wanted) found.push(entry);
    }
    return found;
  };
}

export const entriesWithId = lookupBy('id');
export const entriesOfProduct = lookupBy('productId');
