import { ApiError, type PageRequest } from '../api';
import { hashText } from './hash';
import type { NearShelf } from './ranking';

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;

export interface Page {
  offset: number;
  limit: number;
  nextCursor: string;
}

/** A cursor is a position and a stamp of the list that it is a position in. */
export function pageOf(request: PageRequest, listName: string, near: readonly NearShelf[]): Page {
  let stamp = hashText(listName);
  for (const { shelf, distanceMi } of near)
    stamp = (stamp + Math.imul(shelf.stamp, (distanceMi * 2e4) | 1)) >>> 0;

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
