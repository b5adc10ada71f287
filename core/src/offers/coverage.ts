import type { ItemFacts, Trait } from '../items';
import { brandsOf, type Brands } from './brands';
import { hasQualities } from './goods';
import type { Offer, OfferCandidate } from './offer';
import type { Scope } from './scope';
import { completedTargets, EVERYTHING, isNamed, listedTargets, type Name, type Target } from './targets';
import { exactPriceUnder, isSingleItem, type Terms } from './terms';

type Menu = readonly OfferCandidate[];
type Test = (listing: OfferCandidate) => boolean;

/** What makes one item of a brand and size dearer than another. */
const DEARER_TRAITS: readonly Trait[] = ['infused', 'resin', 'rosin', 'disposable'];

const LEAST_SHARE_OF_PRICE = 0.3;

const hasWords = ({ words }: OfferCandidate, wanted: readonly string[]): boolean =>
  wanted.every((word) => words.includes(word));

function hasPhrase({ words }: OfferCandidate, phrase: readonly (string | undefined)[]): boolean {
  const start = words.indexOf(phrase[0] ?? '');
  return start >= 0 && phrase.every((word, step) => word !== undefined && words[start + step] === word);
}

/** With no brand to go by, a name must stand whole, and a lone word in the company that the offer gives it. */
function bearsName(listing: OfferCandidate, { words, before, after }: Name, { goods }: Target): boolean {
  if (words.length > 1) return hasPhrase(listing, words);
  const leads =
    listing.words[0] === words[0] &&
    (listing.facts.brand === null || (goods.length > 0 && before === undefined));
  return leads || hasPhrase(listing, [before, ...words]) || hasPhrase(listing, [...words, after]);
}

function listingsOf(target: Target, menu: Menu): OfferCandidate[] {
  const { brands, names, goods, sizes } = target;
  const namesGear = goods.some(({ category }) => category === 'other');
  return (brands.length > 0 ? brands.flatMap(({ listings }) => [...listings]) : menu).filter((listing) => {
    const { category, size } = listing.facts;
    return (
      (category !== 'other' || namesGear) &&
      (sizes.length === 0 || sizes.includes(size)) &&
      goods.every((each) => (each.category ?? category) === category && hasQualities(each, listing)) &&
      brands.every(({ listings, words }) => listings.has(listing) || hasWords(listing, words)) &&
      names.every((name) =>
        brands.length > 0 ? hasWords(listing, name.words) : bearsName(listing, name, target),
      )
    );
  });
}

/** Read widely. An exclusion that the menu doesn't mark takes its whole category, or everything if it has none. */
function exclusionTest({ brands, names, goods, sizes }: Target, menu: Menu): Test {
  const categories = goods.flatMap(({ category }) => category ?? []);
  const isOfKind: Test = ({ facts }) =>
    (categories.length === 0 || categories.includes(facts.category)) &&
    (sizes.length === 0 || sizes.includes(facts.size));
  const isMeant: Test = (listing) =>
    isOfKind(listing) &&
    brands.every(({ listings, words }) => listings.has(listing) || hasWords(listing, words)) &&
    names.every(({ words }) => hasWords(listing, words)) &&
    goods.every((each) => hasQualities(each, listing));
  const goesByWords = names.length > 0 || goods.some(({ category, words }) => category && words);
  return goesByWords && !menu.some(isMeant) ? isOfKind : isMeant;
}

/** One price can't be meant for a brand's 1 g and 3 g alike. It is sure to hold only for the cheapest sort. */
function cheapestSort(listings: OfferCandidate[]): OfferCandidate[] {
  if (listings.length === 0) return listings;
  const { facts } = listings.reduce((low, next) => (next.regularCents < low.regularCents ? next : low));
  return listings.filter(
    ({ facts: { category, size, traits } }) =>
      category === facts.category &&
      size === facts.size &&
      DEARER_TRAITS.every((trait) => traits.includes(trait) === facts.traits.includes(trait)),
  );
}

/** A sum of money that takes nearly all of a price was meant for something cheaper. */
function isBelievable(terms: Terms | null, { regularCents }: OfferCandidate): boolean {
  if (terms === null || terms.kind === 'percentOff' || terms.kind === 'buyAndGet') return true;
  return exactPriceUnder(terms, regularCents) >= regularCents * LEAST_SHARE_OF_PRICE;
}

function targetsOf({ type, terms }: Offer, scope: Scope, brands: Brands): Target[] {
  const targets = completedTargets(scope.included, brands);
  if (targets.length > 0) return targets;
  // "$10 off everything" comes off a basket, not each item.
  const scales = terms === null || terms.kind === 'percentOff' || terms.kind === 'buyAndGet';
  return scales && (scope.storewide || type === 'happy_hour') ? [EVERYTHING] : [];
}

/** The listings that a title such as "Acme Wednesday" leaves an offer. */
function underTitle({ title }: Scope, menu: Menu, brands: Brands): Test {
  const listed = listedTargets(title, brands);
  const word = listed[0]?.names[0]?.words[0];
  const named = [
    ...listed.flatMap((target) => target.brands),
    ...[...brands.values()].filter(({ words }) => words[0] === word),
  ];
  if (named.length > 0) return (listing) => named.some(({ listings }) => listings.has(listing));
  const leads: Test = ({ facts, words }) => facts.brand === null && words[0] === word;
  return word !== undefined && menu.some(leads) ? leads : () => true;
}

/** The listings of a store's menu that its offer surely covers. A doubtful one is left out. */
export function coveredBy<Candidate extends OfferCandidate>(
  offer: Offer,
  menu: readonly Candidate[],
): Candidate[] {
  const { scope, terms } = offer;
  if (!scope) return [];
  const brands = brandsOf(menu);
  const exclusions = listedTargets(scope.excluded, brands).map((target) => exclusionTest(target, menu));
  const isUnderTitle = underTitle(scope, menu, brands);
  // A markdown may be a single-item offer's own doing, so only the others pass over it.
  const skipsMarkdowns = scope.fullPriceOnly && terms !== null && !isSingleItem(terms);
  const qualifies: Test = (listing) =>
    (scope.tierCents === null || scope.tierCents === listing.regularCents) &&
    !(skipsMarkdowns && listing.priceCents < listing.regularCents) &&
    isBelievable(terms, listing) &&
    isUnderTitle(listing) &&
    !exclusions.some((excludes) => excludes(listing));

  const fixesPrice = (terms?.kind === 'price' || terms?.kind === 'multibuy') && scope.tierCents === null;
  const covered = new Set<OfferCandidate>();
  for (const target of targetsOf(offer, scope, brands)) {
    // "$10 eighths" means that there are some at that price.
    if (fixesPrice && !isNamed(target) && !scope.sweeping) continue;
    const listings = listingsOf(target, menu).filter(qualifies);
    for (const listing of fixesPrice ? cheapestSort(listings) : listings) covered.add(listing);
  }
  return covered.size > 0 ? menu.filter((listing) => covered.has(listing)) : [];
}

/** A menu may put "$45 quarters" on every weight of a strain. The words then say which of them it is for. */
export function isForSize({ sizes }: Offer, { category, size }: ItemFacts): boolean {
  return category !== 'flower' || sizes.length === 0 || sizes.includes(size);
}
