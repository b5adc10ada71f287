import { ApiError, type AskReply, type Match, type ParsedQuestion } from '@eighth-mile/core';
import { array, number, object, string } from 'yup';

export const MAX_QUERIES = 50;

const FAILURES = ['not_understood', 'refused', 'unreachable', 'interrupted'] as const;
export type Failure = (typeof FAILURES)[number];

/** One question and what came of it. The answer is kept whole, so that it can be read offline. */
export interface Query {
  id: string;
  text: string;
  createdAt: string;
  radiusMi: number;
  status: 'pending' | 'done' | 'failed';
  failure: Failure | null;
  parsed: ParsedQuestion | null;
  resultListingIds: string[];
  results: Match[];
  nextStore: Match | null;
  sample: boolean;
}

export function pendingQuery(asked: Pick<Query, 'id' | 'text' | 'createdAt' | 'radiusMi'>): Query {
  const noAnswer = { parsed: null, resultListingIds: [], results: [], nextStore: null, sample: false };
  return { ...asked, status: 'pending', failure: null, ...noAnswer };
}

export function answered(query: Query, { parsed, results, nextStore, sample = false }: AskReply): Query {
  const resultListingIds = results.map(({ listing }) => listing.id);
  return { ...query, status: 'done', parsed, resultListingIds, results, nextStore, sample };
}

export function failed(query: Query, failure: Failure): Query {
  return { ...query, status: 'failed', failure };
}

export function failureOf(error: unknown): Failure {
  if (!(error instanceof ApiError)) return 'unreachable';
  return error.code === 'not_understood' ? 'not_understood' : 'refused';
}

const savedMatch = object({
  listing: object({
    id: string().defined(),
    priceCents: number().defined(),
    checkedAt: string().defined(),
  }).defined(),
  product: object({ name: string().defined() }).defined(),
  store: object({ name: string().defined() }).defined(),
  distanceMi: number().defined(),
});

const savedQuery = object({
  id: string().defined(),
  text: string().defined(),
  createdAt: string().datetime().defined(),
  radiusMi: number().defined(),
  status: string().oneOf(['pending', 'done', 'failed']).defined(),
  failure: string().oneOf(FAILURES).nullable().defined(),
  parsed: object({ intent: string().defined() }).nullable().defined(),
  results: array(savedMatch.defined()).defined(),
  nextStore: savedMatch.nullable().defined(),
}).defined();

/** A damaged record costs only itself. One still pending was cut off when the app closed. */
export function readChat(saved: unknown): Query[] {
  return (Array.isArray(saved) ? saved : [])
    .filter((record): record is Query => savedQuery.isValidSync(record, { strict: true }))
    .map((query) => (query.status === 'pending' ? failed(query, 'interrupted') : query));
}
