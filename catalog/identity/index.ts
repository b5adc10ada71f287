import { wordsOf, type ItemFacts, type ItemText } from '@eighth-mile/core';
import type { Catalog } from '../database';

export function productFor(db: Catalog, storeId: string, text: ItemText, facts: ItemFacts): number {
  const maker = text.brand === null ? `@${storeId}` : wordsOf(text.brand).join('');
  const key = [maker, facts.category, facts.grade, ...wordsOf(facts.name).sort()].join(' ');
  const known = db.prepare<[string], number>('SELECT id FROM products WHERE key = ?').pluck().get(key);
  return known ?? Number(db.prepare('INSERT INTO products (key) VALUES (?)').run(key).lastInsertRowid);
}

export function reconcileProducts(_db: Catalog): { merged: number } {
  return { merged: 0 };
}
