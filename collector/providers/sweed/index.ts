import { z } from 'zod';
import { fetchPages, joinPages, PAGE_SIZE, type Gathered, type Page, type Paging } from '../paging';
import type { MenuProvider, MenuReading, StoreDetails } from '../provider';
import { toReading } from '../reading';
import {
  addressOf,
  expectStore,
  fetchReply,
  flag,
  identifier,
  listOf,
  menuIdOf,
  optionally,
  optionalText,
  parseReply,
  splitSaved,
  text,
  type Reply,
} from '../replies';
import { toDetails } from '../store-details';
import { productShape, sizesOf, type Product } from './product';
import { promoShape, type Promo } from './promos';

const USUAL_BASE = 'https://web-ui-production.sweedpos.com';
const USUAL_PATH = '/_api/proxy';
/** By name, so that the pages keep their order while they are read. */
const SORT_A_TO_Z = 3;

const storeReply = z.object({
  id: identifier,
  url: optionalText,
  isMock: flag,
  saleTypes: listOf(text),
  contacts: z.object({ phone: optionalText }).nullish(),
  schedules: listOf(z.object({ id: optionalText, days: z.array(listOf(z.array(text))).catch([]) })),
});
type StoreInfo = z.output<typeof storeReply>;

const menuPage = z.object({ list: z.array(z.unknown()), total: z.int(), promos: listOf(promoShape) });

/** Reads the pages of one menu, and keeps the promos that they describe. */
class MenuPaging implements Paging<Product> {
  readonly promos = new Map<string, Promo>();

  /** One product can come several times, with other variants. */
  keyOf({ id, variants }: Product): string {
    return [id, ...variants.map((variant) => variant.id)].join(' ');
  }

  parsePage(reply: Reply): Page<Product> {
    const { list, total, promos } = parseReply(reply, menuPage);
    for (const promo of promos) if (promo.id) this.promos.set(promo.id, promo);
    return { entries: list, shape: productShape, total };
  }
}

function checkStore(store: StoreInfo, menuId: string | null | undefined): void {
  expectStore(menuId, [store.id]);
  if (store.isMock) throw new Error('isMock: it is a test store');
  if (store.saleTypes.length > 0 && !store.saleTypes.includes('Recreational')) {
    throw new Error('saleTypes: the store is medical only');
  }
}

function detailsOf({ contacts, schedules }: StoreInfo): StoreDetails {
  return toDetails(contacts?.phone ?? null, schedules.find(({ id }) => id === 'StoreHours')?.days ?? []);
}

function assemble(
  menu: Gathered<Product>,
  { promos }: MenuPaging,
  store?: StoreInfo,
  notes: string[] = [],
): MenuReading {
  const storePage = store?.url?.replace(/\/+$/, '') ?? null;
  const candidates = menu.entries.flatMap((product) => sizesOf(product, storePage, { promos, notes }));
  return toReading({ candidates, problems: menu.problems, notes, details: store && detailsOf(store) });
}

export const sweed: MenuProvider = {
  async readMenu(source, request) {
    const base = source.apiUrl ?? USUAL_BASE;
    const headers = { storeid: menuIdOf(source) };
    // A chain that serves the API on its own domain has it under `/_api`, which the address then says.
    const root = /\/_api(\/|$)/.test(base) ? '' : USUAL_PATH;
    const post = (name: string, path: string, json: object): Promise<Reply> =>
      fetchReply(request, name, { url: addressOf(base, root + path), headers, json });

    const notes: string[] = [];
    const store = await optionally('hours, phone and item links', notes, async () =>
      parseReply(await post('store', '/Store/GetStoreInfo', {}), storeReply),
    );
    if (store) checkStore(store, source.menuId);
    const paging = new MenuPaging();
    const menu = await fetchPages(paging, (page, name) =>
      post(name, '/Products/GetProductList', {
        filters: {},
        page,
        pageSize: PAGE_SIZE,
        sortingMethodId: SORT_A_TO_Z,
        searchTerm: '',
        saleType: 'Recreational',
        platformOs: 'web',
      }),
    );
    return assemble(menu, paging, store, notes);
  },

  readSaved(inputs, source) {
    const saved = splitSaved(inputs, z.object({ contacts: z.object({}) }));
    const store = saved.store && parseReply(saved.store, storeReply);
    if (store) checkStore(store, source?.menuId);
    const paging = new MenuPaging();
    return assemble(joinPages(paging, saved.pages), paging, store);
  },
};
