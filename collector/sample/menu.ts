import type { Day, Menu, MenuItem } from '@eighth-mile/core';
import { assortmentOf, type Stocked } from './assortment';
import { offersOn } from './offers';
import { priceOn } from './prices';
import type { SampleStore } from './stores';

function menuItemOn({ record }: SampleStore, stocked: Stocked, day: Day): MenuItem {
  const { itemId, text } = stocked;
  const url = `${record.menuUrl}/${itemId}`;
  return { itemId, variantId: text.sizeLabel ?? 'each', url, offers: [], ...text, ...priceOn(stocked, day) };
}

export function menuOn(store: SampleStore, assortment: readonly Stocked[], day: Day): Menu {
  const items = assortment.map((stocked) => menuItemOn(store, stocked, day));
  return { items, offers: offersOn(store, assortment, day), complete: true, taxIncluded: false };
}

/** One store's whole menu on one day, as a provider would hand it over. */
export function sampleMenu(store: SampleStore, day: Day, listings: number): Menu {
  return menuOn(store, assortmentOf(store, listings), day);
}
