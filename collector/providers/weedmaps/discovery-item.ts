import { z } from 'zod';
import { dollars, filledText, identifier, listOf, named, numeric, optionalText } from '../replies';
import { BY_THE_PIECE, type WeedmapsItem } from './item';

const tier = z.object({
  label: filledText,
  price: dollars.nullable(),
  original_price: dollars.nullish(),
  compliance_net_mg: numeric.nullish(),
});
type Tier = z.output<typeof tier>;

/** Each key holds a tier or a list of tiers, but for `grams_per_eighth`, which is no price. */
const tiersByUnit = z.preprocess(
  (prices) => {
    if (typeof prices !== 'object' || prices === null) return prices;
    const priced = Object.entries(prices).filter(([unit]) => unit !== 'grams_per_eighth');
    return Object.fromEntries(priced.map(([unit, tiers]) => [unit, [tiers ?? []].flat()]));
  },
  z.record(z.string(), z.array(tier)).nullish(),
);

const shape = z
  .object({
    id: identifier,
    name: filledText,
    slug: optionalText,
    menu_id: identifier.nullish(),
    license_type: optionalText,
    brand_endorsement: z.object({ brand_name: optionalText }).nullish(),
    category: named,
    edge_category: z
      .object({ name: filledText, ancestors: listOf(z.object({ name: filledText })) })
      .nullish(),
    genetics_tag: named,
    prices: tiersByUnit.optional(),
    price: tier.nullish(),
    deal_ids: listOf(identifier),
    current_deal_title: optionalText,
  })
  .refine((item) => item.prices !== undefined || item.price !== undefined, {
    path: ['prices'],
    error: 'is missing',
  });

const TOP_CATEGORY =
  /^(flower|vape pens|concentrates|edibles|drinks|topicals|wellness|gear|cultivation|other)$/i;
const NO_TIER: Tier = { label: BY_THE_PIECE, price: null };

/** An item of `/discovery/v1`. Its prices are after the sale. */
export const discoveryItem = shape.transform((item): WeedmapsItem => {
  // `category` says "Indica" for any flower, so it is the last resort.
  const edge = item.edge_category;
  const ancestors = edge?.ancestors.map(({ name }) => name) ?? [];
  const category =
    ancestors.find((name) => TOP_CATEGORY.test(name)) ??
    ancestors[0] ??
    edge?.name ??
    item.category?.name ??
    '';
  const kinds = [...ancestors, edge?.name].filter((name) => name && name !== category);
  const tiers = Object.values(item.prices ?? {}).flat();

  return {
    id: item.id,
    slug: item.slug,
    storeNames: item.menu_id ? [item.menu_id] : [],
    dealIds: item.deal_ids,
    dealTitle: item.current_deal_title,
    sizes: (tiers.length > 0 ? tiers : [item.price ?? NO_TIER]).map((size) => {
      const byThePiece = size.label.toLowerCase() === BY_THE_PIECE;
      const netMg = size.compliance_net_mg || null;
      const weight = netMg && /^flower$/i.test(category) ? `${netMg / 1000} g` : null;
      return {
        itemId: item.id,
        variantId: byThePiece ? BY_THE_PIECE : null,
        name: item.name,
        brand: item.brand_endorsement?.brand_name ?? null,
        category,
        subcategory: kinds.join(' ') || null,
        strain: null,
        strainType: item.genetics_tag?.name ?? null,
        sizeLabel: byThePiece ? weight : size.label,
        thcMg: /^(edible|drink)s?$/i.test(category) ? netMg : null,
        priceCents: size.price,
        originalPriceCents: size.original_price ?? null,
        url: null,
        offers: [],
        medicalOnly: item.license_type === 'medical',
      };
    }),
  };
});
