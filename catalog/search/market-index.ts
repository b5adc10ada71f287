import {
  compareEntries,
  matches,
  presentCard,
  presentEntry,
  remember,
  type Entry,
  type Feed,
  type Filter,
  type Found,
  type Instant,
  type Lexicon,
  type MarketView,
  type NearCard,
  type NearShelf,
  type Order,
  type Shelf,
} from '@eighth-mile/core';
import type { Statement } from 'better-sqlite3';
import type { Catalog } from '../database';
import { loadListing, loadSellers, loadStock } from '../stock';
import { visibleRevisions } from '../stores';
import { mergeFeeds, type FeedReader } from './merge-feeds';
import { Keys, LAST, roughRank } from './postings';
import { StoreIndex } from './store-index';
import { Vocabulary } from './vocabulary';

/**
 * The whole market in memory. `at` first rebuilds each store whose data has changed or whose shelf has expired,
 * so nothing is ever answered from an old part. Write through another connection: SQLite reports only others' changes.
 */
export class MarketIndex implements MarketView {
  lexicon: Lexicon;
  shelves: readonly Shelf[] = [];
  readonly presentEntry = remember(presentEntry);
  readonly presentCard = remember(presentCard);

  private readonly db: Catalog;
  private readonly dataVersion: Statement<[], number>;
  private readonly stores = new Map<string, StoreIndex>();
  private readonly partsByShelf = new Map<Shelf, StoreIndex>();
  private readonly keys = new Keys();
  private readonly vocabulary = new Vocabulary();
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

    this.shelves = [...this.stores.values()].map(({ shelf }) => shelf);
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
    const old = this.stores.get(id);
    if (part) {
      this.vocabulary.count(part.words(), 1);
      this.stores.set(id, part);
      this.partsByShelf.set(part.shelf, part);
    } else this.stores.delete(id);
    if (old) {
      this.vocabulary.count(old.words(), -1);
      this.partsByShelf.delete(old.shelf);
    }
  }

  private currentLexicon(): Lexicon {
    return {
      stores: this.shelves.map(({ store }) => store),
      hasWord: (word) => this.vocabulary.has(word),
      wordsLike: (word, edits) => this.vocabulary.like(word, edits),
    };
  }

  private partOf(shelf: Shelf): StoreIndex {
    const part = this.partsByShelf.get(shelf);
    if (!part) throw new Error(`The shelf of ${shelf.store.id} is not in the index`);
    return part;
  }

  shelfOf(storeId: string): Shelf | undefined {
    return this.stores.get(storeId)?.shelf;
  }

  top(near: readonly NearShelf[], filter: Filter, order: Order, count: number, perStore: number): Found[] {
    const search = this.keys.searchFor(filter);
    const best: Found[] = [];
    let worstRank = LAST;
    for (const { shelf, distanceMi } of near) {
      const postings = this.partOf(shelf).postings(order, filter.dealNeed);
      postings.begin(search);
      // A store is left as soon as it cannot beat the best so far.
      for (let taken = 0, number = -1; taken < perStore;) {
        number = postings.next(search, number + 1, worstRank);
        const entry = number < 0 ? undefined : postings.entries[number];
        if (!entry) break;
        const beats = (rival: Found): boolean =>
          compareEntries(order, entry, rival.entry, distanceMi - rival.distanceMi) < 0;
        const place = best.findLastIndex((rival) => !beats(rival)) + 1;
        if (place === count) break;
        if (!matches(entry, filter)) continue;
        best.splice(place, 0, { entry, distanceMi });
        if (best.length > count) best.pop();
        const last = best[count - 1];
        if (last) worstRank = roughRank(order, last.entry);
        taken++;
      }
    }
    return best;
  }

  cheapest(shelves: readonly Shelf[], filter: Filter): (Entry | null)[] {
    const search = this.keys.searchFor(filter);
    return shelves.map((shelf) => {
      const postings = this.partOf(shelf).postings('price', filter.dealNeed);
      postings.begin(search);
      for (
        let number = postings.next(search, 0, LAST);
        number >= 0;
        number = postings.next(search, number + 1, LAST)
      ) {
        const entry = postings.entries[number];
        if (entry && matches(entry, filter)) return entry;
      }
      return null;
    });
  }

  cards(near: readonly NearShelf[], wanted: Feed, offset: number, count: number): NearCard[] {
    const readers: FeedReader[] = [];
    for (const { shelf, distanceMi } of near) {
      const feed = this.partOf(shelf).feed(wanted);
      const rank = feed.ranks[0];
      if (rank !== undefined) readers.push({ feed, distanceMi, place: 0, rank });
    }
    return mergeFeeds(readers, offset, count);
  }

  locate(listingId: string): ReturnType<MarketView['locate']> {
    const listing = loadListing(this.db, listingId);
    const stock = listing && this.stores.get(listing.storeId)?.stock;
    return stock && { stock, record: listing.record };
  }

  sellersOf(productId: string): Set<string> {
    return loadSellers(this.db, productId);
  }
}
