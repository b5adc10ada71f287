import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { dateOfDay, dayOf, type Instant } from '@eighth-mile/core';
import { storageError } from '../../catalog/storage-error';
import { buildSampleMarket } from './build';

/** A day's database, its journals, or the folder of a build that was cut short. */
const SAMPLE_FILE = /^sample-(\d{4}-\d\d-\d\d)\.db(?:-wal|-shm|-building-\w+)?$/;

function removeEarlier(folder: string, today: string): void {
  for (const name of readdirSync(folder)) {
    if ((SAMPLE_FILE.exec(name)?.[1] ?? today) >= today) continue;
    try {
      rmSync(join(folder, name), { recursive: true, force: true });
    } catch {
      // Windows keeps a file that is still being served. It goes on a later day.
    }
  }
}

function buildWhole(file: string, now: Instant): void {
  const building = mkdtempSync(`${file}-building-`);
  try {
    const built = join(building, 'sample.db');
    buildSampleMarket(built, { now });
    // Another server may have got there first, and have the file open.
    if (!existsSync(file)) renameSync(built, file);
  } finally {
    rmSync(building, { recursive: true, force: true });
  }
}

/** The path of today's sample database. It appears whole or not at all. */
export function ensureSampleMarket(folder: string, now: Instant): string {
  const today = dateOfDay(dayOf(now));
  const file = join(folder, `sample-${today}.db`);
  if (!existsSync(file)) {
    try {
      mkdirSync(folder, { recursive: true });
      buildWhole(file, now);
    } catch (cause) {
      throw storageError(`Cannot build the sample market in ${folder}`, cause);
    }
  }
  removeEarlier(folder, today);
  return file;
}
