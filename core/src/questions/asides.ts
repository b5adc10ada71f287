import { FILLER, type Term } from './term';

/** What follows is about the shopper, wherever it stands: "my girlfriend", "I'm a tourist". */
const PERSONAL =
  /(?:^|\b(?:for|on|to|with|near) )(?:my|our)$|\b(?:im an?|i am an?|help me|helps? with|visiting from)$/;
/** After the product, what follows is an occasion, a place or a wish: "for a party", "that won't clog". */
const CIRCUMSTANCE =
  /(?:^| )(?:(?:for|to|at) an?|(?:for|to) the|(?:near|around|close to|next to)(?: the)?|(?:that|which) (?:doesnt|wont|dont|will))$/;
/** "That tastes good" */
const SENSE_VERB = /^(?:tastes?|smells?|hits?|works?|lasts?|slaps?)$/;
const LONGEST_CUE = 3;

const isProduct = (term: Term | undefined): boolean =>
  term?.meaning.type === 'kind' || term?.meaning.type === 'size';
/** In "pods for my flurbo" the name says which will fit. */
const fitsDevice = ({ meaning }: Term): boolean =>
  meaning.type === 'kind' && (meaning.category === 'other' || meaning.traits.includes('pod'));
const isWord = (term: Term | undefined): boolean =>
  term?.meaning.type === 'name' || term?.meaning.type === 'everyday';

function isAside(terms: readonly Term[], start: number, end: number): boolean {
  // "My flurbo cart" names the cart.
  if (isProduct(terms[end]) || terms.some(fitsDevice)) return false;
  const before = terms.slice(0, start);
  const cue = before
    .slice(-LONGEST_CUE)
    .map(({ text }) => text)
    .join(' ');
  const followsProduct = before.some(isProduct);
  if (PERSONAL.test(cue))
    return terms.some(isProduct) || before.some(({ meaning }) => meaning.type === 'name');
  const isWish = /\b(?:that|which)$/.test(cue) && SENSE_VERB.test(terms[start]?.text ?? '');
  return followsProduct && (isWish || CIRCUMSTANCE.test(cue));
}

/** Drops the words that the sentence shows to be no product's name. An unknown word anywhere else stays one. */
export function withoutAsides(terms: readonly Term[]): Term[] {
  const kept = [...terms];
  for (let start = 0; start < terms.length; start++) {
    let end = start;
    while (isWord(terms[end])) end++;
    if (end > start && isAside(terms, start, end)) kept.fill({ meaning: FILLER, text: '' }, start, end);
    start = end;
  }
  return kept;
}
