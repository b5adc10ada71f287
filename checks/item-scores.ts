import { join } from 'node:path';
import type { ItemFacts, ItemText } from '@eighth-mile/core';
import type { Catalog } from '../catalog/database';
import { readInput } from '../collector/files/input';
import { readTable } from '../collector/files/table';
import type { Score } from './score';

const COLUMNS = ['store', 'item_id', 'category', 'grams', 'mg'] as const;
type Label = Record<(typeof COLUMNS)[number], string>;

const UNSCORED = '?';
const GRAMS_TOLERANCE = 0.02;
const MG_TOLERANCE = 0.1;

const isNear = (read: number | null, label: string, tolerance: number): boolean =>
  read !== null && Math.abs(read - Number(label)) <= Number(label) * tolerance;

function hasLabelledSize({ sizeGrams, sizeMg }: ItemFacts, { grams, mg }: Label): boolean {
  if (grams !== 'none') return isNear(sizeGrams, grams, GRAMS_TOLERANCE);
  return sizeGrams === null && (mg === '' || isNear(sizeMg, mg, MG_TOLERANCE));
}

/** Holds a catalog's stored facts against the market's labels.csv. A labelled item that is not listed is a miss. */
export function scoreItems(db: Catalog, marketDir: string): Score[] {
  const { rows } = readTable(readInput(join(marketDir, 'labels.csv')), { required: COLUMNS });
  const labels = rows.map(({ cells }) => cells);
  const latest = db.prepare<[string, string], { menu_text: string; facts: string }>(
    'SELECT menu_text, facts FROM checked_listings WHERE store_id = ? AND item_id = ? ORDER BY checked_at DESC, id',
  );

  function score(name: string, scored: Label[], isRight: (facts: ItemFacts, label: Label) => boolean): Score {
    const misses = scored.flatMap((label) => {
      const row = latest.get(label.store, label.item_id);
      if (!row) return `${label.store} ${label.item_id}: not listed`;
      const facts = JSON.parse(row.facts) as ItemFacts;
      if (isRight(facts, label)) return [];
      const text = JSON.parse(row.menu_text) as ItemText;
      const expected = `${label.category} ${label.mg ? `${label.mg}mg` : `${label.grams} g`}`;
      return `${label.store} ${text.name}: read ${facts.category} ${facts.size}, labelled ${expected}`;
    });
    return { name, right: scored.length - misses.length, total: scored.length, misses };
  }

  return [
    score(
      'Sizes',
      labels.filter(({ grams, mg }) => grams !== UNSCORED && mg !== UNSCORED),
      hasLabelledSize,
    ),
    score(
      'Categories',
      labels.filter(({ category }) => category !== UNSCORED),
      (facts, label) => facts.category === label.category,
    ),
  ];
}
