import { seededRandom, type Cents, type ItemText } from '@eighth-mile/core';
import { seedOf, shuffled } from './chance';
import { KINDS, STRAIN_TYPES, type Kind } from './kinds';
import type { SampleStore } from './stores';

/** What a store carries, whatever the date. */
export interface Stocked {
  itemId: string;
  text: ItemText;
  kind: Kind;
  brand: string;
  baseCents: Cents;
  /** Listings with one seed move in price together. */
  priceSeed: number;
}

const VARIETIES_A_LINE = 18;

type NameStyle = (brand: string, variety: string, form: string, size: string) => string;
const NAME_STYLES: NameStyle[] = [
  (brand, variety, form, size) => `${brand} - ${variety} ${form} ${size}`,
  (brand, variety, form) => `${variety} | ${brand} | ${form}`,
  (_brand, variety, form) => `${variety} ${form}`,
  (brand, variety, form, size) => `${brand} ${variety} ${form} ${size}`,
  (brand, variety, form, size) => `${brand} | ${variety} ${form} ${size && `| ${size}`}`,
];

/** One brand's products of one kind. Every store buys from the same lines. */
function lineOf(kind: Kind, brand: string): { seed: number; tier: number; varieties: string[] } {
  const seed = seedOf(KINDS.indexOf(kind), kind.brands.indexOf(brand));
  const random = seededRandom(seed);
  return {
    seed,
    tier: random.next(),
    varieties: shuffled(kind.varieties, random).slice(0, VARIETIES_A_LINE),
  };
}

export function assortmentOf(store: SampleStore, count: number): Stocked[] {
  const random = seededRandom(seedOf(store.seed, 1));
  const nameOf = random.pick(NAME_STYLES);
  const markup = 0.92 + random.next() * 0.25;
  const listingsALine = Math.min(VARIETIES_A_LINE, Math.ceil(count / 45));
  const lines = KINDS.flatMap((kind) =>
    shuffled(kind.brands, random).map((brand, round) => ({ kind, brand, round })),
  );

  const stocked: Stocked[] = [];
  for (const { kind, brand } of lines.sort((a, b) => a.round - b.round)) {
    const line = lineOf(kind, brand);
    const lineMarkup = markup * (0.92 + random.next() * 0.2);
    const carried = shuffled(line.varieties, random).slice(
      0,
      Math.ceil(listingsALine / Math.sqrt(kind.sizes.length)),
    );
    for (const variety of carried) {
      const number = kind.varieties.indexOf(variety);
      const strainType = STRAIN_TYPES.get(variety) ?? null;
      // Flower is priced strain by strain, and the rest line by line.
      const byStrain = kind.shelf === 'Flower';
      const priceSeed = seedOf(store.seed, line.seed, byStrain ? number : 0);
      const tier = byStrain ? line.tier * 0.7 + seededRandom(line.seed + number).next() * 0.3 : line.tier;
      for (const [sizeLabel, low, high] of kind.sizes) {
        const name = nameOf(brand, variety, kind.form, kind.sizes.length > 1 ? '' : (sizeLabel ?? '')).trim();
        stocked.push({
          itemId: `${line.seed.toString(36)}-${number}`,
          text: {
            name,
            brand,
            category: kind.shelf,
            subcategory: null,
            strain: strainType && variety,
            strainType,
            sizeLabel,
            thcMg: null,
          },
          kind,
          brand,
          baseCents: 100 * low * (high / low) ** tier * lineMarkup,
          priceSeed,
        });
      }
    }
    if (stocked.length >= count) return stocked.slice(0, count);
  }
  throw new RangeError(`A sample store carries at most ${stocked.length} listings`);
}
