import { RANKED_FOR_MS } from '../freshness';
import type { MenuOffer } from '../menu';
import { coveredBy, isForSize, readOffer, spellToday, type Offer, type Spell } from '../offers';
import type { Instant } from '../time';
import { hashText } from './hash';
import type { PriceableListing, SeenOffer } from './stock';

/** One of a store's offers, read once however many listings carry it. */
export interface StoreOffer {
  id: string;
  text: string;
  reading: Offer;
  checkedAt: Instant;
  /** The store makes it in general, not only on the items that carry it. */
  general: boolean;
  /** Running now or later today. */
  spell: Spell | null;
  running: boolean;
}

export interface OfferLink {
  offer: StoreOffer;
  /** The menu puts the offer on this item. Otherwise its words cover the item. */
  attached: boolean;
}

export interface LinkedOffers {
  offers: StoreOffer[];
  links: Map<PriceableListing, OfferLink[]>;
}

/** Tells offers apart: the same words with the same data are one offer. */
export function offerKey({ text, terms, schedule, conditional }: MenuOffer): string {
  const words = text.trim().toLowerCase();
  return terms || schedule || conditional ? JSON.stringify([words, terms, schedule, conditional]) : words;
}

/** An offer that sets no price may still account for a markdown, and so say when that ends. */
const concernsPrices = ({ terms, conditional, percentInWords }: Offer): boolean =>
  terms !== null || (percentInWords !== null && !conditional);

export interface OfferedMenu<Listing extends PriceableListing = PriceableListing> {
  storeId: string;
  listings: readonly Listing[];
  offers: readonly SeenOffer[];
}

export function linkOffers(stock: OfferedMenu, now: Instant): LinkedOffers {
  const byKey = new Map<string, StoreOffer>();
  const links = new Map<PriceableListing, OfferLink[]>();

  const note = (stated: MenuOffer, checkedAt: Instant): StoreOffer => {
    const key = offerKey(stated);
    let offer = byKey.get(key);
    if (!offer) {
      const reading = readOffer(stated, checkedAt);
      const spell = spellToday(reading.schedule, now);
      const id = `${stock.storeId}-o${hashText(key).toString(36)}`;
      const running = spell !== null && spell.start <= now;
      offer = { id, text: stated.text, reading, checkedAt, general: false, spell, running };
      byKey.set(key, offer);
    }
    offer.checkedAt = Math.max(offer.checkedAt, checkedAt);
    return offer;
  };
  const link = (listing: PriceableListing, added: OfferLink): void => {
    const known = links.get(listing);
    if (!known) links.set(listing, [added]);
    else if (!known.some(({ offer }) => offer === added.offer)) known.push(added);
  };

  for (const listing of stock.listings) {
    for (const stated of listing.offers) {
      const offer = note(stated, listing.checkedAt);
      if (isForSize(offer.reading, listing.facts)) link(listing, { offer, attached: true });
    }
  }

  const current = stock.offers.filter(({ checkedAt }) => now < checkedAt + RANKED_FOR_MS);
  const candidates = (current.length ? stock.listings : []).map((listing) => ({
    listing,
    facts: listing.facts,
    words: listing.words,
    priceCents: listing.priceCents,
    regularCents: listing.originalPriceCents ?? listing.priceCents,
  }));
  for (const seen of current) {
    const offer = note(seen.offer, seen.checkedAt);
    offer.general = true;
    if (!concernsPrices(offer.reading)) continue;
    const covering = { offer, attached: false };
    for (const { listing } of coveredBy(offer.reading, candidates)) link(listing, covering);
  }
  return { offers: [...byKey.values()], links };
}
