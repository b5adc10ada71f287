import { Option, type Command } from 'commander';
import { broughtPrices, OUTCOMES } from '../../catalog/store-reads';
import { collect, type StoreResult } from '../../collector/run/collect';
import { openForWriting, print, remark } from './common';

function describeChanges(results: readonly StoreResult[]): string {
  const counts = (['added', 'updated', 'retired'] as const).map(
    (change) => `${results.reduce((sum, result) => sum + result[change], 0)} ${change}`,
  );
  return counts.join(', ');
}

function showProgress(result: StoreResult, done: number, stores: number): void {
  const details = [broughtPrices(result.outcome) && describeChanges([result]), result.reason];
  remark(`[${done}/${stores}] ${result.id} ${result.outcome}: ${details.filter(Boolean).join('; ')}`);
}

function describeRun(results: readonly StoreResult[]): string {
  const counts = OUTCOMES.map(
    (outcome) => `${results.filter((result) => result.outcome === outcome).length} ${outcome}`,
  );
  return `Stores: ${counts.join(', ')}. Listings: ${describeChanges(results)}`;
}

function stopSignal(): AbortSignal {
  const stopping = new AbortController();
  const stop = (): void => stopping.abort(new Error('Stopped. "collect --due" reads the remaining stores'));
  // "disconnect" is a `serve` that started this run, and has died.
  for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.once(event, stop);
  process.channel?.unref();
  return stopping.signal;
}

async function collectMenus(options: { store?: string; due?: true }, command: Command): Promise<void> {
  const db = openForWriting(command);
  const results = await collect(db, {
    storeId: options.store,
    due: options.due,
    contact: process.env.EIGHTH_MILE_CONTACT?.trim(),
    signal: stopSignal(),
    onStart: (stores) => stores > 0 && remark(`Menus to read: ${stores}`),
    onResult: showProgress,
  }).finally(() => db.close());

  if (results.length === 0 && options.due) return print('No store is due');
  if (results.length === 0)
    throw new Error('No shown store has a provider to read. Add some with "stores import"');
  print(describeRun(results));
  if (!results.some(({ outcome }) => broughtPrices(outcome))) throw new Error('No menu could be read');
}

export function register(program: Command): void {
  program
    .command('collect')
    .description("read every store's menu now, naming EIGHTH_MILE_CONTACT as the contact")
    .option('--store <id>', 'only this store')
    .addOption(
      new Option('--due', 'only the stores that the daily schedule would read now').conflicts('store'),
    )
    .action(collectMenus);
}
