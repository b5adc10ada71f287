import { setMaxListeners } from 'node:events';
import { setImmediate as letRepliesIn } from 'node:timers/promises';
import type { Instant } from '@eighth-mile/core';
import Sqlite from 'better-sqlite3';
import PQueue from 'p-queue';
import type { Catalog } from '../../catalog/database';
import { hostWaits } from '../../catalog/host-waits';
import { reconcileProducts } from '../../catalog/identity';
import { Guest, type GuestOptions } from '../http/guest';
import { providers } from '../providers';
import { RefusedError } from '../providers/provider';
import { messageOf } from '../providers/replies';
import { applyReading, recordMiss, type ReadResult } from './apply-reading';
import { storesToRead, storeToRead, type ReadableStore } from './due';
import { lockCollection } from './lock';

export interface StoreResult extends ReadResult {
  id: string;
}

export interface RunOptions extends GuestOptions {
  storeId?: string;
  /** Only the stores that the schedule would read now. */
  due?: boolean;
  clock?: () => Instant;
  onStart?(stores: number): void;
  onResult?(result: StoreResult, done: number, stores: number): void;
}

async function readStores(db: Catalog, stores: ReadableStore[], options: RunOptions): Promise<StoreResult[]> {
  const { clock = Date.now, onResult } = options;
  const halt = new AbortController();
  const signal = AbortSignal.any([halt.signal, ...(options.signal ? [options.signal] : [])]);
  setMaxListeners(0, signal);
  const guest = new Guest(hostWaits(db), { ...options, signal });
  const writes = new PQueue({ concurrency: 1 });
  const results: StoreResult[] = [];

  const read = async (store: ReadableStore): Promise<ReadResult> => {
    try {
      const reading = await providers[store.provider].readMenu(store, guest.visit());
      return await writes.add(async () => {
        // Many menus applied back to back would let the open requests run out of time.
        await letRepliesIn(null, { signal });
        return applyReading(db, store.id, reading, clock());
      });
    } catch (error) {
      // Neither a stop nor a fault of our own database is the store's doing, and the store stays due.
      if (signal.aborted || error instanceof Sqlite.SqliteError) throw error;
      const outcome = error instanceof RefusedError ? 'refused' : 'failed';
      return recordMiss(db, store.id, outcome, messageOf(error), clock());
    }
  };

  await Promise.all(
    stores.map(async (store) => {
      try {
        const result = { id: store.id, ...(await read(store)) };
        results.push(result);
        onResult?.(result, results.length, stores.length);
      } catch (error) {
        halt.abort(error);
      }
    }),
  );
  signal.throwIfAborted();
  return results;
}

/** Reads and applies the stores' menus, hosts side by side. When `signal` stops it, it throws that reason. */
export async function collect(db: Catalog, options: RunOptions = {}): Promise<StoreResult[]> {
  const { storeId, due, clock = Date.now, onStart } = options;
  const lock = lockCollection(db.name);
  try {
    const stores =
      storeId === undefined ? storesToRead(db, due ? clock() : undefined) : [storeToRead(db, storeId)];
    onStart?.(stores.length);
    const results = await readStores(db, stores, options);
    reconcileProducts(db);
    return results;
  } finally {
    lock.release();
  }
}
