import { CATEGORIES, CATEGORY_LABELS, type Category, type StoresRequest } from '@eighth-mile/core';
import { boolean, object, string } from 'yup';

export const SIZES: Record<Category, readonly string[]> = {
  flower: ['1g', '3.5g', '7g', '14g', '28g'],
  preroll: ['1g', '2.5g', '3.5g', '7g', '14g', '28g'],
  vape: ['0.5g', '1g', '2g', '3g'],
  edible: ['100mg', '200mg'],
  concentrate: ['1g', '3.5g', '7g', '14g', '28g'],
  topical: [],
  other: [],
};

export interface MapFilter {
  category: Category;
  /** Each category keeps its own size. Null is any size. */
  sizes: Record<Category, string | null>;
  noShake: boolean;
  openNow: boolean;
}

/** Each category opens on its commonest size, so that pins compare like with like. */
export const DEFAULT_FILTER: MapFilter = {
  category: 'flower',
  sizes: {
    flower: '3.5g',
    preroll: '1g',
    vape: '1g',
    edible: '200mg',
    concentrate: '1g',
    topical: null,
    other: null,
  },
  noShake: false,
  openNow: false,
};

const schema = object({
  category: string().oneOf(CATEGORIES).defined(),
  sizes: object(
    Object.fromEntries(
      CATEGORIES.map((category) => [category, string().oneOf(SIZES[category]).nullable().defined()]),
    ),
  ).defined(),
  noShake: boolean().defined(),
  openNow: boolean().defined(),
}).defined();

export function readFilter(saved: unknown): MapFilter {
  return schema.isValidSync(saved, { strict: true }) ? (saved as MapFilter) : DEFAULT_FILTER;
}

export type StoresFilter = Pick<StoresRequest, 'category' | 'size' | 'noShake' | 'q'>;

/** A question replaces the chips, so that the map answers exactly what Ask answered. */
export function toStoresFilter(
  { category, sizes, noShake }: MapFilter,
  question: string | null,
): StoresFilter {
  if (question !== null) return { q: question };
  return {
    category,
    size: sizes[category] ?? undefined,
    noShake: (category === 'flower' && noShake) || undefined,
  };
}

/** "Flower · 3.5g · no shake", or the question in quotes. */
export function describeFilter({ category, size, noShake, q }: StoresFilter): string {
  if (q !== undefined) return `“${q}”`;
  return [category && CATEGORY_LABELS[category], size, noShake && 'no shake'].filter(Boolean).join(' · ');
}
