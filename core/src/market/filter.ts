import { TRAITS, type ItemFacts } from '../items';
import { CATEGORIES, type DealType } from '../model';
import { ANYTHING, type Question } from '../questions';
import { isRunningNow, type Saving } from './pricing';
import { showing, type Entry } from './shelf';

/** The deal that a listing must have: any running, one of a type running, or a happy hour some time today. */
export type DealNeed = 'any' | DealType | 'happy_hour_today';

/** All that is simply true or false of an item. There is room for 31. */
export const MARKS = [...CATEGORIES, ...TRAITS, 'cbdOnly', 'notGear'] as const;
/** A set of `MARKS`, one bit each, so that the index can hold it as a number. */
export type Marks = number;

const BIT_OF_MARK = new Map(MARKS.map((mark, at) => [mark, 1 << at]));
const bitOf = (mark: (typeof MARKS)[number]): Marks => BIT_OF_MARK.get(mark) ?? 0;
const bitsOf = (traits: ItemFacts['traits']): Marks => traits.reduce((bits, trait) => bits | bitOf(trait), 0);

export function marksOf({ category, traits, cbdOnly }: ItemFacts): Marks {
  return (
    bitOf(category) |
    bitsOf(traits) |
    (cbdOnly ? bitOf('cbdOnly') : 0) |
    (category === 'other' ? 0 : bitOf('notGear'))
  );
}

/** What Ask, Deals and Map hold each listing against. */
export interface Filter extends Pick<Question, 'size' | 'maxPriceCents'> {
  /** Never empty. */
  needed: Marks;
  refused: Marks;
  /** For each word of the question, the spellings that count. */
  spellings: readonly (readonly string[])[];
  dealNeed: DealNeed | null;
}

function dealNeedOf({ intent, dealType }: Question): DealNeed | null {
  if (intent === 'happy_hour') return 'happy_hour_today';
  return intent === 'on_sale' ? (dealType ?? 'any') : null;
}

/** Gear and CBD-only items are for those who ask for them. */
export function filterOf(question: Question, spellings: Filter['spellings']): Filter {
  const { category, size, traits, withoutTraits, maxPriceCents } = question;
  return {
    needed: bitOf(category ?? 'notGear') | bitsOf(traits),
    refused: bitsOf(withoutTraits) | (traits.includes('cbd') ? 0 : bitOf('cbdOnly')),
    size,
    maxPriceCents,
    spellings,
    dealNeed: dealNeedOf(question),
  };
}

export const PLAIN_SEARCH = filterOf(ANYTHING, []);

export function hasMarks({ needed, refused }: Filter, marks: Marks): boolean {
  return (marks & needed) === needed && (marks & refused) === 0;
}

/** Everything but the deal, which `withDeal` judges. */
export function matches({ rankable, priceCents, record: { facts, words } }: Entry, filter: Filter): boolean {
  return (
    rankable &&
    hasMarks(filter, marksOf(facts)) &&
    (filter.maxPriceCents === null || priceCents <= filter.maxPriceCents) &&
    (filter.size === null || facts.size === filter.size) &&
    filter.spellings.every((spellings) => spellings.some((word) => words.includes(word)))
  );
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
