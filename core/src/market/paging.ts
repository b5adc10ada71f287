import { ApiError, type PageRequest } from '../api';
import { remember } from '../remember';
import { hashText } from './hash';
import { OUT_OF_REACH, type Reach } from './reach';
import type { Shelf } from './shelf';

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;

export interface Page {
  offset: number;
  limit: number;
  nextCursor: string;
}

const stampsOf = remember((shelves: readonly Shelf[]) => Int32Array.from(shelves, ({ stamp }) => stamp));

/** A cursor is a position and a stamp of the list that it is a position in. */
export function pageOf(
  request: PageRequest,
  listName: string,
  reach: Reach,
  shelves: readonly Shelf[],
): Page {
  const stamps = stampsOf(shelves);
  let sum = hashText(listName) | 0;
  reach.forEach((steps, place) => {
    if (steps !== OUT_OF_REACH) sum = (sum + Math.imul(stamps[place] ?? 0, 2 * steps + 1)) | 0;
  });
  const stamp = sum >>> 0;

  let offset = 0;
  if (request.cursor !== undefined) {
    const parts = /^(\d{1,7})-(\d{1,10})$/.exec(request.cursor);
    if (!parts) throw new ApiError('bad_request', 'cursor is not one that this server gave');
    if (Number(parts[2]) !== stamp)
      throw new ApiError('stale_cursor', 'The deals have changed: load the list again');
    offset = Number(parts[1]);
  }
  const limit = request.limit ?? DEFAULT_PAGE_SIZE;
  return { offset, limit, nextCursor: `${offset + limit}-${stamp}` };
}
