import { FLOWER_GRAMS } from '../items/size-text';
import { toCents } from '../money';
import { FILLER, NAME, type Meaning, type Term } from './term';
import { DISPOSABLE } from './vocabulary';

const BEFORE_STORE = /^(?:which|what|whats|at|from|nearest|closest|local|open|my)$/;
const AFTER_STORE =
  /^(?:near|nearby|near by|close|close by|has|have|with|that|sell|sells|selling|carry|carries|open|in|around)$/;
const UNSAID_GRAMS = [0.5, 1.5, 2.5, 3.5];
const COMMON_MG = [50, 100, 200, 500, 1000];

const isName = (term: Term | undefined): boolean => term?.meaning.type === 'name';
const has = (terms: readonly Term[], test: (meaning: Meaning) => boolean): boolean =>
  terms.some(({ meaning }) => test(meaning));

/** "2g dispo" is a disposable. "Which dispo has gummies" and "dispo near me" mean a store. */
function senseOfDispo(terms: readonly Term[], at: number): Meaning {
  const asksOtherKind = has(terms, (meaning) =>
    meaning.type === 'kind'
      ? meaning.certainty !== 'alone' &&
        meaning.category !== null &&
        meaning !== DISPOSABLE &&
        (meaning.category !== 'vape' || meaning.traits.length > 0)
      : meaning.type === 'noShake' || (meaning.type === 'size' && meaning.unit === 'oz'),
  );
  if (asksOtherKind) return FILLER;
  const [before, after] = [terms[at - 1], terms[at + 1]];
  if (before && ['size', 'name', 'kind', 'intent'].includes(before.meaning.type)) return DISPOSABLE;
  return BEFORE_STORE.test(before?.text ?? '') || AFTER_STORE.test(after?.text ?? '') ? FILLER : DISPOSABLE;
}

/** A bare figure is part of a name ("gelato 41"), a size ("cheapest 3.5") or how many are wanted ("3 joints"). */
function senseOfNumber(value: number, terms: readonly Term[], at: number): Meaning {
  const next = terms[at + 1]?.meaning.type;
  const isSized = has(terms, ({ type }) => type === 'size');
  if (!isSized && UNSAID_GRAMS.includes(value)) return { type: 'size', value, unit: 'g' };
  const isEdible = has(terms, (meaning) => meaning.type === 'kind' && meaning.category === 'edible');
  if (!isSized && isEdible && next !== 'name' && COMMON_MG.includes(value))
    return { type: 'size', value, unit: 'mg' };
  if (isName(terms[at - 1])) return NAME;
  // "2 jeeter carts" counts carts, but in "9 pound hammer" and "710 labs" the figure is the name's.
  if (next === 'name') return value <= 5 ? FILLER : NAME;
  if (!isSized && next !== 'kind' && FLOWER_GRAMS.includes(value)) return { type: 'size', value, unit: 'g' };
  return value <= 20 || value === 420 ? FILLER : NAME;
}

const isBesideName = (terms: readonly Term[], at: number): boolean =>
  isName(terms[at - 1]) || isName(terms[at + 1]);

function senseOf({ meaning, text }: Term, terms: readonly Term[], at: number): Meaning {
  if (meaning.type === 'dispo') return senseOfDispo(terms, at);
  if (meaning.type === 'number') return senseOfNumber(meaning.value, terms, at);
  if (meaning.type === 'everyday') {
    const isAllThereIs = terms.every((term) => term.meaning.type === 'everyday');
    return isAllThereIs || isBesideName(terms, at) ? NAME : FILLER;
  }
  if (text === 'o' && !isBesideName(terms, at) && terms[at + 1]?.meaning.type !== 'kind')
    return { type: 'size', value: 1, unit: 'oz' };
  if (text === 'dollar' && terms[at + 1]?.meaning.type === 'kind') return { type: 'price', most: toCents(1) };
  // "Reserve" is also a tier of flower: "private reserve".
  if (text === 'reserve' && (at === 0 || terms[at - 1]?.meaning.type === 'filler')) return { type: 'order' };
  return meaning;
}

/** Settles the terms whose meaning depends on their neighbours. */
export function withSenses(terms: readonly Term[]): Term[] {
  return terms.map((term, at) => ({ ...term, meaning: senseOf(term, terms, at) }));
}
