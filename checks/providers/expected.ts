/** The prices in a raw reply, worked out with none of the readers' code. Each is "item id: dollars". */

type Json = Record<string, unknown>;

export function at<T = Json>(json: unknown, path: string): T {
  return path.split('.').reduce((inner, key) => (inner as Json | null)?.[key], json) as T;
}

const entry = (id: unknown, dollars: number): string[] =>
  dollars > 0 ? [`${String(id)}: ${(Math.round(dollars * 100 + 1e-6) / 100).toFixed(2)}`] : [];

export function dutchiePrices(products: Json[]): string[] {
  return products.flatMap((product) =>
    at<number[]>(product, 'recPrices').flatMap((price, size) =>
      entry(product.id, Math.min(price, ...at<number[]>(product, 'recSpecialPrices').slice(size, size + 1))),
    ),
  );
}

/** From the headline `price`, where the reader goes by `prices` if it can. */
export function discoveryPrices(items: Json[]): string[] {
  return items.flatMap((item) => entry(item.id, at<number>(item, 'price.price')));
}

/** From the fixed fields, where the reader goes by `variants`; those add only the sizes that have no field. */
export function olderPrices(items: Json[]): string[] {
  return items.flatMap((item) => {
    if (at<string>(item, 'attributes.license_type') === 'medical') return [];
    if (/medical only/i.test(at<string>(item, 'attributes.name'))) return [];
    const fixed = Object.values(at(item, 'attributes.prices')).filter((price) => typeof price === 'number');
    const odd = at<Json[]>(item, 'attributes.variants')
      .filter(({ label }) => !/^(1\/[248] oz|1 oz|1\/2 g|[12] g)$/.test(String(label)))
      .map((variant) => Number(at(variant, 'price.amount')));
    const share = 1 - (at<number | undefined>(item, 'attributes.sale.amount') ?? 0) / 100;
    return [...fixed, ...odd].flatMap((price) => entry(item.id, price * share));
  });
}

export function sweedPrices(products: Json[]): string[] {
  return products.flatMap((product) =>
    at<Json[]>(product, 'variants').flatMap(({ price, promoPrice }) =>
      entry(product.id, Number(promoPrice ?? price)),
    ),
  );
}

/** The market's files have the id first, and the price and original price last. */
export function csvPrices(text: string): string[] {
  const rows = text.trim().split(/\r?\n/).slice(1);
  return rows.map((row) => row.split(',')).flatMap((cells) => entry(cells[0], Number(cells.at(-2))));
}

/** Undoes a scraper's joining of keys with `_`, for the fields that make up a menu item. */
export function unflattenItem(row: Json): Json {
  const group = (prefix: string): Json | null => {
    const fields = Object.entries(row).filter(([key, value]) => key.startsWith(prefix) && value !== null);
    return fields.length > 0
      ? Object.fromEntries(fields.map(([key, value]) => [key.slice(prefix.length), value]))
      : null;
  };
  const listed = (prefix: string): Json[] =>
    [group(`${prefix}_1_`), group(`${prefix}_2_`)].filter((one) => one !== null);
  return {
    ...row,
    brand_endorsement: group('brand_endorsement_'),
    edge_category: { ...group('edge_category_'), ancestors: listed('edge_category_ancestors') },
    deal_ids: row.deal_ids ? [row.deal_ids] : [],
    price: group('price_'),
    prices: {
      grams_per_eighth: row.prices_grams_per_eighth,
      unit: group('prices_unit_'),
      ounce: listed('prices_ounce'),
    },
  };
}
