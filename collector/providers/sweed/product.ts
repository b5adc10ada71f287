import { foldText } from '@eighth-mile/core';
import { z } from 'zod';
import type { Candidate } from '../reading';
import { dollars, filledText, identifier, listOf, named, numeric, optionalText } from '../replies';
import { offerOf, promoShape, type PromoContext } from './promos';

const variantShape = z.object({
  id: identifier,
  name: optionalText,
  price: dollars.nullable(),
  promoPrice: dollars.nullable(),
  unitSize: z.object({ value: numeric, unitAbbr: filledText }).nullish(),
  unitsInPackage: numeric.nullish(),
  availableQty: z.number().nullish(),
  saleType: z.enum(['Both', 'Recreational', 'Medical']).nullish(),
  promos: listOf(promoShape),
});
type Variant = z.output<typeof variantShape>;

export const productShape = z.object({
  id: identifier,
  name: filledText,
  brand: named,
  category: z.object({ id: identifier.nullish(), name: filledText }),
  subcategory: named,
  productType: named,
  strain: z.object({ name: optionalText, prevalence: named }).nullish(),
  variants: z.array(variantShape),
});
export type Product = z.output<typeof productShape>;

const slugOf = (text: string): string => (foldText(text).match(/[a-z\d]+/g) ?? []).join('-');

/** `unitSize` is per piece. */
function packageSize({ unitSize, unitsInPackage, name }: Variant): Pick<Candidate, 'sizeLabel' | 'thcMg'> {
  const unit = unitSize?.unitAbbr.toLowerCase();
  const total = Number(((unitSize?.value ?? 0) * (unitsInPackage || 1)).toFixed(2));
  if (!total || (unit !== 'g' && unit !== 'mg')) return { sizeLabel: name, thcMg: null };
  return { sizeLabel: `${total}${unit}`, thcMg: unit === 'mg' ? total : null };
}

/** Names are often a bare strain, so "Live Resin Cartridge" or "Popcorn" is said only in these two fields. */
function kindOf({ subcategory, productType }: Product): string | null {
  const [broad, narrow] = [subcategory?.name ?? '', productType?.name ?? ''];
  return (narrow.includes(broad) ? narrow : `${broad} ${narrow}`.trim()) || null;
}

export function sizesOf(product: Product, storePage: string | null, context: PromoContext): Candidate[] {
  const { category, name } = product;
  const shelf =
    storePage && category.id && `${storePage}/recreational/menu/${slugOf(`${category.name} ${category.id}`)}`;
  return product.variants.map((variant) => {
    const { price, promoPrice } = variant;
    const salePrice = price && promoPrice && promoPrice < price ? promoPrice : null;
    return {
      itemId: product.id,
      variantId: variant.id,
      name,
      brand: product.brand?.name ?? null,
      category: category.name,
      subcategory: kindOf(product),
      strain: product.strain?.name ?? null,
      strainType: product.strain?.prevalence?.name ?? null,
      ...packageSize(variant),
      priceCents: salePrice ?? price,
      originalPriceCents: price,
      url: shelf
        ? `${shelf}/${slugOf(`${name} ${variant.name ?? ''} ${variant.id}`)}?stockType=Default`
        : null,
      offers: variant.promos.flatMap((promo) => offerOf(promo, salePrice !== null, context)),
      medicalOnly: variant.saleType === 'Medical',
      soldOut: (variant.availableQty ?? 1) <= 0,
    };
  });
}
