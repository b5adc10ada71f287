import { setTimeout as sleep } from 'node:timers/promises';
import { dateOfDay, dayOf, formatClock, type Instant } from '@eighth-mile/core';
import PQueue from 'p-queue';
import type { HostWaits } from '../../catalog/host-waits';
import type { Manners } from './manners';

/** More than one, so that a store which hangs doesn't stop the others on its host. */
const OPEN_REQUESTS = 4;

/** Gives one host's requests their turns. */
export class HostQueue {
  private readonly queue = new PQueue({ concurrency: OPEN_REQUESTS });
  private spacingMs: number;
  private lastSentAt = -Infinity;

  constructor(
    private readonly host: string,
    private readonly manners: Manners,
    private readonly waits: HostWaits,
    private readonly signal: AbortSignal | undefined,
  ) {
    this.spacingMs = manners.spacingMs;
  }

  /** Lower places go first, so that menus are finished one after another and not all at the end. */
  take<T>(place: number, send: () => Promise<T>): Promise<T> {
    return this.queue.add(() => this.waitForTurn().then(send), { priority: -place });
  }

  noteSent(): void {
    this.lastSentAt = performance.now();
  }

  slowTo(spacingMs: number): void {
    this.spacingMs = Math.max(this.spacingMs, spacingMs);
  }

  holdUntil(until: Instant): void {
    this.waits.set(this.host, Math.max(until, this.waits.get(this.host) ?? 0));
  }

  private async waitForTurn(): Promise<void> {
    for (;;) {
      this.signal?.throwIfAborted();
      const until = this.waits.get(this.host) ?? 0;
      if (until - Date.now() > this.manners.longestWaitMs) {
        const time = `${formatClock(until)} on ${dateOfDay(dayOf(until))}`;
        throw new Error(`${this.host} asked us to wait until ${time} (Retry-After)`);
      }
      const waitMs = Math.max(until - Date.now(), this.lastSentAt + this.spacingMs - performance.now());
      if (waitMs <= 0) return this.noteSent();
      await sleep(Math.ceil(waitMs), null, { signal: this.signal });
    }
  }
}
