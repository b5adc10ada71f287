import { remember } from '../remember';
import { wordsOf } from '../words';
import type { Found } from './figures';
import type { QuestionContext } from './question';
import { keyAt, tokensOf, type Token } from './tokens';
import { VOCABULARY } from './vocabulary';

interface StoreName {
  id: string;
  name: string;
  /** The words that tell it from other stores. */
  keys: string[];
  /** How many words its full name has. */
  length: number;
}

/** The stores whose names go on as the question does, and the question's words that are in those names. */
interface Mention {
  stores: StoreName[];
  said: number[];
  length: number;
}

const CONNECTORS = new Set(['the', 'of', 'and', 'in', 'on', 'at']);
const TRADE_WORDS = new Set(wordsOf('cannabis dispensary provisioning center co company llc inc'));
const BEFORE_STORE = new Set(wordsOf('at from does'));
const MOST_SKIPPED = 3;

const isSkipped = (key: string): boolean => CONNECTORS.has(key) || TRADE_WORDS.has(key);

const storesByFirstKey = remember((context: QuestionContext) => {
  const stores = new Map<string, StoreName[]>();
  for (const { id, name } of context.stores) {
    const tokens = tokensOf(name).filter(({ key }, at) => at > 0 || key !== 'the');
    const keys = tokens.flatMap(({ key }) => (isSkipped(key) ? [] : key));
    const [first] = keys;
    if (first) stores.set(first, [...(stores.get(first) ?? []), { id, name, keys, length: tokens.length }]);
  }
  return stores;
});

function mentionAt(tokens: readonly Token[], at: number, candidates: StoreName[]): Mention {
  const mention = { stores: candidates, said: [at], length: 1 };
  for (let next = at + 1; next < tokens.length && next - at - mention.length <= MOST_SKIPPED; next++) {
    const key = keyAt(tokens, next);
    const position = mention.said.length;
    const narrowed = mention.stores.filter(
      ({ keys }) => keys[position] === key || (position > 1 && keys.includes(key, position)),
    );
    if (narrowed.length > 0) {
      mention.stores = narrowed;
      mention.said.push(next);
      mention.length = next + 1 - at;
    } else if (!isSkipped(key)) break;
  }
  while (TRADE_WORDS.has(keyAt(tokens, at + mention.length))) mention.length++;
  return mention;
}

/** Stores share words with strains and brands: "northern lights" is a strain, "at northern lights" a store. */
function meansStore(
  { stores, said, length }: Mention,
  tokens: readonly Token[],
  context: QuestionContext,
): boolean {
  const [at = 0] = said;
  const before = keyAt(tokens, keyAt(tokens, at - 1) === 'the' ? at - 2 : at - 1);
  const after = keyAt(tokens, at + length);
  const isWhole = stores.some(({ keys }) => keys.length === said.length);
  const isFullName = length > 1 && stores.some((store) => store.length === length);
  const isChain = said.length > 1 && stores.length > 1;
  const isCued = BEFORE_STORE.has(before) || (before === 'is' && after === 'open');
  const ownWords = said.filter((index) => !VOCABULARY.at(tokens, index)).map((index) => keyAt(tokens, index));
  if (ownWords.length === 0) return isWhole && (isFullName || isCued);

  const nameGoesOn = after !== '' && !VOCABULARY.at(tokens, at + length);
  if (isCued && (before === 'at' || !nameGoesOn)) return true;
  if (isFullName || isChain || length > 2) return true;
  return ownWords.some((word) => !context.hasWord(word) && !/\d/.test(word));
}

/** The words that a chain's names begin with. */
function sharedName(stores: readonly StoreName[]): string {
  const [first = [], ...others] = stores.map(({ name }) => name.split(' '));
  const differs = first.findIndex((word, at) =>
    others.some((name) => name[at]?.toLowerCase() !== word.toLowerCase()),
  );
  return first
    .slice(0, differs < 0 ? undefined : Math.max(differs, 1))
    .join(' ')
    .replace(/ [–-]$/, '');
}

/** The stores whose name, or the start of it, begins at `at`. */
export function storesAt(tokens: readonly Token[], at: number, context: QuestionContext): Found | null {
  const candidates = storesByFirstKey(context).get(keyAt(tokens, at));
  const mention = candidates && mentionAt(tokens, at, candidates);
  if (!mention || !meansStore(mention, tokens, context)) return null;
  const { stores, length } = mention;
  return { meaning: { type: 'stores', name: sharedName(stores), ids: stores.map(({ id }) => id) }, length };
}
