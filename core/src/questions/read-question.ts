import type { Trait } from '../items';
import type { Category, Intent } from '../model';
import { wordsOf } from '../words';
import { withoutAsides } from './asides';
import { ANYTHING, type Question, type QuestionContext } from './question';
import { withSenses } from './senses';
import { FILLER, type Kind, type Meaning, type Size, type Term } from './term';
import { termsOf } from './terms';
import { categoryOfSize, sizeText } from './wanted-size';

/** "Cheapest flower on sale" asks for a sale. */
const INTENT_RANK: Record<Intent, number> = { general: 0, cheapest: 1, on_sale: 2, happy_hour: 3 };
/** Of two categories, the one that the other describes: "vape battery", "flower pre-roll". */
const CATEGORY_RANK: Record<Category, number> = {
  flower: 0,
  concentrate: 1,
  vape: 2,
  edible: 2,
  preroll: 2,
  topical: 2,
  other: 3,
};
const STRAIN_TYPES: readonly Trait[] = ['indica', 'sativa', 'hybrid'];

const isRival = (a: Meaning | undefined, b: Meaning): boolean =>
  a?.type === 'kind' &&
  b.type === 'kind' &&
  (a.category ? b.category !== null : b.traits.some((trait) => STRAIN_TYPES.includes(trait)));

/**
 * Takes out what follows "no" and returns its traits. A filter has no "or", so of "carts or edibles" the first stays.
 */
function splitRefused(terms: readonly Term[]): { wanted: Term[]; refused: Trait[] } {
  const wanted: Term[] = [];
  const refused: Trait[] = [];
  let refusing = false;
  terms.forEach((term, at) => {
    const { meaning } = term;
    const before = terms[at - 1]?.meaning.type;
    if (meaning.type === 'not') refusing = true;
    else if (refusing && meaning.type === 'kind') {
      // "No live resin" refuses resin, and leaves live rosin in.
      const describesNext = meaning.traits.includes('live') && terms[at + 1]?.meaning.type === 'kind';
      if (!describesNext) refused.push(...meaning.traits);
      refusing = describesNext || terms[at + 1]?.meaning.type === 'or';
    } else if (refusing && meaning.type === 'name') refusing = terms[at + 1]?.meaning.type === 'name';
    else if (before === 'or' && isRival(terms[at - 2]?.meaning, meaning))
      wanted.push({ ...term, meaning: FILLER });
    else {
      refusing &&= meaning.type === 'filler' || meaning.type === 'or';
      wanted.push(term);
    }
  });
  return { wanted, refused };
}

/** Whether a word only describes what follows it: "pipe dream", "glass tip joint". */
const describes = (kind: Kind, next: Meaning | undefined): boolean =>
  next?.type === 'name' || (kind.category === 'other' && next?.type === 'kind' && next.category !== 'other');

/** The term that says which category is wanted, if any does. */
function headOf(terms: readonly Term[], size: Size | undefined): Kind | null {
  const hasName = terms.some(({ meaning }) => meaning.type === 'name');
  let sure: Kind | null = null;
  let alone: Kind | null = null;
  for (const [at, { meaning }] of terms.entries()) {
    if (meaning.type !== 'kind' || !meaning.category) continue;
    if (meaning.certainty === 'alone') {
      if (!alone || meaning.traits.length > 0 || meaning.words === 'typed') alone = meaning;
    } else if (meaning.certainty === 'always' || !describes(meaning, terms[at + 1]?.meaning)) {
      if (!sure?.category || CATEGORY_RANK[meaning.category] >= CATEGORY_RANK[sure.category]) sure = meaning;
    }
  }
  if (sure) return sure;
  // "Live resin 3.5g" is a concentrate even beside a name, but "chocolate eighth" and "200mg rosin" go by their size.
  const bySize = size && categoryOfSize(size);
  if (!bySize || !alone) return hasName ? null : alone;
  if (bySize === 'edible') return alone.category === 'edible' || alone.category === 'topical' ? alone : null;
  const isExtract = alone.category === 'concentrate' && (alone.traits.length > 0 || !hasName);
  return isExtract ? alone : null;
}

function wordsOfKind(kind: Kind, text: string, head: Kind | null, beforeName: boolean): string[] {
  if (kind.words === 'typed') return [text];
  if (kind.words.length > 0) return kind.words;
  // A word for a category that turned out to be part of a name: "wax bros".
  return kind !== head && kind.certainty === 'last' && kind.traits.length === 0 && beforeName ? [text] : [];
}

/** Null when nothing is left to look for once filler is dropped. */
export function readQuestion(text: string, context: QuestionContext): Question | null {
  const { wanted, refused } = splitRefused(withSenses(withoutAsides(termsOf(text, context))));
  const size = wanted.map(({ meaning }) => meaning).find((meaning) => meaning.type === 'size');
  const head = headOf(wanted, size);
  const question: Question = { ...ANYTHING, typedWords: [], category: head?.category ?? null };
  const traits: Trait[] = [];
  let count: number | null = null;

  for (const [at, { meaning, text: typed }] of wanted.entries()) {
    switch (meaning.type) {
      case 'name':
        question.typedWords.push(typed);
        break;
      case 'kind':
        question.typedWords.push(
          ...wordsOfKind(meaning, typed, head, wanted[at + 1]?.meaning.type === 'name'),
        );
        if (question.category !== 'other') traits.push(...meaning.traits);
        break;
      case 'noShake':
        refused.push('shake');
        question.category ??= 'flower';
        break;
      case 'pack':
        count = meaning.count;
        break;
      case 'price':
        question.maxPriceCents = Math.max(meaning.most, question.maxPriceCents ?? 0);
        break;
      case 'intent':
        if (INTENT_RANK[meaning.intent] > INTENT_RANK[question.intent]) question.intent = meaning.intent;
        question.dealType ??= meaning.dealType ?? null;
        break;
      case 'stores':
        question.stores ??= { name: meaning.name, ids: meaning.ids };
        break;
      case 'open':
        question.openNow = true;
        break;
      case 'order':
        question.wantsToOrder = true;
    }
  }

  if (size) {
    question.category ??= categoryOfSize(size);
    question.size = sizeText(size, question.category, count);
  }
  // With a size, the pack is in the size. Menus often leave the count out.
  if (count && !question.size) question.typedWords.push(`${count}-pack`);
  if (question.intent !== 'on_sale') question.dealType = null;
  question.withoutTraits = [...new Set(refused)];
  question.traits = [...new Set(traits)].filter((trait) => !refused.includes(trait));
  question.words = [...new Set(wordsOf(question.typedWords.join(' ')))];
  return asksForSomething(question) ? question : null;
}

function asksForSomething(question: Question): boolean {
  const { intent, words, category, size, traits, withoutTraits, maxPriceCents, stores } = question;
  return (
    intent !== 'general' ||
    words.length + traits.length + withoutTraits.length > 0 ||
    (category ?? size ?? maxPriceCents ?? stores) !== null ||
    question.openNow ||
    question.wantsToOrder
  );
}
