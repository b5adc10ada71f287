import { setTimeout as sleep } from 'node:timers/promises';
import { dateOfDay, dayOf, formatClock } from '@eighth-mile/core';
import PQueue from 'p-queue';
import type { HostWaits } from '../../catalog/host-waits';
import { isSuccess, retryTimeOf, type HttpReply } from './exchange';
import type { Manners } from './manners';

/** More than one, so that a store which hangs doesn't stop the others on its host. */
const OPEN_REQUESTS = 4;
/** Sitting out a 429 for each of a hundred stores would keep a run, and its lock, for hours. */
const MOST_429S_IN_A_ROW = 10;

/** Gives one host's requests their turns. */
export class HostQueue {
  private readonly queue = new PQueue({ concurrency: OPEN_REQUESTS });
  private spacingMs: number;
  private lastSentAt = -Infinity;
  private turnedAway = 0;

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

  /** Retry-After holds the whole host. So does a 429 without one, for `pauseMs`. */
  noteReply(reply: HttpReply, pauseMs: number): void {
    const tooMany = reply.status === 429;
    this.turnedAway = tooMany ? this.turnedAway + 1 : 0;
    const until = retryTimeOf(reply, Date.now()) ?? (tooMany ? Date.now() + pauseMs : 0);
    if (!isSuccess(reply) && until > (this.waits.get(this.host) ?? 0)) this.waits.set(this.host, until);
  }

  private async waitForTurn(): Promise<void> {
    for (;;) {
      this.signal?.throwIfAborted();
      if (this.turnedAway >= MOST_429S_IN_A_ROW) throw new Error(`${this.host} keeps answering HTTP 429`);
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
