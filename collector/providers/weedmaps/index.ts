import { distanceMi } from '@eighth-mile/core';
import { z } from 'zod';
import { summarize } from '../../files/input';
import { fetchPages, joinPages, PAGE_SIZE, type Gathered, type Paging } from '../paging';
import type { FoundStore, MenuProvider, MenuReading, MenuSource, Requester } from '../provider';
import { toReading } from '../reading';
import {
  addressOf,
  expectStore,
  fetchReply,
  flag,
  menuIdOf,
  optionally,
  parseReply,
  splitSaved,
  type Reply,
} from '../replies';
import { dealPaging, offersOnItem, storeOffers, type WeedmapsDeal } from './deals';
import { discoveryItem } from './discovery-item';
import type { WeedmapsItem } from './item';
import { detailsOf, listingReply, listingShape, pageOfStore, toFoundStore, type Listing } from './listing';
import { olderItem } from './older-item';

const USUAL_BASE = 'https://api-g.weedmaps.com';
const storePath = (slug: string): string => `/discovery/v1/listings/dispensaries/${encodeURIComponent(slug)}`;
const isNumber = (id: string): boolean => /^\d+$/.test(id);

const entries = z.array(z.unknown());
const discoveryPage = z.object({
  data: z.object({ menu_items: entries }),
  meta: z.object({ total_menu_items: z.int().nullish(), has_taxes_included: flag }),
});
const olderPage = z.object({ data: entries, meta: z.object({ total: z.int() }) });
const searchPage = z.object({
  data: z.object({ listings: entries }),
  meta: z.object({ total_listings: z.int() }),
});

/** Reads the pages of one menu, in either shape, and keeps what they say of tax. */
class MenuPaging implements Paging<WeedmapsItem> {
  taxIncluded: boolean | undefined;

  keyOf({ id }: WeedmapsItem): string {
    return id;
  }

  parsePage(reply: Reply): ReturnType<Paging<WeedmapsItem>['parsePage']> {
    if (Array.isArray(Object(reply.json).data)) {
      const { data, meta } = parseReply(reply, olderPage);
      return { entries: data, shape: olderItem, total: meta.total };
    }
    const { data, meta } = parseReply(reply, discoveryPage);
    this.taxIncluded ??= meta.has_taxes_included ?? false;
    if (this.taxIncluded !== (meta.has_taxes_included ?? this.taxIncluded)) {
      throw new Error(`${reply.name}: meta.has_taxes_included differs from the first page's`);
    }
    return { entries: data.menu_items, shape: discoveryItem, total: meta.total_menu_items ?? null };
  }
}

const searchPaging: Paging<Listing> = {
  keyOf: ({ id }) => id,
  parsePage(reply) {
    const { data, meta } = parseReply(reply, searchPage);
    return { entries: data.listings, shape: listingShape, total: meta.total_listings };
  },
};

function connect(request: Requester, apiUrl: string | null | undefined) {
  const get = (name: string, path: string, query?: Record<string, string | number>): Promise<Reply> =>
    fetchReply(request, name, { url: addressOf(apiUrl ?? USUAL_BASE, path, query) });
  return {
    listing: async (slug: string) => readListing(await get('store', storePath(slug)), slug),
    pages: <T>(paging: Paging<T>, path: string, query: Record<string, string> = {}) =>
      fetchPages(paging, (page, name) => get(name, path, { ...query, page, page_size: PAGE_SIZE })),
  };
}

function readListing(reply: Reply, menuId: string | null | undefined): Listing {
  const { listing } = parseReply(reply, listingReply).data;
  expectStore(menuId, [listing.slug, listing.id]);
  return listing;
}

/** The older shape names its store by slug and id. The newer has only a menu number, which the store's reply explains. */
function checkStore(items: readonly WeedmapsItem[], menuId?: string | null, listing?: Listing): void {
  const first = items.find(({ storeNames }) => storeNames.length > 0)?.storeNames[0];
  const ownNames = [listing?.slug, listing?.id, listing?.wmid, listing?.menu_id];
  for (const { storeNames } of items) {
    expectStore(first, storeNames);
    if (storeNames.some((name) => ownNames.includes(name))) continue;
    if (listing?.wmid || !storeNames.every(isNumber)) expectStore(listing?.slug ?? menuId, storeNames);
  }
}

interface Parts extends Gathered<WeedmapsItem> {
  source?: MenuSource;
  listing?: Listing;
  deals?: WeedmapsDeal[];
  taxIncluded?: boolean;
  notes?: string[];
}

function assemble({ entries: items, source, listing, deals = [], ...findings }: Parts): MenuReading {
  checkStore(items, source?.menuId, listing);
  const slug =
    listing?.slug ??
    /^https?:\/\/(?:www\.)?weedmaps\.com\/dispensaries\/([\w-]+)/.exec(source?.menuUrl ?? '')?.[1] ??
    source?.menuId;
  const storePage = slug && !isNumber(slug) ? pageOfStore(slug, listing?.web_url) : null;
  const candidates = items.flatMap((item) => {
    const page = storePage && item.slug && `${storePage}/menu/${encodeURIComponent(item.slug)}`;
    const offers = offersOnItem(item, deals);
    return item.sizes.map((size) => ({ ...size, url: size.url ?? page, offers }));
  });
  const offers = storeOffers(items, deals);
  return toReading({ ...findings, candidates, offers, details: listing && detailsOf(listing) });
}

export const weedmaps: MenuProvider = {
  async readMenu(source, request) {
    const api = connect(request, source.apiUrl);
    const menuId = menuIdOf(source);
    const notes: string[] = [];
    const paging = new MenuPaging();
    // Only the older route takes a store's number, and it has neither hours nor deals.
    const listing = isNumber(menuId)
      ? undefined
      : await optionally('hours and phone', notes, () => api.listing(menuId));
    const path = isNumber(menuId) ? `/wm/v1/listings/${menuId}` : storePath(menuId);
    const menu = await api.pages(paging, `${path}/menu_items`);

    let deals: WeedmapsDeal[] | undefined;
    if (listing && (listing.current_deals_count || menu.entries.some(({ dealIds }) => dealIds.length > 0))) {
      const near = { latlng: `${listing.latitude},${listing.longitude}`, 'filter[bounding_radius]': '1mi' };
      const found = await optionally('deals', notes, () =>
        api.pages(dealPaging, '/discovery/v1/deals', near),
      );
      if (found?.problems.length) notes.push(`some deals not read: ${summarize(found.problems)}`);
      deals = found?.entries.filter((deal) => deal.listing.slug === listing.slug);
    }
    return assemble({ ...menu, source, listing, deals, notes, taxIncluded: paging.taxIncluded });
  },

  readSaved(inputs, source) {
    const { store, pages } = splitSaved(inputs, z.object({ data: z.object({ listing: z.object({}) }) }));
    const paging = new MenuPaging();
    const listing = store && readListing(store, source?.menuId);
    return assemble({ ...joinPages(paging, pages), source, listing, taxIncluded: paging.taxIncluded });
  },

  async findStores(search, request) {
    const api = connect(request, search.apiUrl);
    const { entries: listings, problems } = await api.pages(searchPaging, '/discovery/v1/listings', {
      'filter[bounding_latlng]': `${search.lat},${search.lng}`,
      'filter[bounding_radius]': `${search.radiusMi}mi`,
      'filter[plural_types][]': 'dispensaries',
    });
    if (problems.length > 0) throw new Error(`the list of stores is incomplete: ${summarize(problems)}`);

    const stores: FoundStore[] = [];
    for (const store of listings.map(toFoundStore)) {
      if (distanceMi(search, store) > search.radiusMi) continue;
      // Without its own reply a store has no licence number, and can still be matched by address.
      const full = store.ruledOut
        ? undefined
        : await optionally('store', [], () => api.listing(store.menuId));
      stores.push(full ? toFoundStore(full) : store);
    }
    return stores;
  },
};
