import type { Command } from 'commander';
import { checkStoreLicenses } from '../../catalog/licenses';
import { listStoreRecords, listStores, removeStore, saveStores } from '../../catalog/stores';
import { readInput } from '../../collector/files/input';
import { readStoresFile } from '../../collector/files/stores-file';
import { openForWriting, print } from './common';

function importStores(file: string, _options: unknown, command: Command): void {
  const input = readInput(file);
  const db = openForWriting(command, { mayCreate: true });
  try {
    const known = listStoreRecords(db);
    const stores = readStoresFile(input, known);
    db.transaction(() => {
      saveStores(db, stores);
      checkStoreLicenses(db);
    }).immediate();
    const saved = listStores(db);
    const added = saved.length - known.length;
    print(`Stores: ${added} added, ${stores.length - added} updated`);
    const imported = new Set(stores.map(({ id }) => id));
    for (const { id, hiddenReason } of saved) {
      if (hiddenReason && imported.has(id)) print(`${id} is hidden: ${hiddenReason}`);
    }
  } finally {
    db.close();
  }
}

function hideStore(id: string, _options: unknown, command: Command): void {
  const db = openForWriting(command);
  try {
    removeStore(db, id);
    print(
      `Store ${id} is hidden and no longer read. Its history is kept, and importing it again brings it back`,
    );
  } finally {
    db.close();
  }
}

export function register(program: Command): void {
  const stores = program.command('stores').description('add, update and remove stores');
  stores.command('import <file>').description('add or update the stores of a CSV file').action(importStores);
  stores
    .command('remove <id>')
    .description('hide a store and stop reading it, keeping its history')
    .action(hideStore);
}
