import type { PricedItem, StoreDeal } from '../api';
import { isLowestEver, isUsualPrice, summarizeHistory, type HistorySummary } from '../history';
import type { Deal } from '../model';
import { formatShortMoney, withoutTax, type Cents } from '../money';
import { convertTerms, summarizeTerms } from '../offers';
import { toIso, type Instant } from '../time';
import { dealIdOf, type Card } from './cards';
import { typeOfSaving } from './filter';
import type { Saving } from './pricing';
import type { Entry, Shelf } from './shelf';
import type { StoreOffer } from './store-offers';

const isoIfFinite = (at: Instant | null | undefined): string | null =>
  typeof at === 'number' && Number.isFinite(at) ? toIso(at) : null;

function summarizeOffer(shelf: Shelf, { reading: { terms } }: StoreOffer, each: Cents | null): string | null {
  return terms && summarizeTerms(shelf.taxIncluded ? convertTerms(terms, withoutTax) : terms, each);
}

function summarizeSaving(entry: Entry, { offer, priceCents, byTerms }: Saving): string | null {
  if (priceCents === null) return null;
  if (offer && byTerms) return summarizeOffer(entry.shelf, offer, priceCents);
  return `${formatShortMoney(entry.regularCents - priceCents)} off`;
}

function presentSaving(entry: Entry, saving: Saving, history: HistorySummary): Deal {
  const { offer, priceCents, discountPct } = saving;
  const { record } = entry;
  const type = typeOfSaving(saving);
  return {
    id: dealIdOf(entry, saving),
    listingId: record.id,
    storeId: entry.shelf.store.id,
    type,
    description: offer?.text ?? `Marked down from ${formatShortMoney(entry.regularCents)}`,
    summary: summarizeSaving(entry, saving),
    priceCents,
    regularPriceCents: discountPct === null ? null : entry.regularCents,
    discountPct,
    usualPrice: type === 'sale' && priceCents !== null && isUsualPrice(priceCents, history),
    startsAt: isoIfFinite(offer?.spell?.start),
    endsAt: isoIfFinite(offer?.spell?.end),
    checkedAt: toIso(Math.min(record.checkedAt, offer?.checkedAt ?? Infinity)),
  };
}

function presentGeneralOffer({ id, shelf, discountPct }: Card, offer: StoreOffer): Deal {
  return {
    id,
    listingId: null,
    storeId: shelf.store.id,
    type: offer.reading.type,
    description: offer.text,
    summary: summarizeOffer(shelf, offer, null),
    priceCents: null,
    regularPriceCents: null,
    discountPct,
    usualPrice: false,
    startsAt: isoIfFinite(offer.spell?.start),
    endsAt: isoIfFinite(offer.spell?.end),
    checkedAt: toIso(offer.checkedAt),
  };
}

/** An entry in the API's terms. */
export function presentEntry(entry: Entry): PricedItem {
  const { record, shelf, priceCents, regularCents, shown } = entry;
  const { name, brand, strain, category, grade, size, sizeGrams, sizeMg } = record.facts;
  const history = summarizeHistory(record.history, shelf.today);
  return {
    listing: {
      id: record.id,
      storeId: shelf.store.id,
      productId: record.productId,
      sourceId: record.sourceId,
      size,
      sizeGrams,
      sizeMg,
      priceCents,
      originalPriceCents: regularCents > priceCents ? regularCents : null,
      priceEndsAt: isoIfFinite(entry.priceEndsAt),
      itemUrl: record.url ?? shelf.store.menuUrl,
      checkedAt: toIso(record.checkedAt),
      active: record.active,
    },
    // The name is this store's own, so that a wrong merge can never rename what a shopper drives to buy.
    product: { id: record.productId, name, brand, strain, category, grade },
    lowestEver: record.active && isLowestEver(priceCents, history),
    deal: shown && presentSaving(entry, shown, history),
  };
}

export function presentCard(card: Card): StoreDeal {
  const { store } = card.shelf;
  const { moreCount } = card;
  if (card.entry === null) {
    return {
      ...presentGeneralOffer(card, card.offer),
      listing: null,
      product: null,
      store,
      lowestEver: false,
      moreCount,
    };
  }
  const { deal, listing, product, lowestEver } = presentEntry(card.entry);
  if (!deal) throw new Error(`The card ${card.id} shows no deal`);
  return { ...deal, listing, product, store, lowestEver, moreCount };
}
