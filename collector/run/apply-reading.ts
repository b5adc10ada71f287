import { dayOf, type Instant } from '@eighth-mile/core';
import { applyMenu, type MenuChanges } from '../../catalog/apply-menu';
import type { Catalog } from '../../catalog/database';
import {
  countListings,
  doubtedMenu,
  doubtMenu,
  recordRead,
  settleDoubt,
  type Outcome,
} from '../../catalog/store-reads';
import { updateStoreDetails } from '../../catalog/stores';
import { summarize } from '../files/input';
import type { MenuReading } from '../providers/provider';

/** A very short menu can lose most of its items in an ordinary day. */
const FEWEST_LOST_TO_DOUBT = 5;

export interface ReadResult extends MenuChanges {
  outcome: Outcome;
  reason: string | null;
}

const lostMost = (before: number, after: number): boolean =>
  after < before / 2 && before - after >= FEWEST_LOST_TO_DOUBT;

/** Why a menu that says it is complete is not believed yet, if it isn't. */
function weighLoss(db: Catalog, storeId: string, listings: number, at: Instant): string | null {
  const day = dayOf(at);
  const before = countListings(db, storeId, 0, at);
  const earlier = doubtedMenu(db, storeId);
  const confirmed = earlier && earlier.day < day && !lostMost(earlier.listings, listings);
  if (confirmed || !lostMost(before, listings)) {
    settleDoubt(db, storeId, day);
    return null;
  }
  if (!earlier || earlier.day <= day) doubtMenu(db, storeId, { day, listings });
  return `the menu fell from ${before} listings to ${listings}; none is retired until a second day confirms it`;
}

function describeEmpty(leftOut: MenuReading['leftOut']): string {
  const counts = Object.entries(leftOut).map(([why, count]) => `${count} ${why}`);
  return counts.length > 0 ? `the menu has nothing for sale (${counts.join(', ')})` : 'the menu is empty';
}

function apply(db: Catalog, storeId: string, reading: MenuReading, at: Instant): ReadResult {
  const { menu, problems, notes = [], details } = reading;
  const loss = menu.complete ? weighLoss(db, storeId, menu.items.length, at) : null;
  const complete = menu.complete && loss === null;
  const changes = applyMenu(db, storeId, { ...menu, complete }, at);
  if (details) updateStoreDetails(db, storeId, details);
  const outcome = complete ? 'ok' : 'partial';
  const reason = summarize([...(loss ? [loss] : problems), ...notes]) || null;
  recordRead(db, storeId, { at, outcome, reason });
  return { outcome, reason, ...changes };
}

/** Notes a try that changed no listing. */
export function recordMiss(
  db: Catalog,
  storeId: string,
  outcome: 'refused' | 'failed',
  reason: string,
  at: Instant,
): ReadResult {
  recordRead(db, storeId, { at, outcome, reason });
  return { outcome, reason, added: 0, updated: 0, retired: 0 };
}

/** Applies a collected or saved menu, its store's details and its outcome, in one transaction. */
export function applyReading(db: Catalog, storeId: string, reading: MenuReading, at: Instant): ReadResult {
  if (reading.menu.items.length === 0)
    return recordMiss(db, storeId, 'failed', describeEmpty(reading.leftOut), at);
  return db.transaction(apply).immediate(db, storeId, reading, at);
}
