import { MINUTE_MS } from '@eighth-mile/core';
import { version } from '../../package.json';
import { MAX_FILE_MB } from '../files/input';

export interface Manners {
  /** Between the starts of two requests to one host. */
  spacingMs: number;
  /** For a whole reply. */
  timeLimitMs: number;
  /** For a reply once it is unpacked. */
  sizeLimitMb: number;
  /** The pause before each further try at a request. */
  retryPausesMs: readonly number[];
  /** The longest Retry-After or Crawl-delay that a run sits through. */
  longestWaitMs: number;
}

export const USUAL_MANNERS: Manners = {
  spacingMs: 1000,
  timeLimitMs: 30_000,
  sizeLimitMb: MAX_FILE_MB,
  retryPausesMs: [2000, 5000],
  longestWaitMs: MINUTE_MS,
};

export function userAgentFor(contact: string | undefined): string {
  if (contact && !/^[ -~]{1,200}$/.test(contact))
    throw new Error('EIGHTH_MILE_CONTACT must be one line of plain ASCII, such as an email address');
  return `eighth-mile/${version} (price comparison${contact ? `; contact: ${contact}` : ''})`;
}

export function isThisMachine(hostname: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
}
