import { once } from 'node:events';
import { matches, PLAIN_SEARCH, presentEntry, shelve } from '@eighth-mile/core';
import type { Command } from 'commander';
import { loadStock } from '../../catalog/stock';
import { listStores } from '../../catalog/stores';
import { openForReading, printJson } from './common';

export function register(program: Command): void {
  program
    .command('export')
    .description('print a JSON line for each listing on a menu')
    .action(async (_options: unknown, command: Command) => {
      const db = openForReading(command);
      const now = Date.now();
      for (const { id, hiddenReason } of listStores(db)) {
        for (const entry of shelve(loadStock(db, id), now).entries) {
          const { listing, product } = presentEntry(entry);
          printJson({ listing, product, ranked: hiddenReason === null && matches(entry, PLAIN_SEARCH) });
        }
        if (process.stdout.writableNeedDrain) await once(process.stdout, 'drain');
      }
    });
}
