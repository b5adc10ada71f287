import { fromIso, type Instant } from '@eighth-mile/core';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { reconcileProducts } from '../../catalog/identity';
import { PROVIDERS, type Provider } from '../../catalog/store-record';
import { getStore } from '../../catalog/stores';
import { readInputs } from '../../collector/files/input';
import { readSavedMenu } from '../../collector/providers';
import type { MenuReading } from '../../collector/providers/provider';
import { applyReading, type ReadResult } from '../../collector/run/apply-reading';
import { openForWriting, print, remark } from './common';

const MOST_PROBLEMS_SHOWN = 50;

interface ImportOptions {
  store: string;
  format: Provider;
  at?: Instant;
}

function pastTime(typed: string): Instant {
  const at = /^20\d\d-\d\d-\d\d/.test(typed) ? fromIso(typed) : null;
  if (at === null) throw new InvalidArgumentError('Give a date and time such as 2026-03-02T09:00.');
  if (at > Date.now()) throw new InvalidArgumentError('That is in the future.');
  return at;
}

function report(storeId: string, { leftOut, problems, notes = [] }: MenuReading, result: ReadResult): void {
  const { added, updated, retired, outcome, reason } = result;
  print(
    `${storeId}: kept ${added + updated} listings (${added} new, ${updated} updated), retired ${retired}`,
  );
  const reasons = Object.entries(leftOut).map(([why, count]) => `${why} (${count})`);
  if (reasons.length > 0) print(`Left out: ${reasons.join(', ')}`);
  if (outcome === 'partial') print('The menu is partial, so nothing was retired');

  const remarks = outcome === 'partial' && problems.length === 0 ? [reason ?? ''] : [...problems, ...notes];
  remarks.slice(0, MOST_PROBLEMS_SHOWN).forEach((line) => remark(line));
  if (remarks.length > MOST_PROBLEMS_SHOWN) remark(`and ${remarks.length - MOST_PROBLEMS_SHOWN} more`);
}

function importMenu(files: string[], { store: id, format, at }: ImportOptions, command: Command): void {
  const inputs = readInputs(files);
  const db = openForWriting(command);
  try {
    const store = getStore(db, id);
    // One provider's id for the store says nothing of another's replies.
    const source = store.provider === format ? store : { ...store, menuId: null };
    const reading = readSavedMenu(format, inputs, source);
    const result = applyReading(db, id, reading, at ?? Date.now());
    if (result.outcome === 'failed') throw new Error(`${files[0]}: ${result.reason}`);
    reconcileProducts(db);
    report(id, reading, result);
    if (store.hiddenReason) print(`${id} is hidden: ${store.hiddenReason}`);
  } finally {
    db.close();
  }
}

export function register(program: Command): void {
  program
    .command('menus')
    .description('apply saved menus')
    .command('import <file...>')
    .description('apply one saved menu, from its pages if there are several')
    .requiredOption('--store <id>', 'the store whose menu it is')
    .addOption(new Option('--format <format>', "the files' format").choices(PROVIDERS).makeOptionMandatory())
    .option(
      '--at <time>',
      'when it was read, in Detroit time unless it names a zone (default: now)',
      pastTime,
    )
    .action(importMenu);
}
