import { isWebLink, type Cents, type MenuItem, type MenuOffer } from '@eighth-mile/core';
import { summarize } from '../files/input';
import type { MenuReading, StoreDetails } from './provider';

const MAX_PRICE_CENTS = 10_000_00;
const MEDICAL_ONLY = /\bmed(ical)?[ -]only\b|[([]med(ical)?[)\]]/i;
const MEDICAL_HEADING = /^med(ical)?\b(?!.*\b(rec|adult))/i;
const SOLD_OUT = /\b(sold[ -]out|out of stock)\b/i;

type LeftOutReason = 'medical only' | 'sold out' | 'no price' | '$0' | 'over $10,000';

/** One size of one item as a menu has it, before we decide whether it is a listing. */
export interface Candidate extends Omit<MenuItem, 'priceCents'> {
  priceCents: Cents | null;
  medicalOnly?: boolean;
  soldOut?: boolean;
}

interface Findings {
  candidates: Candidate[];
  /** Each makes the menu partial. */
  problems: string[];
  offers?: MenuOffer[];
  taxIncluded?: boolean;
  notes?: string[];
  details?: StoreDetails;
}

function toItem({ medicalOnly, soldOut, priceCents, ...item }: Candidate): MenuItem | LeftOutReason {
  const labels = `${item.name}\n${item.category}`;
  if (medicalOnly || MEDICAL_ONLY.test(labels) || MEDICAL_HEADING.test(item.category)) return 'medical only';
  if (soldOut || SOLD_OUT.test(labels)) return 'sold out';
  if (priceCents === null) return 'no price';
  if (priceCents === 0) return '$0';
  if (priceCents > MAX_PRICE_CENTS) return 'over $10,000';
  const { originalPriceCents: original, url } = item;
  return {
    ...item,
    priceCents,
    originalPriceCents:
      original !== null && original > priceCents && original <= MAX_PRICE_CENTS ? original : null,
    url: url !== null && isWebLink(url) ? url : null,
  };
}

/** The last step of every reader. Throws if there are problems and not one listing. */
export function toReading(findings: Findings): MenuReading {
  const { candidates, problems, offers = [], taxIncluded = false, notes = [], details } = findings;
  const items: MenuItem[] = [];
  const leftOut: Record<string, number> = {};
  for (const item of candidates.map(toItem)) {
    if (typeof item === 'string') leftOut[item] = (leftOut[item] ?? 0) + 1;
    else items.push(item);
  }
  if (items.length === 0 && problems.length > 0) throw new Error(summarize(problems));
  return {
    menu: { items, offers, complete: problems.length === 0, taxIncluded },
    leftOut,
    problems,
    notes: [...new Set(notes)],
    details,
  };
}
