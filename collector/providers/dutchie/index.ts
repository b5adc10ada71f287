import { distanceMi } from '@eighth-mile/core';
import { z } from 'zod';
import { quoted } from '../../files/input';
import { fetchPages, joinPages, type Gathered, type Paging } from '../paging';
import type { MenuProvider, MenuReading, MenuSource, Requester } from '../provider';
import { toReading } from '../reading';
import {
  addressOf,
  expectStore,
  fetchReply,
  menuIdOf,
  optionally,
  parseReply,
  splitSaved,
  type Reply,
} from '../replies';
import {
  checkTax,
  detailsOf,
  dispensariesReply,
  pageOfStore,
  toFoundStore,
  type Dispensary,
} from './dispensary';
import { productShape, sizesOf, type Product } from './product';
import { dispensariesQuery, productsQuery, specialsQuery, type Query } from './queries';
import { specialsReply, type Timing } from './timing';

const USUAL_BASE = 'https://dutchie.com';
const SLUG = /^[a-z]+$|^[a-z\d]+(-[a-z\d]+)+$/;

const products = z.array(z.unknown());
const errorsReply = z.object({ errors: z.tuple([z.object({ message: z.string() })], z.unknown()) });
const menuPage = z.object({
  data: z.object({
    filteredProducts: z.object({
      products,
      queryInfo: z.object({ totalCount: z.int(), totalPages: z.int() }),
    }),
  }),
});
/** The site's "for you" row: real prices, but only a few of the items. */
const picksPage = z.object({ data: z.object({ getPersonalizedProducts: z.object({ products }) }) });

/** GraphQL reports a fault inside a 200, sometimes beside data that it has filled with nulls. */
function parseData<T>(reply: Reply, shape: z.ZodType<T>): T {
  const failure = errorsReply.safeParse(reply.json).data?.errors[0];
  if (failure)
    throw new Error(`${reply.name}: the provider answered with the error ${quoted(failure.message)}`);
  return parseReply(reply, shape);
}

const paging: Paging<Product> = {
  keyOf: ({ id }) => id,
  parsePage(reply) {
    const picks = picksPage.safeParse(reply.json).data?.data.getPersonalizedProducts;
    if (picks) return { entries: picks.products, shape: productShape, total: null };
    const { products: entries, queryInfo } = parseData(reply, menuPage).data.filteredProducts;
    return { entries, shape: productShape, total: queryInfo.totalCount, pageCount: queryInfo.totalPages };
  },
};

function connect(
  request: Requester,
  apiUrl: string | null | undefined,
): (name: string, json: Query) => Promise<Reply> {
  const base = apiUrl ?? USUAL_BASE;
  const url = addressOf(base, /\/graphql\/?$/.test(base) ? '' : '/graphql');
  return (name, json) => fetchReply(request, name, { url, json });
}

function readStore(reply: Reply, source?: MenuSource): Dispensary {
  const stores = parseData(reply, dispensariesReply).data.filteredDispensaries;
  const store = stores.find(({ id, cName }) => [id, cName].includes(source?.menuId ?? id)) ?? stores[0];
  if (!store) throw new Error(`the provider knows no store ${quoted(source?.menuId ?? '')}`);
  expectStore(source?.menuId, [store.cName, store.id]);
  if (store.recDispensary === false) throw new Error('recDispensary: the store is medical only');
  checkTax(store, source?.taxIncluded);
  return store;
}

interface Parts extends Gathered<Product> {
  source?: MenuSource;
  store?: Dispensary;
  timings?: Map<string, Timing>;
  notes?: string[];
}

function assemble({ entries, problems, source, store, timings = new Map(), notes = [] }: Parts): MenuReading {
  const menuId = source?.menuId ?? '';
  const givenSlug = SLUG.test(menuId) ? menuId : undefined;
  // Items name their store by id alone, so against a slug they can only be held to agree with each other.
  const storeIds = entries.flatMap(({ DispensaryID }) => DispensaryID ?? []);
  const expected = store?.id ?? (givenSlug || !menuId ? storeIds[0] : menuId);
  for (const id of new Set(storeIds)) expectStore(expected, [id]);

  const slug =
    store?.cName ??
    /^https?:\/\/(?:www\.)?dutchie\.com\/(?:dispensary|embedded-menu|stores)\/([\w-]+)/.exec(
      source?.menuUrl ?? '',
    )?.[1] ??
    givenSlug;
  const storePage = slug ? pageOfStore(slug) : null;
  const candidates = entries.flatMap((product) => sizesOf(product, storePage, { timings, notes }));
  return toReading({ candidates, problems, notes, details: store && detailsOf(store) });
}

const hasSpecials = ({ specialData }: Product): boolean =>
  Boolean(specialData?.saleSpecials.length || specialData?.bogoSpecials.length);

export const dutchie: MenuProvider = {
  async readMenu(source, request) {
    const ask = connect(request, source.apiUrl);
    const store = readStore(await ask('store', dispensariesQuery({ cNameOrID: menuIdOf(source) })), source);
    const menu = await fetchPages(paging, (number, name) => ask(name, productsQuery(store.id, number - 1)));
    const notes: string[] = [];
    const readTimings = async (): Promise<Map<string, Timing>> => {
      const { data } = parseData(await ask('specials', specialsQuery(store.id)), specialsReply);
      return new Map(data.filteredSpecials.specials.map((special) => [special._id, special]));
    };
    const timings = menu.entries.some(hasSpecials)
      ? await optionally('schedules', notes, readTimings)
      : undefined;
    return assemble({ ...menu, source, store, timings, notes });
  },

  readSaved(inputs, source) {
    const { store, pages } = splitSaved(
      inputs,
      z.object({ data: z.object({ filteredDispensaries: products }) }),
    );
    return assemble({ ...joinPages(paging, pages), source, store: store && readStore(store, source) });
  },

  async findStores(search, request) {
    // The unit of `distance` is unsure. Asking for the radius in kilometres covers both, and we measure again.
    const filter = { nearLat: search.lat, nearLng: search.lng, distance: Math.ceil(search.radiusMi * 1.61) };
    const reply = await connect(request, search.apiUrl)('search', dispensariesQuery(filter));
    return parseData(reply, dispensariesReply)
      .data.filteredDispensaries.flatMap((store) => toFoundStore(store) ?? [])
      .filter((store) => distanceMi(search, store) <= search.radiusMi);
  },
};
