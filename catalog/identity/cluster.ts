import { groupBy } from '@eighth-mile/core';
import { attributesAgree } from './attributes';
import { decoderFor } from './codes';
import type { Description } from './describe';
import { isRespelling, likenessKeys, squash } from './likeness';
import { learnLines, splitLines } from './lines';
import type { Placement } from './makers';

/** One way in which stores describe something of a maker's. */
export type Spelling = Description & Placement;

/** Whether one store lists one of each at one size, which shows that they are two things. */
type ListedTogether<S> = (some: readonly S[], others: readonly S[]) => boolean;

interface Variant<S extends Spelling = Spelling> {
  spelling: S;
  own: readonly string[];
  lineWords: string[];
}

/** A source that opens this many names with a maker's is selling that maker's goods. */
const NAMES_TO_TRUST = 3;
/** Bounds the work on a shelf of thousands of near-identical names. */
const MOST_COMPARED = 64;

const spellingsOf = <S extends Spelling>(variants: readonly Variant<S>[]): S[] =>
  variants.map(({ spelling }) => spelling);
const wordsIn = (phrases: readonly string[]): string[] => phrases.join(' ').split(' ');

/** Groups by name, whatever the spacing. A name in several parts may have them in any order. */
function groupByName<V extends Variant>(variants: readonly V[]): V[][] {
  const bagOf = ({ own }: Variant): string => wordsIn(own).sort().join(' ');
  const inParts = new Set(variants.filter(({ own }) => own.length > 1).map(bagOf));
  const bySpacing = [...groupBy(variants, ({ own }) => squash(own))];
  const groups = groupBy(
    bySpacing,
    ([name, same]) => same.map(bagOf).find((bag) => inParts.has(bag)) ?? name,
  );
  return [...groups.values()].map((group) => group.flatMap(([, same]) => same));
}

/** Fullest spelling first, each name joins the one name that it is a respelling of. */
function joinRespellings<S extends Spelling>(
  names: Variant<S>[][],
  listedTogether: ListedTogether<S>,
): Variant<S>[][] {
  const heads = new Map<string, { words: string[]; group: Variant<S>[] }[]>();
  const groups: Variant<S>[][] = [];
  const lengthOf = ([first]: Variant[]): number => squash(first?.own ?? []).length;
  for (const name of names.sort((a, b) => lengthOf(b) - lengthOf(a))) {
    const words = wordsIn(name[0]?.own ?? []);
    const keys = likenessKeys(words);
    const alike = new Set(
      keys.flatMap((key) => heads.get(key) ?? []).filter((head) => isRespelling(words, head.words)),
    );
    const [head] = alike;
    if (head && alike.size === 1 && !listedTogether(spellingsOf(head.group), spellingsOf(name))) {
      head.group.push(...name);
      continue;
    }
    const entry = { words, group: name };
    groups.push(name);
    for (const key of keys) heads.set(key, [...(heads.get(key) ?? []).slice(-MOST_COMPARED), entry]);
  }
  return groups;
}

/** Keeps apart what may be another maker's, unless enough of its names show otherwise. */
function splitByMaker<V extends Variant>(names: V[][]): V[][] {
  const isStated = ({ spelling }: V): boolean => spelling.basis === 'stated';
  const guestOf = ({ spelling }: V): string => `${spelling.source} ${spelling.claim}`;
  const counts = new Map<string, { names: number; shared: number }>();
  for (const name of names) {
    for (const [guest, [variant]] of groupBy(name, guestOf)) {
      const { names, shared } = counts.get(guest) ?? { names: 0, shared: 0 };
      const isShared = name.some(
        ({ spelling }) => spelling.claim === spelling.maker && spelling.source !== variant.spelling.source,
      );
      counts.set(guest, { names: names + 1, shared: shared + Number(isShared) });
    }
  }
  const statedNames = names.filter((name) => name.some(isStated)).length;
  const isMakers = (variant: V, name: V[]): boolean => {
    const { names = 0, shared = 0 } = counts.get(guestOf(variant)) ?? {};
    if (variant.spelling.basis !== 'doubtful') return name.some(isStated) || names >= NAMES_TO_TRUST;
    return shared >= NAMES_TO_TRUST && 2 * shared >= Math.min(names, statedNames);
  };
  return names.flatMap((name) => [
    ...groupBy(name, (variant) => (isMakers(variant, name) ? '' : guestOf(variant))).values(),
  ]);
}

const hasLinesOf = (a: Variant, b: Variant): boolean =>
  b.lineWords.every((word) => a.lineWords.join('').includes(word));
const hasSameLines = (a: Variant, b: Variant): boolean => hasLinesOf(a, b) && hasLinesOf(b, a);

const detailOf = ({ spelling, lineWords }: Variant): number =>
  Object.keys(spelling.stated).length + lineWords.length;

/** Most detailed first, each variant joins the one product that it fits. One that fits several stays apart. */
function splitByAttributes<S extends Spelling>(name: Variant<S>[], listedTogether: ListedTogether<S>): S[][] {
  // Equal variants stand or fall together, so the first speaks for them.
  const kinds = [
    ...groupBy(name, ({ spelling, lineWords }) =>
      JSON.stringify([spelling.kind, spelling.oil, spelling.stated, lineWords.toSorted()]),
    ).values(),
  ].map((equals) => ({ ...equals[0], all: spellingsOf(equals) }));
  type Kind = (typeof kinds)[number];
  const fits = (a: Kind, b: Kind): boolean => {
    if (hasSameLines(a, b)) return attributesAgree(a.spelling, b.spelling, a.lineWords.length > 0);
    return (
      attributesAgree(a.spelling, b.spelling) &&
      (hasLinesOf(a, b) || hasLinesOf(b, a)) &&
      !listedTogether(a.all, b.all)
    );
  };
  const products: Kind[][] = [];
  for (const kind of kinds.sort((a, b) => detailOf(b) - detailOf(a))) {
    const fitting = products.slice(0, MOST_COMPARED).filter((product) => product.every((a) => fits(a, kind)));
    const closest = fitting.filter((product) => product.some((a) => hasSameLines(a, kind)));
    const [home, other] = closest.length > 0 ? closest : fitting;
    if (home && !other) home.push(kind);
    else products.push([kind]);
  }
  return products.map((product) => product.flatMap(({ all }) => all));
}

/** Sorts one maker's spellings in one category into products. Their order and ids make no difference. */
export function cluster<S extends Spelling>(
  spellings: readonly S[],
  listedTogether: ListedTogether<S>,
): S[][] {
  const decode = decoderFor(spellings);
  const lines = learnLines(spellings.map(({ phrases }) => decode(phrases)));
  const variants = spellings.map((spelling) => ({
    spelling,
    ...splitLines(decode(spelling.phrases), lines),
  }));
  const names = joinRespellings(groupByName(variants), listedTogether);
  return splitByMaker(names).flatMap((name) => splitByAttributes(name, listedTogether));
}
