import type { ZipPlace } from '@eighth-mile/core';
import type { Command } from 'commander';
import { listStores } from '../../catalog/stores';
import { readInput } from '../../collector/files/input';
import { writeStoresFile } from '../../collector/files/stores-file';
import { importLicenses } from '../../collector/licenses/import-licenses';
import { missingLicenses, storeOfLicense } from '../../collector/licenses/missing';
import { openForReading, openForWriting, print, printWhole, radiusOption, remark, zipOption } from './common';

const ACROSS_MICHIGAN_MI = 600;

function importFile(file: string, options: { complete?: true }, command: Command): void {
  const input = readInput(file);
  const db = openForWriting(command, { mayCreate: true });
  try {
    const { licenses, active, complete } = importLicenses(db, input, options.complete);
    print(`Licences: ${licenses} loaded, ${active} active`);
    if (!complete) print('The export looks incomplete, so no store is hidden for being absent from it');
    for (const { id, hiddenReason, removed } of listStores(db)) {
      if (hiddenReason && !removed) print(`Store ${id} is hidden: ${hiddenReason}`);
    }
  } finally {
    db.close();
  }
}

function printMissing({ zip, radius }: { zip: ZipPlace; radius: number }, command: Command): void {
  const { nearby, unplaced } = missingLicenses(openForReading(command), { ...zip, radiusMi: radius });
  printWhole(writeStoresFile(nearby.map(storeOfLicense)));
  for (const { number, name, street } of unplaced)
    remark(`Left out ${number} (${name}, ${street}): its address has no ZIP that we know`);
  remark(`Active licences within ${radius} mi that are no store yet: ${nearby.length}`);
}

export function register(program: Command): void {
  const licenses = program.command('licenses').description("work with the state's licence list");
  licenses
    .command('import <file>')
    .description("load the state's adult-use export, and hide the stores with no active licence")
    .option('--complete', 'take the export as whole, however short it is')
    .action(importFile);
  licenses
    .command('missing')
    .description('print the active licences nearby that are no store yet, as a stores file to fill in')
    .addOption(zipOption())
    .addOption(radiusOption(ACROSS_MICHIGAN_MI))
    .action(printMissing);
}
