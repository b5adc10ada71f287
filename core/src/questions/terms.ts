import zips from '../geo/michigan-zips.json';
import { isWithinEdits } from '../words';
import { figureAt, plainNumberAt, type Found } from './figures';
import type { QuestionContext } from './question';
import { storesAt } from './store-names';
import { FILLER, NAME, type Term } from './term';
import { keyAt, Phrases, tokensOf, type Token } from './tokens';
import { VOCABULARY } from './vocabulary';

const BEFORE_PLACE = new Set(['in', 'near', 'around', 'by', 'to']);
const PLACES = new Phrases<true>()
  .add([...new Set(Object.values(zips).map(({ place }) => place))].join(), true)
  .add(
    '8 mile, eight mile, corktown, midtown, downriver, ypsi, oakland county, macomb county, wayne county',
    true,
  );

/** "Insanely", "reasonably", but not "jelly" or "dragonfly". */
const ADVERB = /^[a-z]{3,}(?:ab|ib|al|ous|ful|ive|ne|me|ent|ant|ing|ed)ly$/;

/** A slip in a shorter word is as likely to be a name that we don't know. */
const SHORTEST_MENDED = 5;
/** Mending a name into a word that is then dropped, "butter" into "better", would answer another question. */
const SHORTEST_MENDED_FILLER = 8;
const MENDABLE = [...VOCABULARY.firstKeys()].filter((key) => {
  const meaning = VOCABULARY.at(tokensOf(key), 0)?.meaning;
  if (!meaning || (meaning.type === 'kind' && meaning.certainty === 'alone' && meaning.words === 'typed'))
    return false;
  const isDropped = meaning.type === 'filler' || meaning.type === 'everyday';
  // Gear outranks every other category, so "woody eighth" mended to "hoody" would lose the flower.
  const isGear = meaning.type === 'kind' && meaning.category === 'other';
  return key.length >= (isDropped ? SHORTEST_MENDED_FILLER : SHORTEST_MENDED + (isGear ? 2 : 0));
});

/** "cheapst" and "edibels" become our own words, unless some listing is spelled that way. */
function mended(token: Token, context: QuestionContext): Token {
  const { key } = token;
  if (key.length < SHORTEST_MENDED || context.hasWord(key)) return token;
  const meant = MENDABLE.find(
    (word) => word[0] === key[0] && isWithinEdits(key, word, key.length < 9 ? 1 : 2),
  );
  return meant ? { ...token, key: meant, text: meant } : token;
}

/** A town after "in" or "near", or one that can be nothing else. */
function placeAt(tokens: readonly Token[], at: number, context: QuestionContext): Found | null {
  const place = PLACES.at(tokens, at);
  if (!place) return null;
  const isPlace =
    BEFORE_PLACE.has(keyAt(tokens, at - 1)) ||
    tokens.slice(at, at + place.length).some(({ key }) => !context.hasWord(key));
  return isPlace ? { meaning: FILLER, length: place.length } : null;
}

function longest(a: Found | null, b: Found | null): Found | null {
  return a && (!b || a.length >= b.length) ? a : b;
}

function knownAt(tokens: readonly Token[], at: number, context: QuestionContext): Found | null {
  const worded = longest(figureAt(tokens, at), VOCABULARY.at(tokens, at));
  return longest(longest(storesAt(tokens, at, context), worded), placeAt(tokens, at, context));
}

/** A question as a row of meanings. What we have no meaning for is part of a name. */
export function termsOf(text: string, context: QuestionContext): Term[] {
  const tokens = tokensOf(text);
  const terms: Term[] = [];
  for (let at = 0, token = tokens[0]; token; token = tokens[at]) {
    let found = knownAt(tokens, at, context) ?? plainNumberAt(tokens, at);
    if (!found) {
      tokens[at] = mended(token, context);
      if (tokens[at] !== token) found = VOCABULARY.at(tokens, at);
    }
    const length = found?.length ?? 1;
    const isEveryday = found ? found.meaning.type === 'everyday' : ADVERB.test(token.key);
    const isUnlisted = isEveryday && !context.hasWord(token.key);
    const meaning = isUnlisted ? FILLER : (found?.meaning ?? NAME);
    const typed = tokens
      .slice(at, at + length)
      .map((word) => word.text)
      .join(' ');
    const previous = terms.at(-1);
    if (
      token.joined &&
      previous?.meaning.type === 'name' &&
      (meaning.type === 'name' || meaning.type === 'number')
    ) {
      previous.text += typed;
    } else {
      terms.push({ meaning, text: typed });
    }
    at += length;
  }
  return terms;
}
