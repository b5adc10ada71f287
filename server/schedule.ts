import { fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { extname } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@eighth-mile/core';
import type { Logger } from 'pino';
import { openCatalog } from '../catalog/database';
import { storesToRead } from '../collector/run/due';

/** cli.ts beside this file, or the bundle itself. The command that started us may be only a wrapper. */
const COMMAND = new URL(`cli${extname(import.meta.url)}`, import.meta.url);
/** A run that dies before it notes any outcome leaves its stores due, and must not be started each minute. */
const PAUSE_AFTER_FAILURE_MS = 15 * MINUTE_MS;
const TIME_TO_STOP_MS = 5000;

interface ScheduleOptions {
  dbFile: string;
  log: Logger;
  lookEveryMs?: number;
}

/** Reads the due stores in a process of its own, and says whether that ended well. */
async function collectDue({ dbFile, log }: ScheduleOptions, signal: AbortSignal): Promise<boolean> {
  const child = fork(COMMAND, ['collect', '--due', '--db', dbFile], { silent: true });
  for (const input of [child.stdout, child.stderr]) {
    if (input) createInterface({ input }).on('line', (line) => log.info(`collect: ${line}`));
  }
  const stop = (): void => {
    child.kill('SIGTERM');
    setTimeout(() => child.kill('SIGKILL'), TIME_TO_STOP_MS).unref();
  };
  signal.addEventListener('abort', stop);
  try {
    if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    const [code] = await once(child, 'close');
    return code === 0;
  } finally {
    signal.removeEventListener('abort', stop);
  }
}

/** Looks at what is due rather than setting an alarm, so downtime, sleep and clock changes need no care. */
export function startSchedule(options: ScheduleOptions): { stop(): Promise<void> } {
  const { dbFile, log, lookEveryMs = MINUTE_MS } = options;
  const db = openCatalog(dbFile);
  const stopping = new AbortController();
  const { signal } = stopping;

  const look = async (): Promise<boolean> =>
    storesToRead(db, Date.now()).length === 0 || collectDue(options, signal);
  const keepLooking = async (): Promise<void> => {
    while (!signal.aborted) {
      const wentWell = await look().catch((error: unknown) => log.error(error, 'collection could not start'));
      await sleep(wentWell ? lookEveryMs : PAUSE_AFTER_FAILURE_MS, null, { signal }).catch(() => null);
    }
    db.close();
  };

  const looking = keepLooking();
  return {
    stop() {
      stopping.abort();
      return looking;
    },
  };
}
