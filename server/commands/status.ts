import { dateOfDay, dayOf, formatClock } from '@eighth-mile/core';
import type { Command } from 'commander';
import { coverageOf, storeStatuses, type StoreStatus } from '../../collector/run/status';
import { openForReading, print, printJson } from './common';

const HEADINGS = ['STORE', 'OUTCOME', 'LAST GOOD READ', 'LISTINGS', 'NOTES'];

function cellsOf({ id, provider, outcome, reason, lastGoodRead, listings, hidden }: StoreStatus): string[] {
  const goodAt = lastGoodRead === null ? null : Date.parse(lastGoodRead);
  const notes = [hidden && `hidden: ${hidden}`, reason, provider === null && 'no provider'];
  return [
    id,
    outcome,
    goodAt === null ? '-' : `${dateOfDay(dayOf(goodAt))} ${formatClock(goodAt)}`,
    String(listings),
    notes.filter(Boolean).join('; '),
  ];
}

function printTable(rows: string[][]): void {
  const widths = HEADINGS.map((_, column) => Math.max(...rows.map((row) => row[column]?.length ?? 0)));
  for (const row of rows) {
    const cells = row.map((cell, column) => cell.padEnd(widths[column] ?? 0));
    print(cells.join('  ').trimEnd());
  }
}

export function register(program: Command): void {
  program
    .command('status')
    .description('show how the latest read of each store went')
    .option('--json', 'print an array')
    .action((options: { json?: true }, command: Command) => {
      const db = openForReading(command);
      const statuses = storeStatuses(db);
      if (options.json) return printJson(statuses);
      printTable([HEADINGS, ...statuses.map(cellsOf)]);
      const { priced, licensed } = coverageOf(db, Date.now());
      print(`${priced} of ${licensed} licensed stores priced`);
    });
}
