import { join } from 'node:path';
import type { Catalog } from '../catalog/database';
import { readInput } from '../collector/files/input';
import { readTable } from '../collector/files/table';
import type { Score } from './score';

interface Item {
  storeId: string;
  productId: number;
  name: string;
}

type FindItem = (storeId?: string, itemId?: string) => Item | undefined;

function itemFinder(db: Catalog): FindItem {
  const select = db.prepare<[string, string], Item>(
    `SELECT store_id AS storeId, product_id AS productId, menu_text ->> 'name' AS name
     FROM checked_listings WHERE store_id = ? AND item_id = ? ORDER BY checked_at DESC, id LIMIT 1`,
  );
  return (storeId = '', itemId = '') => select.get(storeId, itemId);
}

const nameOf = (item: Item | undefined): string => (item ? `${item.storeId} "${item.name}"` : 'no listing');

/** A labelled item that became no listing counts against its pairs. */
function scoreRecall(file: string, find: FindItem): Score {
  const groups = new Map<string | undefined, { store?: string; item?: Item }[]>();
  const misses: string[] = [];
  let total = 0;
  for (const { cells } of readTable(readInput(file), { required: ['store', 'item_id', 'group'] }).rows) {
    const item = find(cells.store, cells.item_id);
    const earlier = groups.get(cells.group) ?? [];
    for (const other of earlier.filter(({ store }) => store !== cells.store)) {
      total++;
      if (!item || item.productId !== other.item?.productId)
        misses.push(`${nameOf(other.item)} is not joined with ${nameOf(item)}`);
    }
    groups.set(cells.group, [...earlier, { store: cells.store, item }]);
  }
  return { name: 'Same-product pairs joined', right: total - misses.length, total, misses };
}

function scoreLookAlikes(file: string, find: FindItem): Score {
  const { rows } = readTable(readInput(file), {
    required: ['store_a', 'item_a', 'store_b', 'item_b', 'why'],
  });
  const misses = rows.flatMap(({ cells }) => {
    const a = find(cells.store_a, cells.item_a);
    const b = find(cells.store_b, cells.item_b);
    return a && b && a.productId !== b.productId
      ? []
      : [`${nameOf(a)} and ${nameOf(b)} differ in ${cells.why}`];
  });
  return {
    name: 'Look-alike pairs kept apart',
    right: rows.length - misses.length,
    total: rows.length,
    misses,
  };
}

/** Scores an imported, reconciled catalog against the labelled pairs in `marketDir`. */
export function scoreIdentity(db: Catalog, marketDir: string): Score[] {
  const find = itemFinder(db);
  return [
    scoreRecall(join(marketDir, 'same-product.csv'), find),
    scoreLookAlikes(join(marketDir, 'different-products.csv'), find),
  ];
}
