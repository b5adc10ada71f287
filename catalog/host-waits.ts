import type { Instant } from '@eighth-mile/core';
import type { Catalog } from './database';

/** Until when each host has asked to be left alone. */
export interface HostWaits {
  get(host: string): Instant | undefined;
  set(host: string, until: Instant): void;
}

export function hostWaits(db: Catalog): HostWaits {
  return {
    get: (host) =>
      db.prepare<[string], Instant>('SELECT until FROM host_waits WHERE host = ?').pluck().get(host),
    set: (host, until) => void db.prepare('REPLACE INTO host_waits VALUES (?, ?)').run(host, until),
  };
}
