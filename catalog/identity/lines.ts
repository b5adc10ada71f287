import { TELLING_WORDS } from './lexicon';
import { squash } from './likeness';

/** A line runs across a maker's strains or flavours, so it shows in this many names at least. */
const FEWEST_NAMES = 3;
const FEWEST_TWINS = 3;

const mayBeLine = (word: string): boolean => word.length > 1 && !TELLING_WORDS.has(word) && !/^\d/.test(word);
const MOST_LINE_WORDS = 3;

function add(counts: Map<string, Set<string>>, key: string, value: string): void {
  counts.set(key, (counts.get(key) ?? new Set()).add(value));
}

/** Every way to take some words off an end of a phrase, or the whole phrase, and leave a name. */
function* cutsOf(phrases: readonly string[]): Generator<{ line: string; rest: string[]; isApart: boolean }> {
  for (const [index, phrase] of phrases.entries()) {
    const words = phrase.split(' ');
    if (phrases.length > 1) yield { line: phrase, rest: phrases.toSpliced(index, 1), isApart: true };
    for (let length = 1; length <= Math.min(MOST_LINE_WORDS, words.length - 1); length++) {
      for (const start of [0, words.length - length]) {
        const line = words.slice(start, start + length).join(' ');
        yield { line, rest: phrases.with(index, words.toSpliced(start, length).join(' ')), isApart: false };
      }
    }
  }
}

/**
 * The product lines among one maker's names: words such as "Reserve" that some stores write and others don't.
 * A line recurs, and either stands apart from a rarer phrase or is all that sets several names off from others.
 */
export function learnLines(names: readonly (readonly string[])[]): Set<string> {
  const whole = new Set(names.map((phrases) => squash(phrases)));
  const cuts = names.flatMap((phrases) => [...cutsOf(phrases)]);
  const companions = new Map<string, Set<string>>();
  for (const { line, rest } of cuts) add(companions, squash([line]), squash(rest));
  const spread = (phrase: string): number => companions.get(squash([phrase]))?.size ?? 0;

  const lines = new Set<string>();
  const twins = new Map<string, Set<string>>();
  for (const { line, rest, isApart } of cuts) {
    if (spread(line) < FEWEST_NAMES || !line.split(' ').some(mayBeLine)) continue;
    if (isApart && rest.some((phrase) => 2 * spread(phrase) <= spread(line))) lines.add(squash([line]));
    if (whole.has(squash(rest)) && line.split(' ').every(mayBeLine)) add(twins, squash([line]), squash(rest));
  }
  for (const [line, bare] of twins) if (bare.size >= FEWEST_TWINS) lines.add(line);
  return lines;
}

/** Parts a name into its own phrases and its lines' words. Something of the name is always left. */
export function splitLines(
  phrases: readonly string[],
  lines: ReadonlySet<string>,
): { own: readonly string[]; lineWords: string[] } {
  const [cut] = [...cutsOf(phrases)]
    .filter(({ line }) => lines.has(squash([line])))
    .sort((a, b) => b.line.length - a.line.length);
  if (!cut) return { own: phrases, lineWords: [] };
  const { own, lineWords } = splitLines(cut.rest, lines);
  return { own, lineWords: [...lineWords, ...cut.line.split(' ')] };
}
