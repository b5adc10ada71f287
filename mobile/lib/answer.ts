import { ageItem, MAX_QUESTION_LENGTH, type Instant, type ParsedQuestion } from '@eighth-mile/core';

import type { Query } from './chat';

export function isAboutDeals({ intent }: ParsedQuestion): boolean {
  return intent === 'on_sale' || intent === 'happy_hour';
}

/** Whether the first card still has the lowest price, which it may not once its sale has ended. */
export function firstIsStillBest({ parsed, results }: Query, now: Instant): boolean {
  const prices = results.map((match) => ageItem(match, now).listing.priceCents);
  return parsed !== null && !isAboutDeals(parsed) && prices[0] === Math.min(...prices);
}

/** The question to ask next when shake won without being asked for, else null. */
export function questionWithoutShake({ text, parsed, results }: Query): string | null {
  if (results[0]?.product.grade !== 'shake' || parsed?.traits?.includes('shake')) return null;
  const question = `${text.replace(/[\s?!.]+$/, '')}, no shake`;
  return question.length <= MAX_QUESTION_LENGTH ? question : null;
}
