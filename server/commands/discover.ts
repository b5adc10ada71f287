import { isWebLink, type ZipPlace } from '@eighth-mile/core';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { hostWaits } from '../../catalog/host-waits';
import type { Provider } from '../../catalog/store-record';
import { discover, SEARCHABLE_PROVIDERS } from '../../collector/discover';
import { writeStoresFile } from '../../collector/files/stores-file';
import { Guest } from '../../collector/http/guest';
import type { Requester } from '../../collector/providers/provider';
import { openForReading, printWhole, radiusOption, remark, zipOption } from './common';

const WIDEST_SEARCH_MI = 100;
const REQUESTS_PER_REMARK = 20;

interface DiscoverOptions {
  provider: Provider;
  zip: ZipPlace;
  radius: number;
  apiUrl?: string;
}

function webLink(typed: string): string {
  if (isWebLink(typed) && URL.canParse(typed)) return typed;
  throw new InvalidArgumentError('Give an address that starts with http:// or https://.');
}

function withProgress(request: Requester): Requester {
  let requests = 0;
  return (asked) => {
    if (++requests % REQUESTS_PER_REMARK === 0) remark(`Still searching: ${requests} requests so far`);
    return request(asked);
  };
}

async function printFound(
  { provider, zip, radius, apiUrl }: DiscoverOptions,
  command: Command,
): Promise<void> {
  const db = openForReading(command);
  const guest = new Guest(hostWaits(db), { contact: process.env.EIGHTH_MILE_CONTACT?.trim() });
  const search = { ...zip, radiusMi: radius, apiUrl };
  const { stores, leftOut } = await discover(db, provider, search, withProgress(guest.visit()));
  printWhole(writeStoresFile(stores));
  for (const { store, reason } of leftOut)
    remark(`Left out ${store.name} (${store.menuId}; ${store.address}, ${store.city}): ${reason}`);
  remark(`Stores within ${radius} mi: ${stores.length} to import, ${leftOut.length} left out`);
}

export function register(program: Command): void {
  program
    .command('discover')
    .description("print a provider's stores nearby that match an active licence, as a stores file")
    .addOption(
      new Option('--provider <name>', 'one that can search by place')
        .choices(SEARCHABLE_PROVIDERS)
        .makeOptionMandatory(),
    )
    .addOption(zipOption())
    .addOption(radiusOption(WIDEST_SEARCH_MI))
    .option('--api-url <address>', "a base address in place of the provider's usual one", webLink)
    .action(printFound);
}
