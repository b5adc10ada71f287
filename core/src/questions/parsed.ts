import type { Trait } from '../items';
import { CATEGORY_LABELS, type DealType, type Intent } from '../model';
import { formatShortMoney } from '../money';
import type { ParsedQuestion, Question } from './question';

const INTENT_LABELS: Record<Intent, string> = {
  cheapest: 'cheapest',
  general: 'cheapest',
  on_sale: 'on sale',
  happy_hour: 'happy hours today',
};

const DEAL_LABELS: Record<DealType, string> = {
  sale: 'on sale',
  multibuy: 'multi-buy',
  bogo: 'BOGO',
  happy_hour: 'happy hour now',
};

const traitLabel = (trait: Trait): string =>
  trait === 'cbd' || trait === 'rso' ? trait.toUpperCase() : trait;

export function toParsed(question: Question): ParsedQuestion {
  const { intent, typedWords, category, size, traits, withoutTraits, maxPriceCents, dealType, stores } =
    question;
  return {
    intent,
    ...(typedWords.length > 0 && { product: typedWords.join(' ') }),
    ...(category && { category }),
    ...(size && { size }),
    ...(traits.length > 0 && { traits }),
    ...(withoutTraits.length > 0 && { withoutTraits }),
    ...(maxPriceCents !== null && { maxPriceCents }),
    ...(dealType && { dealType }),
    ...(question.openNow && { openNow: true }),
    ...(stores && { store: stores.name }),
    ...(question.wantsToOrder && { wantsToOrder: true }),
  };
}

/** "Flower · 3.5g · cheapest · 10 mi" */
export function describeParsed(parsed: ParsedQuestion, radiusMi: number): string {
  const parts = [
    parsed.product && `“${parsed.product}”`,
    parsed.category && CATEGORY_LABELS[parsed.category],
    parsed.traits?.map(traitLabel).join(' '),
    parsed.size,
    parsed.withoutTraits?.map((trait) => `no ${traitLabel(trait)}`).join(', '),
    parsed.maxPriceCents !== undefined && `up to ${formatShortMoney(parsed.maxPriceCents)}`,
    parsed.dealType ? DEAL_LABELS[parsed.dealType] : INTENT_LABELS[parsed.intent],
    parsed.store && `at ${parsed.store}`,
    parsed.openNow && 'open now',
    `${radiusMi} mi`,
  ];
  const line = parts.filter(Boolean).join(' · ');
  return line.charAt(0).toUpperCase() + line.slice(1);
}
