import { groupBy, dayOf, type ItemFacts, type ItemText } from '@eighth-mile/core';
import { decodeHistory } from '../history-column';
import { attributesAgree } from './attributes';
import { cluster, type Spelling } from './cluster';
import { describe, type Description } from './describe';
import type { Place } from './makers';
import type { DescriptionRow, ListingRow, Range, Statements } from './statements';

type StoredSpelling = Spelling & Pick<DescriptionRow, 'id' | 'productId' | 'description'>;

const descriptionOf = ({ storeId, menuText, facts }: ListingRow): string =>
  JSON.stringify(describe(storeId, JSON.parse(menuText) as ItemText, JSON.parse(facts) as ItemFacts));

const firstDayOf = ({ history, checkedAt }: ListingRow): number =>
  decodeHistory(history, checkedAt)[0]?.firstDay ?? Infinity;

/** A store that renamed or replaced an item has had both, but never listed them at once. */
function listedAtOnce(sql: Statements, storeId: string, a: StoredSpelling, b: StoredSpelling): boolean {
  const listingsOf = ({ productId, description }: StoredSpelling): ListingRow[] =>
    sql.listingsAtStore.all(productId, storeId).filter((row) => descriptionOf(row) === description);
  const others = listingsOf(b);
  return listingsOf(a).some((one) =>
    others.some(
      (other) => firstDayOf(one) <= dayOf(other.checkedAt) && firstDayOf(other) <= dayOf(one.checkedAt),
    ),
  );
}

function listedTogether(
  sql: Statements,
  some: readonly StoredSpelling[],
  others: readonly StoredSpelling[],
): boolean {
  const sightingsOf = (spellings: readonly StoredSpelling[]) =>
    spellings.flatMap((spelling) =>
      sql.sightings
        .all(spelling.id)
        .map(({ storeId, size }) => ({ spelling, storeId, spot: `${storeId} ${size}` })),
    );
  const bySpot = groupBy(sightingsOf(some), ({ spot }) => spot);
  return sightingsOf(others).some(({ spelling: b, storeId, spot }) =>
    bySpot.get(spot)?.some(({ spelling: a }) => attributesAgree(a, b) && listedAtOnce(sql, storeId, a, b)),
  );
}

/** Sends the listings of changed products after their descriptions. `moves` has where each product's went. */
function moveListings(sql: Statements, moves: Map<number, Set<number>>, changedStores: Set<string>): void {
  for (const [from, [only, another]] of moves) {
    const movesWhole = another === undefined && !sql.isInUse.get({ id: from });
    if (only !== undefined && movesWhole) {
      for (const storeId of sql.moveListings.all(only, from)) changedStores.add(storeId);
      continue;
    }
    for (const row of sql.listingsOf.all(from)) {
      const to = sql.findDescription.get(descriptionOf(row))?.productId ?? from;
      if (to === from) continue;
      sql.moveListing.run(to, row.id);
      changedStores.add(row.storeId);
    }
  }
}

/**
 * Works a range's products out afresh, so that the order in which menus came makes no difference and a match that
 * new evidence contradicts is undone. Returns how many products were merged into older ones.
 */
export function settleRange(sql: Statements, range: Range, place: Place, changedStores: Set<string>): number {
  const spellings = sql.inRange.all(range).map((row): StoredSpelling => {
    const description = JSON.parse(row.description) as Description;
    return { ...row, ...description, ...place(description) };
  });
  const moves = new Map<number, Set<number>>();
  let merged = 0;
  for (const product of cluster(spellings, (a, b) => listedTogether(sql, a, b))) {
    const oldest = product.reduce((least, { id }) => Math.min(least, id), Infinity);
    for (const { id, productId } of product) {
      if (productId === oldest) continue;
      sql.setProduct.run(oldest, id);
      moves.set(productId, (moves.get(productId) ?? new Set<number>()).add(oldest));
      if (productId === id) merged++;
    }
  }
  moveListings(sql, moves, changedStores);
  sql.settle.run(range);
  return merged;
}
