import { Answers } from '@eighth-mile/core';
import type { Catalog } from '../catalog/database';
import { isSample } from '../catalog/sample-mark';
import { MarketIndex } from '../catalog/search/market-index';

export interface ServedMarket {
  db: Catalog;
  index: MarketIndex;
  answers: Answers;
  sample: boolean;
}

export function marketOf(db: Catalog): ServedMarket {
  // The index holds what it reads, so SQLite's own 16 MB of pages would be a second copy.
  db.pragma('cache_size = -1000');
  const index = new MarketIndex(db);
  return { db, index, answers: new Answers((now) => index.at(now)), sample: isSample(db) };
}
