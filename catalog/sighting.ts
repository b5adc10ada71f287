import { hash } from 'node:crypto';
import {
  listingWords,
  readItem,
  type Cents,
  type Instant,
  type ItemFacts,
  type ItemText,
  type MenuItem,
  type MenuOffer,
  type PriceableListing,
} from '@eighth-mile/core';

export interface KnownListing {
  id: number;
  menuText: string;
  facts: string;
  words: string;
  checkedAt: Instant;
  history: string;
}

interface Reading {
  known: KnownListing | undefined;
  text: ItemText;
  textJson: string;
  facts: ItemFacts;
  words: string[];
}

export const variantKeyOf = ({ variantId, sizeLabel }: MenuItem): string =>
  variantId ?? (sizeLabel ?? '').toLowerCase().replace(/\s/g, '');

/** One item on one menu. Most are as they were yesterday, so its row is fetched and its text read only if wanted. */
export class Sighting implements PriceableListing {
  readonly item: MenuItem;
  readonly checkedAt: Instant;
  readonly priceCents: Cents;
  readonly originalPriceCents: Cents | null;
  readonly offers: MenuOffer[];
  readonly offersJson: string | null;
  /** Of everything that the menu says about the item. */
  readonly fingerprint: string;
  private readonly findKnown: (item: MenuItem) => KnownListing | undefined;
  private read: Reading | undefined;

  constructor(item: MenuItem, checkedAt: Instant, findKnown: (item: MenuItem) => KnownListing | undefined) {
    const { itemId, variantId, name, brand, category, subcategory, strain, strainType, sizeLabel, thcMg } =
      item;
    this.item = item;
    this.checkedAt = checkedAt;
    this.findKnown = findKnown;
    this.priceCents = item.priceCents;
    this.originalPriceCents =
      (item.originalPriceCents ?? 0) > item.priceCents ? item.originalPriceCents : null;
    this.offers = item.offers;
    this.offersJson = item.offers.length > 0 ? JSON.stringify(item.offers) : null;
    const text = `${itemId}\n${variantId}\n${name}\n${brand}\n${category}\n${subcategory}\n${strain}\n${strainType}\n${sizeLabel}\n${thcMg}`;
    const terms = `${this.priceCents}\n${this.originalPriceCents}\n${item.url}\n${this.offersJson}`;
    this.fingerprint = hash('sha1', `${text}\n${terms}`, 'base64').slice(0, 12);
  }

  get reading(): Reading {
    if (this.read) return this.read;
    const { name, brand, category, subcategory, strain, strainType, sizeLabel, thcMg } = this.item;
    const text = { name, brand, category, subcategory, strain, strainType, sizeLabel, thcMg };
    const textJson = JSON.stringify(text);
    const known = this.findKnown(this.item);
    const unchanged = known?.menuText === textJson;
    const facts = unchanged ? (JSON.parse(known.facts) as ItemFacts) : readItem(text);
    const words = unchanged ? (JSON.parse(known.words) as string[]) : listingWords(text, facts);
    return (this.read = { known, text, textJson, facts, words });
  }

  get facts(): ItemFacts {
    return this.reading.facts;
  }

  get words(): string[] {
    return this.reading.words;
  }
}
