import type { DealType } from '../model';
import { ANYTHING, type Question } from '../questions';
import { isRunningNow, type Saving } from './pricing';
import { showing, type Entry } from './shelf';

/** The deal that a listing must have: any running, one of a type running, or a happy hour some time today. */
export type DealNeed = 'any' | DealType | 'happy_hour_today';

/** What Ask, Deals and Map hold each listing against. */
export interface Filter extends Pick<
  Question,
  'category' | 'size' | 'traits' | 'withoutTraits' | 'maxPriceCents'
> {
  /** For each word of the question, the spellings that count. */
  spellings: readonly (readonly string[])[];
  dealNeed: DealNeed | null;
}

function dealNeedOf({ intent, dealType }: Question): DealNeed | null {
  if (intent === 'happy_hour') return 'happy_hour_today';
  return intent === 'on_sale' ? (dealType ?? 'any') : null;
}

export function filterOf(question: Question, spellings: Filter['spellings']): Filter {
  const { category, size, traits, withoutTraits, maxPriceCents } = question;
  return { category, size, traits, withoutTraits, maxPriceCents, spellings, dealNeed: dealNeedOf(question) };
}

export const PLAIN_SEARCH = filterOf(ANYTHING, []);

/** Everything but the deal, which `withDeal` judges. Gear and CBD-only items are for those who ask for them. */
export function matches(entry: Entry, filter: Filter): boolean {
  const { facts, words } = entry.record;
  if (!entry.rankable) return false;
  if (filter.category ? facts.category !== filter.category : facts.category === 'other') return false;
  if (facts.cbdOnly && !filter.traits.includes('cbd')) return false;
  if (filter.size !== null && facts.size !== filter.size) return false;
  if (filter.maxPriceCents !== null && entry.priceCents > filter.maxPriceCents) return false;
  for (const trait of filter.traits) if (!facts.traits.includes(trait)) return false;
  for (const trait of filter.withoutTraits) if (facts.traits.includes(trait)) return false;
  for (const spellings of filter.spellings) if (!spellings.some((word) => words.includes(word))) return false;
  return true;
}

export const typeOfSaving = ({ offer }: Saving): DealType => offer?.reading.type ?? 'sale';

/** A deal that is running starts sooner than any that is not. */
export const startOfSaving = (saving: Saving | null): number =>
  saving?.offer?.spell && !saving.offer.running ? saving.offer.spell.start : 0;

function neededSaving({ savings }: Entry, need: DealNeed): Saving | undefined {
  if (need !== 'happy_hour_today') {
    return savings.find(
      (saving) => isRunningNow(saving) && (need === 'any' || typeOfSaving(saving) === need),
    );
  }
  return savings
    .filter((saving) => typeOfSaving(saving) === 'happy_hour')
    .sort((a, b) => startOfSaving(a) - startOfSaving(b))[0];
}

/** The entry showing the deal that is needed, or null if it has none. */
export function withDeal(entry: Entry, need: DealNeed | null): Entry | null {
  if (need === null) return entry;
  const saving = neededSaving(entry, need);
  return saving ? showing(entry, saving) : null;
}
