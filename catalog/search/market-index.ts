import {
  entriesWithId,
  retiredEntry,
  type Entry,
  type Feed,
  type Filter,
  type Found,
  type Instant,
  type Lexicon,
  type MarketView,
  type NearCard,
  type Order,
  type Reach,
  type Shelf,
} from '@eighth-mile/core';
import type { Statement } from 'better-sqlite3';
import type { Catalog } from '../database';
import { loadListing, loadStock, storeIdOf } from '../stock';
import { visibleRevisions } from '../stores';
import { Keys } from './keys';
import { MarketFeeds } from './market-feeds';
import { MarketSearch } from './market-search';
import { StoreIndex } from './store-index';
import { Vocabulary } from './vocabulary';

/**
 * The whole market in memory. `at` first rebuilds each store whose data has changed or whose shelf has expired,
 * so nothing is ever answered from an old part. Write through another connection: SQLite reports only others' changes.
 */
export class MarketIndex implements MarketView {
  lexicon: Lexicon;
  shelves: readonly Shelf[] = [];

  private readonly db: Catalog;
  private readonly dataVersion: Statement<[], number>;
  private readonly stores = new Map<string, StoreIndex>();
  private readonly keys = new Keys();
  private readonly vocabulary = new Vocabulary();
  private readonly search = new MarketSearch(this.keys);
  private feeds = new MarketFeeds([]);
  private valid = { dataVersion: -1, from: 0, until: 0 };

  constructor(db: Catalog) {
    this.db = db;
    this.dataVersion = db.prepare<[], number>('PRAGMA data_version').pluck();
    this.lexicon = this.currentLexicon();
  }

  at(now: Instant): this {
    this.catchUp(now, Infinity);
    return this;
  }

  /** Rebuilds at most `most` stores, and says whether that was all. */
  catchUp(now: Instant, most: number): boolean {
    const dataVersion = this.dataVersion.get() ?? -1;
    if (dataVersion === this.valid.dataVersion && this.valid.from <= now && now < this.valid.until)
      return true;

    const revisions = visibleRevisions(this.db);
    for (const id of this.stores.keys()) if (!revisions.has(id)) this.replace(id, null);
    for (const [id, revision] of revisions) {
      const part = this.stores.get(id);
      const unchanged = part?.stock.revision === revision;
      if (unchanged && part.shelf.validFrom <= now && now < part.shelf.validUntil) continue;
      if (most-- === 0) return false;
      this.replace(id, new StoreIndex(unchanged ? part.stock : loadStock(this.db, id), now, this.keys));
    }

    const parts = [...revisions.keys()].flatMap((id) => this.stores.get(id) ?? []);
    this.shelves = parts.map(({ shelf }) => shelf);
    this.search.cover(parts);
    this.feeds = new MarketFeeds(parts);
    this.lexicon = this.currentLexicon();
    this.valid = {
      dataVersion,
      from: Math.max(...this.shelves.map(({ validFrom }) => validFrom)),
      until: Math.min(...this.shelves.map(({ validUntil }) => validUntil)),
    };
    return true;
  }

  private replace(id: string, part: StoreIndex | null): void {
    this.valid.dataVersion = -1;
    this.vocabulary.count(part?.words() ?? [], 1);
    this.vocabulary.count(this.stores.get(id)?.words() ?? [], -1);
    if (part) this.stores.set(id, part);
    else this.stores.delete(id);
  }

  private currentLexicon(): Lexicon {
    return {
      stores: this.shelves.map(({ store }) => store),
      hasWord: (word) => this.vocabulary.has(word),
      wordsLike: (word, edits) => this.vocabulary.like(word, edits),
    };
  }

  shelfOf(storeId: string): Shelf | undefined {
    return this.stores.get(storeId)?.shelf;
  }

  top(reach: Reach, filter: Filter, order: Order, count: number, perStore: number): Found[] {
    return this.search.top(reach, filter, order, count, perStore);
  }

  cheapest(reach: Reach, filter: Filter): readonly (Entry | undefined)[] {
    return this.search.cheapest(reach, filter);
  }

  cards(reach: Reach, feed: Feed, offset: number, count: number): NearCard[] {
    return this.feeds.page(reach, feed, offset, count);
  }

  entryOf(listingId: string, now: Instant): Entry | undefined {
    const part = this.stores.get(storeIdOf(listingId));
    const entry = part && entriesWithId(part.shelf, listingId)[0];
    if (!part || entry) return entry;
    const record = loadListing(this.db, listingId);
    return record && retiredEntry(part.stock, record, now);
  }
}
