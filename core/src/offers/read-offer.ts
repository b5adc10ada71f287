import type { MenuOffer } from '../menu';
import type { DealType } from '../model';
import type { Instant } from '../time';
import { readConditions } from './conditions';
import type { Offer } from './offer';
import { isPartOfDay } from './read-hours';
import { readSchedule } from './read-schedule';
import { readTerms } from './read-terms';
import type { Schedule } from './schedule';
import { readNamedGoods, readScope } from './scope';
import { isSingleItem, type Terms } from './terms';
import { LONGEST_OFFER, Wording } from './wording';

const HAPPY_HOUR = /\b(?:happy|hippy|hippie|power) hours?\b|\bearly bird|\bnight owl/;

function typeOf(terms: Terms | null, worded: DealType, { hours }: Schedule): DealType {
  if (terms?.kind === 'buyAndGet') return 'bogo';
  if (terms?.kind === 'multibuy') return 'multibuy';
  if (!terms && worded !== 'sale') return worded;
  return hours && isPartOfDay(hours) ? 'happy_hour' : 'sale';
}

/** What the provider states as data comes first, and the words fill in the rest. In doubt, nothing is worked out. */
export function readOffer(stated: MenuOffer, seenAt: Instant): Offer {
  const wording = new Wording(stated.text);
  const { limited, needsQuantity } = readConditions(wording);
  const timing = readSchedule(wording, seenAt);
  const worded = readTerms(wording);

  const schedule: Schedule = {
    weekdays: stated.schedule?.weekdays ?? timing.schedule.weekdays,
    hours: stated.schedule?.hours ?? timing.schedule.hours,
    startsAt: stated.schedule?.startsAt ?? timing.schedule.startsAt,
    endsAt: stated.schedule?.endsAt ?? timing.schedule.endsAt,
  };
  const statesQuantity = stated.terms !== undefined && !isSingleItem(stated.terms);
  const conditional =
    (stated.conditional ?? false) ||
    limited ||
    (needsQuantity && !statesQuantity) ||
    (wording.has(HAPPY_HOUR) && schedule.hours === null);
  const readWhole = stated.text.length <= LONGEST_OFFER;
  const knowsWhen = timing.sure || stated.schedule !== undefined;
  const { categories, sizes } = readNamedGoods(wording);
  const terms = stated.terms ?? worded.terms;
  return {
    type: typeOf(terms, worded.type, schedule),
    terms: !conditional && (stated.terms || (readWhole && knowsWhen)) ? terms : null,
    conditional,
    percentInWords: worded.percentInWords,
    schedule,
    categories,
    sizes: stated.terms ? [] : sizes,
    scope: readWhole ? readScope(wording, worded.tierCents) : null,
  };
}
