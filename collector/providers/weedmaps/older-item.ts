import { exactPriceUnder, type Cents } from '@eighth-mile/core';
import { z } from 'zod';
import { dollars, filledText, flag, identifier, listOf, named, numeric, optionalText } from '../replies';
import { BY_THE_PIECE, type WeedmapsItem } from './item';

const FIXED_SIZES = {
  price_unit: null,
  price_half_gram: '1/2 g',
  price_gram: '1 g',
  price_two_grams: '2 g',
  price_eighth: '1/8 oz',
  price_quarter: '1/4 oz',
  price_half_ounce: '1/2 oz',
  price_ounce: '1 oz',
};
/** Some stores enter grams under the unit mg, so that 100 mg reads 0.1. */
const LEAST_DOSE_MG = 2;

const stock = z.number().nullish();

const shape = z.object({
  id: identifier,
  attributes: z.object({
    name: filledText,
    category_name: optionalText,
    sub_category: named,
    brand_name: optionalText,
    genetics: optionalText,
    license_type: optionalText,
    is_published: flag,
    inventory_quantity: stock,
    prices: z.object(Object.fromEntries(Object.keys(FIXED_SIZES).map((key) => [key, dollars.nullish()]))),
    variants: listOf(
      z.object({
        label: filledText,
        price: z.object({ amount: dollars, currency: z.literal('USD').optional() }),
        inventory_quantity: stock,
      }),
    ),
    sale: z.object({ type: z.literal('percentage'), amount: numeric.pipe(z.number().max(100)) }).nullish(),
    measurements: listOf(z.object({ name: optionalText, unit: optionalText, value: numeric.catch(0) })),
  }),
  links: z.object({ self: optionalText, order: optionalText }).nullish(),
  relationships: z
    .object({ listing: z.object({ data: z.object({ id: identifier }).nullish() }).nullish() })
    .nullish(),
});

interface Size {
  label: string | null;
  cents: Cents | null;
  left?: number | null;
}

/** `variants` has the sizes that the fixed fields have no name for, such as 2.5 g. A fixed price of 0 is not sold. */
function sizesOf({ variants, prices }: z.output<typeof shape>['attributes']): Size[] {
  const fixed = Object.entries(FIXED_SIZES)
    .map(([key, label]) => ({ label, cents: prices[key] ?? 0 }))
    .filter(({ cents, label }) => cents > 0 && (label === null || variants.length === 0));
  const listed = variants.map((one) => ({
    label: one.label,
    cents: one.price.amount,
    left: one.inventory_quantity,
  }));
  const sizes = [...fixed, ...listed];
  return sizes.length > 0 ? sizes : [{ label: null, cents: null }];
}

/** An item of `/wm/v1`. Its prices are before the sale. */
export const olderItem = shape.transform(({ id, attributes: item, links, relationships }): WeedmapsItem => {
  const dose = item.measurements.find(({ name, unit }) => name === 'THC' && unit === 'mg')?.value ?? 0;
  const afterSale = (cents: Cents): Cents =>
    Math.round(exactPriceUnder({ kind: 'percentOff', percent: item.sale?.amount ?? 0 }, cents));
  const storeSlug = /^\/dispensaries\/([^/]+)/.exec(links?.self ?? '')?.[1];
  return {
    id,
    slug: null,
    storeNames: [storeSlug, relationships?.listing?.data?.id].filter((name) => name !== undefined),
    dealIds: [],
    dealTitle: null,
    sizes: sizesOf(item).map(({ label, cents, left }) => ({
      itemId: id,
      variantId: label === null ? BY_THE_PIECE : null,
      name: item.name,
      brand: item.brand_name,
      category: item.category_name ?? '',
      subcategory: item.sub_category?.name ?? null,
      strain: null,
      strainType: item.genetics,
      sizeLabel: label,
      thcMg: dose >= LEAST_DOSE_MG ? dose : null,
      priceCents: cents === null ? null : afterSale(cents),
      originalPriceCents: cents,
      url: links?.order ?? null,
      offers: [],
      medicalOnly: item.license_type === 'medical',
      soldOut: item.is_published === false || (left ?? item.inventory_quantity ?? 1) <= 0,
    })),
  };
});
