import type { MenuOffer } from '../menu';
import type { Instant } from '../time';
import type { Offer, OfferCandidate } from './offer';
import { ALWAYS } from './schedule';

/** Only what the provider states as data is worked out. */
export function readOffer(stated: MenuOffer, _seenAt: Instant): Offer {
  const conditional = stated.conditional ?? false;
  const schedule = { ...ALWAYS, ...stated.schedule };
  const kind = stated.terms?.kind;
  const type =
    kind === 'buyAndGet' ? 'bogo' : kind === 'multibuy' ? 'multibuy' : schedule.hours ? 'happy_hour' : 'sale';
  return {
    type,
    terms: conditional ? null : (stated.terms ?? null),
    conditional,
    percentInWords: null,
    schedule,
    categories: [],
  };
}

export function coveredBy<Candidate extends OfferCandidate>(
  offer: Offer,
  menu: readonly Candidate[],
): Candidate[] {
  return menu.filter(({ facts }) => offer.categories.includes(facts.category));
}
