import type { MenuItem } from '@eighth-mile/core';
import { applyMenu } from '../../apply-menu';
import { openCatalog } from '../../database';
import { saveStores } from '../../stores';
import { item, jan, menu, store } from '../../testing/shop';
import { reconcileProducts } from '..';

export const goods =
  (category: string, sizeLabel: string | null) =>
  (name: string, brand: string | null = 'Quiet Acre', rest: Partial<MenuItem> = {}) =>
    item(name, 20, { itemId: `${brand} ${name}`, category, sizeLabel, brand, ...rest });

export const flower = goods('Flower', '3.5g');
export const joint = goods('Pre-Rolls', '1g');
export const vape = goods('Vapes', '1g');
export const dab = goods('Concentrates', '1g');
export const edible = goods('Edibles', '200mg');

/** A real catalog, in memory, with stores a to f. */
export function openMarket() {
  const db = openCatalog(':memory:');
  saveStores(
    db,
    [...'abcdef'].map((id) => store(id, 1)),
  );
  const list = (storeId: string, items: MenuItem[], day = 4) => applyMenu(db, storeId, menu(items), jan(day));
  return {
    db,
    list,
    /** Lists and reconciles. */
    read: (storeId: string, items: MenuItem[], day = 4) => {
      list(storeId, items, day);
      return reconcileProducts(db);
    },
    idOf: (storeId: string, { itemId }: MenuItem) =>
      db
        .prepare('SELECT product_id FROM listings WHERE store_id = ? AND item_id = ?')
        .pluck()
        .get(storeId, itemId) as number,
    /** Which listings are one product, whatever the ids. */
    products: () =>
      db
        .prepare(
          `SELECT group_concat(store_id || ' ' || item_id, ' = ' ORDER BY store_id, item_id)
           FROM listings GROUP BY product_id ORDER BY 1`,
        )
        .pluck()
        .all() as string[],
  };
}
