import { Answers, type Instant, type MarketView } from '@eighth-mile/core';
import type { Catalog } from '../catalog/database';
import { isSample } from '../catalog/sample-mark';
import { MarketIndex } from '../catalog/search/market-index';

export interface ServedMarket {
  db: Catalog;
  index: MarketIndex;
  viewAt: (now: Instant) => MarketView;
  answers: Answers;
  sample: boolean;
}

/** The requests read in one turn of the event loop had all arrived when it began, so one look for changes serves them. */
function lookingOncePerTurn(index: MarketIndex): ServedMarket['viewAt'] {
  let looked = false;
  return (now) => {
    if (looked && index.holdsAt(now)) return index;
    index.at(now);
    looked = true;
    setImmediate(() => (looked = false));
    return index;
  };
}

export function marketOf(db: Catalog): ServedMarket {
  const index = new MarketIndex(db);
  const viewAt = lookingOncePerTurn(index);
  return { db, index, viewAt, answers: new Answers(viewAt), sample: isSample(db) };
}
