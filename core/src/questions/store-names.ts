import { remember } from '../remember';
import type { Found } from './figures';
import type { QuestionContext } from './question';
import { tokensOf, type Token } from './tokens';
import { VOCABULARY } from './vocabulary';

interface StoreName {
  id: string;
  name: string;
  keys: string[];
}

const CONNECTORS = new Set(['the', 'of', 'and', 'in', 'on', 'at']);
const TRADE_WORDS = new Set([
  'cannabis',
  'dispensary',
  'provisioning',
  'center',
  'co',
  'company',
  'llc',
  'inc',
]);
const BEFORE_STORE = new Set(['at', 'from', 'doe', 'is']);

const isSkipped = (key: string): boolean => CONNECTORS.has(key) || TRADE_WORDS.has(key);

const storesByFirstKey = remember((context: QuestionContext) => {
  const stores = new Map<string, StoreName[]>();
  for (const { id, name } of context.stores) {
    const keys = tokensOf(name).flatMap(({ key }) => (isSkipped(key) ? [] : key));
    const [first] = keys;
    if (first !== undefined) stores.set(first, [...(stores.get(first) ?? []), { id, name, keys }]);
  }
  return stores;
});

/** The words that a chain's names begin with. */
function sharedName(stores: readonly StoreName[]): string {
  const [first = [], ...others] = stores.map(({ name }) => name.split(' '));
  const differs = first.findIndex((word, at) =>
    others.some((name) => name[at]?.toLowerCase() !== word.toLowerCase()),
  );
  return first
    .slice(0, differs < 0 ? undefined : Math.max(differs, 1))
    .join(' ')
    .replace(/[\s,–-]+$/, '');
}

/**
 * The stores whose name begins at `at`, in whole or in part. Stores share words with strains and brands, so a part
 * counts only after "at" or "from", or where it can be nothing else.
 */
export function storesAt(tokens: readonly Token[], at: number, context: QuestionContext): Found | null {
  let stores = storesByFirstKey(context).get(tokens[at]?.key ?? '');
  if (!stores) return null;
  const said = [at];
  for (let next = at + 1; next < tokens.length && next - (said.at(-1) ?? at) <= 3; next++) {
    const key = tokens[next]?.key ?? '';
    const narrowed: StoreName[] = stores.filter(
      ({ keys }) => keys[said.length] === key || (said.length > 1 && keys.includes(key, said.length)),
    );
    if (narrowed.length > 0) {
      stores = narrowed;
      said.push(next);
    } else if (!isSkipped(key)) break;
  }

  let length = (said.at(-1) ?? at) + 1 - at;
  const spoken = length;
  while (TRADE_WORDS.has(tokens[at + length]?.key ?? '')) length++;
  const ownWords = said
    .filter((index) => !VOCABULARY.at(tokens, index))
    .map((index) => tokens[index]?.key ?? '');
  const isWhole = stores.some(({ keys }) => keys.length === said.length);
  const cue = tokens[tokens[at - 1]?.key === 'the' ? at - 2 : at - 1]?.key ?? '';
  const isCued = BEFORE_STORE.has(cue) && (cue !== 'is' || tokens[at + length]?.key === 'open');
  const isMeant =
    ownWords.length === 0
      ? isWhole && said.length > 1 && isCued
      : (isCued && (cue === 'at' || isWhole || said.length > 1 || !endsInName(tokens, at + length))) ||
        length > spoken ||
        spoken > 2 ||
        (said.length > 1 &&
          (stores.length > 1 || ownWords.length < said.length) &&
          isWhole === (stores.length === 1)) ||
        ownWords.some((word) => !context.hasWord(word) && !/\d/.test(word));
  if (!isMeant) return null;
  return { meaning: { type: 'stores', name: sharedName(stores), ids: stores.map(({ id }) => id) }, length };
}

const endsInName = (tokens: readonly Token[], at: number): boolean =>
  at < tokens.length && !VOCABULARY.at(tokens, at);
