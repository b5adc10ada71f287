import { existsSync, fstatSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { DEFAULT_RADIUS_MI, lookUpZip, type ZipPlace } from '@eighth-mile/core';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { openCatalog, type Catalog } from '../../catalog/database';
import { isSample } from '../../catalog/sample-mark';
import { storageError } from '../../catalog/storage-error';

// env-paths throws as it loads if the user has no home, as under a container's arbitrary user id.
const dataFolder = await import('env-paths').then(
  ({ default: envPaths }) => envPaths('eighth-mile', { suffix: '' }).data,
  () => null,
);

export function dbOption(): Option {
  const option = new Option('--db <file>', 'the database').env('EIGHTH_MILE_DB');
  return dataFolder === null
    ? option.makeOptionMandatory()
    : option.default(join(dataFolder, 'eighth-mile.db'));
}

export function dbFileOf(command: Command): string {
  return resolve(command.optsWithGlobals<{ db: string }>().db);
}

/** A mistyped path is an error, not a new and empty database. */
export function openForReading(command: Command): Catalog {
  const file = dbFileOf(command);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Make one with "stores import"`);
  return openCatalog(file);
}

/** For a command that writes real data, which never goes in with invented prices. */
export function openForWriting(command: Command, { mayCreate = false } = {}): Catalog {
  const db = mayCreate ? openCatalog(dbFileOf(command)) : openForReading(command);
  if (isSample(db))
    throw new Error(`${db.name} is the sample market, which takes no real data. Choose another --db`);
  return db;
}

export function zipOption(): Option {
  return new Option('--zip <zip>', 'a Michigan ZIP code')
    .makeOptionMandatory()
    .argParser((typed): ZipPlace => {
      const { found, problem } = lookUpZip(typed);
      if (!found) throw new InvalidArgumentError(`${problem}.`);
      return found;
    });
}

export function radiusOption(mostMi: number): Option {
  return new Option('--radius <miles>', `miles from the ZIP's centre, up to ${mostMi}`)
    .default(DEFAULT_RADIUS_MI)
    .argParser((typed) => {
      const miles = Number(typed);
      if (!(miles > 0 && miles <= mostMi))
        throw new InvalidArgumentError(`Give miles above 0 and up to ${mostMi}.`);
      return miles;
    });
}

export function wholeNumber(least: number, most: number): (typed: string) => number {
  return (typed) => {
    const number = /^\d+$/.test(typed) ? Number(typed) : NaN;
    if (!(number >= least && number <= most))
      throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
    return number;
  };
}

/** One line with nothing that a terminal would act on, since menus may hold any text. */
export function plainLine(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}\u2028\u2029]+/gu, ' ');
}

export function print(line: string): void {
  printWhole(`${plainLine(line)}\n`);
}

/** Progress and remarks go to standard error, so that the result can be piped. */
export function remark(line: string): void {
  process.stderr.write(`${plainLine(line)}\n`);
}

/** Into a file, process.stdout drops whatever the disk has no room for, with no error. */
export function printWhole(text: string): void {
  if (!fstatSync(process.stdout.fd).isFile()) return void process.stdout.write(text);
  try {
    writeFileSync(process.stdout.fd, text);
  } catch (cause) {
    throw storageError('Cannot write the output', cause);
  }
}

/** JSON on one line. JSON escapes only the first block of control characters by itself. */
export function printJson(value: unknown): void {
  const escape = (character: string): string => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  printWhole(`${JSON.stringify(value).replace(/[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu, escape)}\n`);
}
