import type { MenuOffer } from '@eighth-mile/core';
import { z } from 'zod';
import { cleanText } from '../../files/input';
import { isQuantityOffer } from '../offer-words';
import type { Paging } from '../paging';
import { filledText, flag, identifier, listOf, MAX_TEXT_LENGTH, parseReply } from '../replies';
import type { WeedmapsItem } from './item';

const dealShape = z.object({
  id: identifier,
  title: filledText,
  body: z.string().nullish(),
  listing: z.object({ slug: filledText }),
  menu_item_ids: listOf(identifier),
  first_time_customer: flag,
  storewide: flag,
  categories: listOf(z.union([filledText, z.object({ name: filledText }).transform(({ name }) => name)])),
});
export type WeedmapsDeal = z.output<typeof dealShape>;

const dealsReply = z.object({
  data: z.object({ deals: z.array(z.unknown()) }),
  meta: z.object({ total_deals: z.int() }),
});

export const dealPaging: Paging<WeedmapsDeal> = {
  keyOf: ({ id }) => id,
  parsePage(reply) {
    const { data, meta } = parseReply(reply, dealsReply);
    return { entries: data.deals, shape: dealShape, total: meta.total_deals };
  },
};

/** The days, hours and conditions are often in the body alone, so it is part of the offer's words. */
function toOffer(deal: WeedmapsDeal, limitedTo: readonly string[] = []): MenuOffer {
  const body = cleanText((deal.body ?? '').replace(/<[^<>]*>|&nbsp;/g, ' ').replaceAll('&amp;', '&'));
  const title = limitedTo.length > 0 ? `${deal.title} (${limitedTo.join(', ')})` : deal.title;
  const text = body && body !== deal.title ? `${title} - ${body}` : title;
  // What is cut off may be a condition.
  if (text.length > MAX_TEXT_LENGTH)
    return { text: `${text.slice(0, MAX_TEXT_LENGTH - 1)}…`, conditional: true };
  return deal.first_time_customer ? { text, conditional: true } : { text };
}

const isOn = (item: WeedmapsItem, deal: WeedmapsDeal): boolean =>
  item.dealIds.includes(deal.id) || deal.menu_item_ids.includes(item.id);

export function offersOnItem(item: WeedmapsItem, deals: readonly WeedmapsDeal[]): MenuOffer[] {
  const offers = deals.filter((deal) => isOn(item, deal)).map((deal) => toOffer(deal));
  const isKnown = offers.length > 0 || deals.some(({ title }) => title === item.dealTitle);
  if (isKnown || item.dealTitle === null) return offers;
  // The deal's conditions are unseen, so its title may take nothing off the item's price.
  return [{ text: item.dealTitle, ...(!isQuantityOffer(item.dealTitle) && { conditional: true }) }];
}

/** The deals that name no items of their own. */
export function storeOffers(items: readonly WeedmapsItem[], deals: readonly WeedmapsDeal[]): MenuOffer[] {
  return deals
    .filter(
      (deal) =>
        deal.storewide || (deal.menu_item_ids.length === 0 && !items.some((item) => isOn(item, deal))),
    )
    .map((deal) => toOffer(deal, deal.storewide ? [] : deal.categories));
}
