import { canonicalSize } from '../items';
import { brandAt, brandStartingWith, type Brand, type Brands } from './brands';
import { EXTRACTS, GOODS, PACK, type Goods } from './goods';
import { BY_THE_OUNCE, FILLER, isSize, OR, STOP } from './scope';

/** Words in a row that are no brand, goods or size: a product line, a strain, or a brand that the menu lacks. */
export interface Name {
  words: string[];
  /** The words for goods on either side, if any. */
  before: string | undefined;
  after: string | undefined;
}

/** One member of an offer's list: "Acme 1g pre-rolls". */
export interface Target {
  brands: Brand[];
  names: Name[];
  goods: Goods[];
  /** Any one of these. */
  sizes: string[];
  byTheOunce: boolean;
}

export const EVERYTHING: Target = { brands: [], names: [], goods: [], sizes: [], byTheOunce: false };

export const isNamed = ({ brands, names }: Target): boolean => brands.length + names.length > 0;
const nounsOf = (target?: Target): Goods[] => target?.goods.filter(({ category }) => category) ?? [];
const qualifiersOf = (target?: Target): Goods[] => target?.goods.filter(({ category }) => !category) ?? [];
const isExtract = (target?: Target): boolean =>
  qualifiersOf(target).some(({ trait }) => EXTRACTS.includes(trait));

const goodsWord = (token = ''): string | undefined => (GOODS.has(token) ? token : undefined);

/** A pack's stated weight may be each piece's or the whole pack's. */
function withCount(target: Target, count: string): Target {
  const totals = target.sizes.flatMap((size) => canonicalSize(`${count} x ${size}`) ?? []);
  return {
    ...target,
    goods: [...target.goods, PACK, { words: [count] }],
    sizes: [...target.sizes, ...totals],
  };
}

/** The list's next member, with the place of the token after it. */
function targetAt(tokens: readonly string[], start: number, brands: Brands): [Target, number] {
  const target: Target = { brands: [], names: [], goods: [], sizes: [], byTheOunce: false };
  let count: string | undefined;
  let name: Name | undefined;
  let at = start;
  for (let token = tokens[at]; token !== undefined && token !== OR; token = tokens[at]) {
    const [brand, next = at + 1] = brandAt(tokens, at, brands) ?? [];
    const goods = GOODS.get(token);
    const open = name;
    name = undefined;
    if (brand) target.brands.push(brand);
    else if (goods) target.goods.push(goods);
    else if (isSize(token)) target.sizes.push(token);
    else if (token === BY_THE_OUNCE) target.byTheOunce = true;
    else if (/\dpk$/.test(token)) count = token.slice(0, -2);
    else if (token !== STOP && !FILLER.has(token)) {
      name = open ?? { words: [], before: goodsWord(tokens[at - 1]), after: undefined };
      if (!open) target.names.push(name);
      name.words.push(token);
      name.after = goodsWord(tokens[next]);
    }
    at = next;
  }
  return [count ? withCount(target, count) : target, at + 1];
}

/** Each member of the list, just as it is worded. */
export function listedTargets(tokens: readonly string[], brands: Brands): Target[] {
  const targets: Target[] = [];
  for (let at = 0; at < tokens.length;) {
    const [target, next] = targetAt(tokens, at, brands);
    if (isNamed(target) || target.goods.length + target.sizes.length > 0) targets.push(target);
    at = next;
  }
  return targets;
}

function withShortBrand(target: Target, brands: Brands): Target {
  const [name, ...names] = target.names;
  const brand = name && target.brands.length === 0 && brandStartingWith(name.words, brands);
  return brand ? { ...target, brands: [brand], names } : target;
}

function sharedGoods(target: Target, earlier: Target[], later: Target[]): Goods[] {
  const neighbour = [...later, ...earlier].find((other) => nounsOf(other).length > 0);
  if (target.goods.length === 0)
    return (neighbour ?? [...later, ...earlier].find(({ goods }) => goods.length > 0))?.goods ?? [];
  if (nounsOf(target).length === 0) {
    // Rosin is a concentrate in "edibles, rosin & vapes", but not in "resin & rosin carts".
    return [...target.goods, ...(isExtract(target) && !isExtract(later[0]) ? [] : nounsOf(neighbour))];
  }
  const qualified = earlier.find((other) => nounsOf(other).length > 0 && qualifiersOf(other).length > 0);
  const standsAlone = isNamed(target) || qualifiersOf(target).length > 0;
  return standsAlone ? target.goods : [...target.goods, ...qualifiersOf(qualified)];
}

function sharedNames(target: Target, earlier: Target[], later: Target[]): Pick<Target, 'brands' | 'names'> {
  if (!isNamed(target)) return [...earlier, ...later].find(isNamed) ?? target;
  if (target.brands.length === 0) {
    return { names: target.names, brands: earlier.find(({ brands }) => brands.length > 0)?.brands ?? [] };
  }
  const last = later.at(-1);
  const isBareBrand = target.names.length + target.goods.length === 0;
  return isBareBrand && last?.brands.length ? { brands: target.brands, names: last.names } : target;
}

function withImpliedCategory(target: Target): Target {
  if (nounsOf(target).length > 0) return target;
  const category = target.byTheOunce ? 'flower' : isExtract(target) ? 'concentrate' : undefined;
  return category ? { ...target, goods: [...target.goods, { category }] } : target;
}

/**
 * Each member of the list, with what it leaves unsaid taken from its neighbours: "A & B 1g pre-rolls", "A edibles &
 * vapes". Sharing only ever narrows a member, so a wrong guess misses a listing and never adds one.
 */
export function completedTargets(tokens: readonly string[], brands: Brands): Target[] {
  const listed = listedTargets(tokens, brands).map((target) => withShortBrand(target, brands));
  const completed = listed.map((target, at) => {
    const [earlier, later] = [listed.slice(0, at).reverse(), listed.slice(at + 1)];
    const { sizes, byTheOunce } =
      [target, ...later, ...earlier].find((other) => other.sizes.length > 0) ?? target;
    const named = sharedNames(target, earlier, later);
    return withImpliedCategory({
      brands: named.brands,
      names: named.names,
      goods: sharedGoods(target, earlier, later),
      sizes,
      byTheOunce,
    });
  });
  // In "Acme Grape & Cherry" at a store with no Acme, Cherry is not some other maker's.
  const listsNames = listed.filter(isNamed).length > 1;
  return listsNames ? completed.filter((target) => target.brands.length > 0) : completed;
}
