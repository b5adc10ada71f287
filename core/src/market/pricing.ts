import { discountPct, withoutTax, type Cents } from '../money';
import { exactPriceUnder, isRunning, isSingleItem, ROUNDING_CENTS, type Offer } from '../offers';
import type { Instant } from '../time';
import type { PriceableListing } from './stock';
import { linkOffers, type OfferedMenu, type OfferLink, type StoreOffer } from './store-offers';

/** What one offer, or a plain markdown, comes to on one listing. All money is before tax. */
export interface Saving {
  /** Null for a markdown that no offer accounts for. */
  offer: StoreOffer | null;
  priceCents: Cents | null;
  discountPct: number | null;
  /** False where the price is the menu's own and the offer's arithmetic gives another. */
  byTerms: boolean;
}

export interface Pricing {
  priceCents: Cents;
  regularCents: Cents;
  priceEndsAt: Instant | null;
  /** Those running now and the happy hours still to come today, cheapest first. */
  savings: readonly Saving[];
}

const NO_SAVINGS: readonly Saving[] = [];

export const isRunningNow = ({ offer }: Saving): boolean => offer?.running ?? true;

function givesPrice({ terms, percentInWords }: Offer, regular: Cents, price: Cents): boolean {
  const stated =
    terms ?? (percentInWords === null ? null : ({ kind: 'percentOff', percent: percentInWords } as const));
  return stated !== null && Math.abs(exactPriceUnder(stated, regular) - price) <= ROUNDING_CENTS;
}

const isTimed = ({ schedule }: Offer): boolean => Object.values(schedule).some((limit) => limit !== null);
const isForAnyPurchase = ({ type, conditional }: Offer): boolean => type === 'sale' && !conditional;

/** The offer behind the menu's markdown. The markdown then lasts only while that offer runs, and is for whom it is for. */
function causeOfMarkdown(
  listing: PriceableListing,
  regular: Cents,
  links: readonly OfferLink[],
): StoreOffer | undefined {
  const possible = links.filter(({ offer }) => isRunning(offer.reading.schedule, listing.checkedAt));
  // A half-price item at a store that also runs a BOGO still costs half for one.
  const exact = possible.filter(
    ({ attached, offer: { reading } }) =>
      (attached || reading.terms === null || isSingleItem(reading.terms)) &&
      givesPrice(reading, regular, listing.priceCents),
  );
  const timedOnItem = ({ attached, offer: { reading } }: OfferLink): boolean =>
    attached &&
    isTimed(reading) &&
    !reading.conditional &&
    (reading.type === 'sale' || reading.type === 'happy_hour');
  return (
    exact.find(({ offer }) => isForAnyPurchase(offer.reading)) ??
    exact[0] ??
    possible.find(timedOnItem)
  )?.offer;
}

const setsPrice = (saving: Saving): boolean =>
  saving.offer === null ||
  (saving.offer.running &&
    isForAnyPurchase(saving.offer.reading) &&
    (saving.offer.reading.terms === null || isSingleItem(saving.offer.reading.terms)));

const byPrice = (a: Saving, b: Saving): number =>
  (a.priceCents ?? Infinity) - (b.priceCents ?? Infinity) || Number(setsPrice(b)) - Number(setsPrice(a));

/** Offers never stack: each is worked out from the regular price, and no discount is taken off a marked-down item. */
export function priceListing(
  listing: PriceableListing,
  taxIncluded: boolean,
  links: readonly OfferLink[] = [],
): Pricing {
  const beforeTax = (amount: number): Cents => (taxIncluded ? withoutTax(amount) : Math.round(amount));
  const regular = Math.max(listing.originalPriceCents ?? 0, listing.priceCents);
  const regularCents = beforeTax(regular);
  const markedDown = regular > listing.priceCents;
  if (!markedDown && links.length === 0) {
    return { priceCents: regularCents, regularCents, priceEndsAt: null, savings: NO_SAVINGS };
  }

  const at = (offer: StoreOffer | null, price: number, byTerms: boolean): Saving => ({
    offer,
    priceCents: beforeTax(price),
    discountPct: price < regular ? discountPct(price, regular) : null,
    byTerms,
  });
  const cause = markedDown ? causeOfMarkdown(listing, regular, links) : undefined;
  const staysMarkedDown = markedDown && (!cause || (cause.running && isForAnyPurchase(cause.reading)));
  const savings = markedDown && !cause ? [at(null, listing.priceCents, false)] : [];

  for (const { offer, attached } of links) {
    const { terms, conditional, type } = offer.reading;
    if (!offer.running && !(offer.spell && type === 'happy_hour')) continue;
    if (offer === cause && !conditional) {
      const byTerms = terms !== null && givesPrice(offer.reading, regular, listing.priceCents);
      savings.push(at(offer, listing.priceCents, byTerms));
    } else if (terms === null) {
      if (attached) savings.push({ offer, priceCents: null, discountPct: null, byTerms: false });
    } else if (!(staysMarkedDown && isSingleItem(terms))) {
      const price = exactPriceUnder(terms, regular);
      const restatesPrice = terms.kind === 'price' && price === regular;
      if (restatesPrice || (price > 0 && price < regular)) savings.push(at(offer, price, true));
    }
  }

  savings.sort(byPrice);
  const setter = savings.find((saving) => saving.discountPct !== null && setsPrice(saving));
  const priceCents = setter?.priceCents ?? regularCents;
  const endsAt = setter?.offer?.spell?.end ?? Infinity;
  return {
    priceCents,
    regularCents,
    priceEndsAt: endsAt === Infinity ? null : endsAt,
    // A filtered array has room for 16 more items, which the server would hold for every listing on sale.
    savings: savings.filter((saving) => (saving.priceCents ?? 0) <= priceCents).slice(),
  };
}

/** What each listing costs at one moment, which is its PricePoint for that day. */
export function pricesAt<Listing extends PriceableListing>(
  menu: OfferedMenu<Listing> & { taxIncluded: boolean },
  at: Instant,
): [Listing, Cents][] {
  const { links } = linkOffers(menu, at);
  return menu.listings.map((listing) => [
    listing,
    priceListing(listing, menu.taxIncluded, links.get(listing)).priceCents,
  ]);
}
