import {
  describeDealTime,
  describeParsed,
  formatChecked,
  formatMiles,
  formatMoney,
  isStale,
  MAX_RADIUS_MI,
  storeWordsOf,
  withTax,
  type AskReply,
  type Instant,
  type Match,
  type ZipPlace,
} from '@eighth-mile/core';
import type { Command } from 'commander';
import { readAskRequest } from '../api/requests';
import { marketOf } from '../served-market';
import { openForReading, print, printJson, radiusOption, zipOption } from './common';

function printMatch({ listing, product, store, distanceMi, deal }: Match, now: Instant): void {
  const price = `${formatMoney(listing.priceCents)} (estimate with tax: ${formatMoney(withTax(listing.priceCents))})`;
  const checked =
    formatChecked(listing.checkedAt, now) + (isStale(listing.checkedAt, now) ? ', may be outdated' : '');
  const grade = product.grade === 'whole' ? null : product.grade;
  print('');
  print([price, listing.size, product.name, product.brand, grade].filter(Boolean).join(' · '));
  print(`  ${store.name} · ${formatMiles(distanceMi)} · ${checked}`);
  if (deal)
    print(`  ${[deal.summary, describeDealTime(deal, now), storeWordsOf(deal)].filter(Boolean).join(' · ')}`);
  print(`  ${listing.itemUrl}`);
}

function printReply({ parsed, results, nextStore, sample }: AskReply, radiusMi: number, now: Instant): void {
  print(describeParsed(parsed, radiusMi) + (sample ? ' · Sample prices' : ''));
  if (parsed.wantsToOrder) print('Eighth Mile sells nothing and takes no orders.');
  if (results.length === 0) return print(`No matches within ${radiusMi} mi`);
  for (const match of results) printMatch(match, now);
  print('');
  if (nextStore)
    print(`Next best store: ${nextStore.store.name}, ${formatMoney(nextStore.listing.priceCents)}`);
  print("Prices are before tax. Confirm on the store's menu.");
}

export function register(program: Command): void {
  program
    .command('ask')
    .description('answer a question as the app does')
    .argument('<text>', 'such as "cheapest 1/8th today"')
    .addOption(zipOption())
    .addOption(radiusOption(MAX_RADIUS_MI))
    .option('--json', 'print the reply of POST /ask')
    .action((text: string, options: { zip: ZipPlace; radius: number; json?: true }, command: Command) => {
      const request = readAskRequest({
        text,
        lat: options.zip.lat,
        lng: options.zip.lng,
        radiusMi: options.radius,
      });
      const { answers, sample } = marketOf(openForReading(command));
      const now = Date.now();
      const reply = { ...answers.ask(request, now), ...(sample && { sample }) };
      if (options.json) printJson(reply);
      else printReply(reply, options.radius, now);
    });
}
