import { z } from 'zod';
import type { Candidate } from '../reading';
import { dollars, filledText, flag, identifier, listOf, optionalText, text } from '../replies';
import { offersOn, specialData, type SpecialsContext } from './specials';

const NOT_PARALLEL = 'is not as long as Options';
const stock = z.number().nullish();

export const productShape = z
  .object({
    id: identifier,
    DispensaryID: identifier.nullish(),
    Name: filledText,
    cName: optionalText,
    brandName: optionalText,
    type: text,
    subcategory: optionalText,
    strainType: optionalText,
    Status: optionalText,
    medicalOnly: flag,
    comingSoon: flag,
    Options: z.array(text),
    recPrices: z.array(dollars.nullable()).nullable(),
    recSpecialPrices: z.array(dollars.nullable()).nullable(),
    optionsBelowThreshold: listOf(text),
    manualInventory: listOf(z.object({ option: optionalText, inventory: stock })),
    POSMetaData: z
      .object({ children: listOf(z.object({ option: optionalText, quantityAvailable: stock })) })
      .nullish(),
    specialData,
  })
  .superRefine((product, context) => {
    for (const field of ['recPrices', 'recSpecialPrices'] as const) {
      const length = product[field]?.length;
      if (length && length !== product.Options.length)
        context.addIssue({ code: 'custom', path: [field], message: NOT_PARALLEL });
    }
  });
export type Product = z.output<typeof productShape>;

/** No stock figure does not mean sold out. */
function isSoldOut(product: Product, option: string): boolean {
  if (product.comingSoon || (product.Status ?? 'Active') !== 'Active') return true;
  const counts = [
    ...product.manualInventory.filter((one) => one.option === option).map((one) => one.inventory),
    ...(product.POSMetaData?.children
      .filter((one) => one.option === option)
      .map((one) => one.quantityAvailable) ?? []),
  ];
  const isOut = counts.length > 0 && counts.every((count) => (count ?? 1) <= 0);
  return isOut || product.optionsBelowThreshold.includes(option);
}

export function sizesOf(product: Product, storePage: string | null, context: SpecialsContext): Candidate[] {
  return (product.Options.length > 0 ? product.Options : ['']).map((option, at) => {
    const regular = product.recPrices?.[at] ?? null;
    const special = product.recSpecialPrices?.[at];
    const salePrice = regular && special && special < regular ? special : null;
    return {
      itemId: product.id,
      variantId: null,
      name: product.Name,
      brand: product.brandName,
      category: product.type,
      subcategory: product.subcategory,
      strain: null,
      strainType: product.strainType === 'N/A' ? null : product.strainType,
      sizeLabel: option || null,
      thcMg: null,
      priceCents: salePrice ?? regular,
      originalPriceCents: regular,
      url: storePage && product.cName && `${storePage}/product/${encodeURIComponent(product.cName)}`,
      offers: regular ? offersOn({ option, regular, salePrice }, product.specialData, context) : [],
      medicalOnly: product.medicalOnly ?? false,
      soldOut: isSoldOut(product, option),
    };
  });
}
