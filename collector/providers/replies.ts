import { toCents } from '@eighth-mile/core';
import { z } from 'zod';
import { cleanText, quoted, textOf, type Input } from '../files/input';
import { RefusedError, WrongStoreError, type ProviderRequest, type Requester } from './provider';

export const MAX_TEXT_LENGTH = 500;

/** A reply's JSON, with the name that messages call it by. */
export interface Reply {
  name: string;
  json: unknown;
}

export const text = z.string().max(MAX_TEXT_LENGTH).transform(cleanText);
export const filledText = text.pipe(z.string().min(1, 'is empty'));
export const optionalText = text.nullish().transform((value) => value || null);
export const identifier = z.union([filledText, z.int().transform(String)], 'expected an id');
export const named = z.object({ name: optionalText }).nullish();
export const flag = z.boolean().nullish();
/** Providers send some numbers as strings. */
export const numeric = z.union(
  [
    z.number().nonnegative(),
    z
      .string()
      .regex(/^\d+(\.\d+)?$/)
      .transform(Number),
  ],
  'expected a number from 0 up',
);
export const dollars = numeric.transform(toCents);

/** A list that a reply may also give as null, or leave out. */
export function listOf<T>(entry: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(entry)
    .nullish()
    .transform((list) => list ?? []);
}

function readReply(input: Input): Reply {
  const body = textOf(input);
  try {
    return { name: input.name, json: JSON.parse(body) };
  } catch {
    const start = body.trimStart();
    const fault = /^[[{]/.test(start) ? 'broken or cut-off JSON' : start ? 'not JSON' : 'empty';
    throw new Error(`${input.name}: ${fault}`);
  }
}

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

/** No reader carries on after one of these. */
export const isFinal = (error: unknown): boolean =>
  error instanceof RefusedError || error instanceof WrongStoreError;

export async function fetchReply(request: Requester, name: string, asked: ProviderRequest): Promise<Reply> {
  return readReply({ name, bytes: await request(asked) });
}

/** "prices.unit.price: expected a number from 0 up" */
export function describeIssue({ issues: [issue] }: z.ZodError): string {
  const message = cleanText(issue?.message ?? '').replace(/^Invalid input: /, '');
  return issue?.path.length ? `${cleanText(issue.path.join('.'))}: ${message}` : message;
}

export function parseReply<T>({ name, json }: Reply, shape: z.ZodType<T>): T {
  const result = shape.safeParse(json);
  if (!result.success) throw new Error(`${name}: unexpected format: ${describeIssue(result.error)}`);
  return result.data;
}

/** For what a menu can do without: a fault becomes a note. */
export async function optionally<T>(
  what: string,
  notes: string[],
  read: () => Promise<T>,
): Promise<T | undefined> {
  try {
    return await read();
  } catch (error) {
    if (isFinal(error)) throw error;
    notes.push(`${what} not read: ${messageOf(error)}`);
    return undefined;
  }
}

/** `names` are all that a reply calls its store by: an id, a slug or both. */
export function expectStore(expected: string | null | undefined, names: readonly string[]): void {
  if (!expected || names.length === 0 || names.includes(expected)) return;
  throw new WrongStoreError(`the reply is for store ${quoted(names[0] ?? '')}, not ${quoted(expected)}`);
}

export function menuIdOf({ menuId }: { menuId: string | null }): string {
  if (!menuId) throw new Error('the store has no menu_id');
  return menuId;
}

export function addressOf(base: string, path: string, query: Record<string, string | number> = {}): string {
  const url = new URL(base);
  url.pathname = url.pathname.replace(/\/+$/, '') + path;
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
  return url.href;
}

/** Parts saved files into the store's own reply, if one is among them, and the menu's pages. */
export function splitSaved(
  inputs: readonly Input[],
  storeReply: z.ZodType,
): { store?: Reply; pages: Reply[] } {
  const replies = inputs.map(readReply);
  const store = replies.find(({ json }) => storeReply.safeParse(json).success);
  const pages = replies.filter((reply) => reply !== store);
  if (store && pages.length === 0) throw new Error(`${store.name}: describes a store, and holds no menu`);
  return { store, pages };
}
