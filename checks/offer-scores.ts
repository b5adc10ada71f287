import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import {
  coveredBy,
  dayOfDate,
  exactPriceUnder,
  instantOf,
  readOffer,
  summarizeTerms,
  type Schedule,
} from '@eighth-mile/core';
import { candidate } from '../core/src/offers/testing/candidate';
import type { OfferLabel } from './offer-label';
import { OFFER_LABELS } from './offer-labels';
import type { Score } from './score';

/** Noon on the day that the lines were collected. */
const SEEN_AT = instantOf(dayOfDate('2026-10-31'), 12 * 60);

interface Verdict {
  line: string;
  conditional: boolean;
  /** What was worked out but is not so. */
  errors: string[];
  /** What is so but was not worked out. */
  gaps: string[];
}

function scheduleOf({ weekdays, hours, dates }: OfferLabel): Schedule {
  return {
    weekdays: weekdays ?? null,
    hours: hours ? { from: hours[0] * 60, to: hours[1] * 60 } : null,
    startsAt: dates ? instantOf(dayOfDate(dates[0])) : null,
    endsAt: dates ? instantOf(dayOfDate(dates[1]) + 1) : null,
  };
}

function judge(line: string, text: string, label: OfferLabel): Verdict {
  const offer = readOffer({ text }, SEEN_AT);
  const listings = [...label.covers, ...label.spares];
  // Where a label gives no price, the listing costs a believable half more than under the deal.
  const usualCents = (offer.terms && Math.max(0, exactPriceUnder(offer.terms, 0)) * 1.5) || 2000;
  const menu = listings.map((listing) => ({ ...candidate(listing, usualCents), listing }));
  const covered = offer.terms ? coveredBy(offer, menu).map(({ listing }) => listing) : [];
  const terms = offer.terms && summarizeTerms(offer.terms, null);
  const errors = [
    ...(offer.type === label.type ? [] : [`read as ${offer.type}`]),
    ...(terms === null || terms === label.terms ? [] : [`read as ${terms}`]),
    ...(isDeepStrictEqual(offer.schedule, scheduleOf(label))
      ? []
      : [`runs ${JSON.stringify(offer.schedule)}`]),
    ...label.spares.filter((listing) => covered.includes(listing)).map((listing) => `covers ${listing}`),
  ];
  const missed = label.covers.filter((listing) => !covered.includes(listing));
  const gaps = terms === null ? ['shown in its own words'] : missed.map((listing) => `misses ${listing}`);
  return { line, conditional: label.terms === 'conditional', errors, gaps };
}

function scoreOf(name: string, verdicts: Verdict[], faultsOf: (verdict: Verdict) => string[]): Score {
  const misses = verdicts
    .filter((verdict) => faultsOf(verdict).length > 0)
    .map((verdict) => `${verdict.line}: ${faultsOf(verdict).join('; ')}`);
  return { name, right: verdicts.length - misses.length, total: verdicts.length, misses };
}

export function scoreOffers(sharedDir: string): Score[] {
  const verdicts = Object.entries(OFFER_LABELS).flatMap(([file, labels]) => {
    const lines = readFileSync(join(sharedDir, 'michigan', file), 'utf8').split(/\r?\n/);
    return Object.entries(labels).map(([number, label]) => {
      const text = lines[Number(number) - 1]?.split('\t')[1];
      if (!text) throw new Error(`${file} has no deal on line ${number}`);
      return judge(`${file}:${number}`, text, label);
    });
  });
  const unconditional = verdicts.filter(({ conditional }) => !conditional);
  return [
    scoreOf('Unconditional deal lines worked out', unconditional, ({ errors, gaps }) => [...errors, ...gaps]),
    scoreOf('Deal lines not read wrongly', verdicts, ({ errors }) => errors),
  ];
}
