import { compareIds, type NearCard } from '@eighth-mile/core';
import TinyQueue from 'tinyqueue';
import type { RankedCards } from './store-index';

export interface FeedReader {
  feed: RankedCards;
  distanceMi: number;
  place: number;
  rank: number;
}

const idAt = ({ feed, place }: FeedReader): string => feed.cards[place]?.id ?? '';
const compare = (a: FeedReader, b: FeedReader): number =>
  a.rank - b.rank || a.distanceMi - b.distanceMi || compareIds(idAt(a), idAt(b));

/** One page of the stores' sorted feeds read as one, without sorting what lies past the page. */
export function mergeFeeds(readers: FeedReader[], offset: number, count: number): NearCard[] {
  const queue = new TinyQueue(readers, compare);
  const page: NearCard[] = [];
  for (let passed = 0; page.length < count; passed++) {
    const reader = queue.pop();
    const card = reader?.feed.cards[reader.place];
    if (!reader || !card) break;
    if (passed >= offset) page.push({ card, distanceMi: reader.distanceMi });
    const rank = reader.feed.ranks[++reader.place];
    if (rank === undefined) continue;
    reader.rank = rank;
    queue.push(reader);
  }
  return page;
}
