import type { Candidate } from '../reading';

/** What both of the provider's item shapes are read into. */
export interface WeedmapsItem {
  id: string;
  /** Names its page under the store's address, for an item that brings no link. */
  slug: string | null;
  /** The ids and slugs by which it names its store. */
  storeNames: string[];
  dealIds: string[];
  dealTitle: string | null;
  sizes: Candidate[];
}

/** The variant of an item that is sold by the piece, in either shape. */
export const BY_THE_PIECE = 'each';
