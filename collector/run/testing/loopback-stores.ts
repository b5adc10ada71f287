import type { ServerResponse } from 'node:http';
import { openCatalog, type Catalog } from '../../../catalog/database';
import { PROVIDERS, type Provider } from '../../../catalog/store-record';
import { saveStores } from '../../../catalog/stores';
import { scratchFile } from '../../../catalog/testing/scratch';
import { store } from '../../../catalog/testing/shop';
import type { Manners } from '../../http/manners';
import { startHost } from '../../http/testing/loopback-host';
import { answerAs, type Answer, type FakeItem, type FakeStore } from '../../providers/testing/replies';

export const QUICK: Partial<Manners> = { spacingMs: 0, retryPausesMs: [1, 1] };

/** Answers in the provider's place, or calls `asUsual`. */
export type Fault = (response: ServerResponse, answer: Answer, asUsual: () => void) => unknown;

export interface LoopbackStore extends FakeStore {
  provider: Provider;
  fault?: Fault;
}

export function itemsAt(count: number, priceCents: number, first = 0): FakeItem[] {
  return Array.from({ length: count }, (_, at) => ({
    id: `${first + at}`,
    name: `Harbor Haze No. ${first + at}`,
    brand: 'Belle Isle Farms',
    priceCents: priceCents + first + at,
  }));
}

/** Stores s0, s1 and so on, which take the four providers in turn. */
export function storesOf(
  count: number,
  describe: (at: number) => Omit<FakeStore, 'menuId'>,
): LoopbackStore[] {
  return Array.from({ length: count }, (_, at) => ({
    menuId: `s${at}`,
    provider: PROVIDERS[at % PROVIDERS.length]!,
    ...describe(at),
  }));
}

/** A new catalog of the stores. Each provider is one host and each feed another; changes to a store show at once. */
export async function openLoopbackMarket(stores: LoopbackStore[]) {
  const hostKey = ({ provider, menuId }: LoopbackStore) => (provider === 'csv' ? menuId : provider);
  const hosts = new Map<string, Awaited<ReturnType<typeof startHost>>>();
  for (const key of new Set(stores.map(hostKey))) {
    const host = await startHost((heard, response) => {
      const asked = stores.find(({ menuId }) => heard.url.split('/')[1] === menuId)!;
      const answer = answerAs(asked.provider, asked, heard);
      const asUsual = () =>
        void response.writeHead(200, { 'content-type': answer.contentType }).end(answer.body);
      if (asked.fault) asked.fault(response, answer, asUsual);
      else asUsual();
    });
    hosts.set(key, host);
  }

  const db = openCatalog(scratchFile('market.db'));
  const recordOf = (served: LoopbackStore) => {
    const { menuId, provider } = served;
    return store(menuId, 1, { provider, menuId, apiUrl: `${hosts.get(hostKey(served))!.url}/${menuId}` });
  };
  saveStores(db, stores.map(recordOf));
  return {
    db,
    hosts: [...hosts.values()],
    requestsTo: (id: string) =>
      [...hosts.values()].flatMap((host) => host.paths()).filter((path) => path.split('/')[1] === id).length,
    close: () => hosts.forEach((host) => host.close()),
  };
}

/** The prices of a store's active listings, by item id. */
export function activePrices(db: Catalog, storeId: string): Record<string, number> {
  const sql = 'SELECT item_id, price_cents FROM listings WHERE store_id = ? AND active';
  return Object.fromEntries(db.prepare<[string], [string, number]>(sql).raw().all(storeId));
}

export function pricesOf(items: readonly FakeItem[]): Record<string, number> {
  return Object.fromEntries(items.map(({ id, priceCents }) => [id, priceCents]));
}
