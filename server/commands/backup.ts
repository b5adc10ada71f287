import type { Command } from 'commander';
import { backUp } from '../../catalog/backup';
import { openForReading, print } from './common';

export function register(program: Command): void {
  program
    .command('backup')
    .description('write a consistent copy of the database, also while it is served')
    .argument('<file>', 'a file that does not exist yet')
    .action((file: string, _options: unknown, command: Command) => {
      backUp(openForReading(command), file);
      print(`Backed up to ${file}`);
    });
}
