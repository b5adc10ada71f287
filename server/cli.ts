import Sqlite from 'better-sqlite3';
import { Command } from 'commander';
import { storageError } from '../catalog/storage-error';
import { version } from '../package.json';
import * as ask from './commands/ask';
import * as backup from './commands/backup';
import * as collect from './commands/collect';
import { dbFileOf, dbOption, plainLine, remark } from './commands/common';
import * as discover from './commands/discover';
import * as exportListings from './commands/export';
import * as licenses from './commands/licenses';
import * as menus from './commands/menus';
import * as serve from './commands/serve';
import * as stores from './commands/stores';
import * as status from './commands/status';

const program = new Command('eighth-mile')
  .description('Where a cannabis product is cheapest today in metro Detroit')
  .version(version)
  .addOption(dbOption())
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({ outputError: (text, write) => write(`${plainLine(text).trim()}\n`) });

for (const command of [
  serve,
  stores,
  menus,
  licenses,
  discover,
  collect,
  status,
  ask,
  exportListings,
  backup,
])
  command.register(program);

function fail(cause: unknown): void {
  const error =
    cause instanceof Sqlite.SqliteError ? storageError(`Cannot use ${dbFileOf(program)}`, cause) : cause;
  remark(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

// A reader such as `head` closes the pipe once it has enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') fail(storageError('Cannot write the output', error));
  process.exit();
});

await program.parseAsync().catch(fail);
