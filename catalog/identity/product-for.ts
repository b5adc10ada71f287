import { type ItemFacts, type ItemText } from '@eighth-mile/core';
import type { Catalog } from '../database';
import { describe, isBrand } from './describe';
import { statementsOf } from './statements';

/** The product of listings described just so, or a new one until `reconcileProducts` finds it a match. */
export function productFor(db: Catalog, storeId: string, text: ItemText, facts: ItemFacts): number {
  const sql = statementsOf(db);
  const description = describe(storeId, text, facts);
  const json = JSON.stringify(description);
  const known = sql.findDescription.get(json);
  const id = known?.id ?? Number(sql.addDescription.run(json, facts.category).lastInsertRowid);
  // Any name seen so far may mention a brand that is new to us.
  if (
    !known &&
    isBrand(description.source) &&
    sql.addBrand.run(description.source, facts.category).changes > 0
  )
    sql.setPlacedThrough.run(0);
  if (sql.addSighting.run(id, storeId, facts.size).changes > 0 && known?.maker)
    sql.unsettle.run(known.maker, facts.category);
  return known?.productId ?? id;
}
