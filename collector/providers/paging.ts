import type { z } from 'zod';
import { quoted } from '../files/input';
import { describeIssue, isFinal, messageOf, type Reply } from './replies';

export const PAGE_SIZE = 100;
export const MAX_PAGES = 200;
const MAX_ENTRIES = MAX_PAGES * PAGE_SIZE;

export interface Page<T> {
  entries: unknown[];
  /** What each entry must be. One that isn't is reported and skipped. */
  shape: z.ZodType<T>;
  /** How many entries the whole list has; null if the reply doesn't say. */
  total: number | null;
  /** Where the provider counts pages, that count decides and `total` may run a little high. */
  pageCount?: number;
}

export interface Paging<T> {
  parsePage(reply: Reply): Page<T>;
  /** Tells whether an entry came before. */
  keyOf(entry: T): string;
}

export interface Gathered<T> {
  entries: T[];
  /** Empty only if the pages add up to the whole list. */
  problems: string[];
}

function describeEntry(entry: unknown, at: number): string {
  const { name, Name } = Object(entry) as Record<string, unknown>;
  const label = name ?? Name;
  return `entry ${at + 1}${typeof label === 'string' ? ` ${quoted(label)}` : ''}`;
}

class PageSet<T> {
  private readonly entries = new Map<string, T>();
  private readonly problems: string[] = [];
  private readonly signatures = new Set<string>();
  private pagesRead = 0;
  private arrived = 0;
  private unreadable = 0;
  private extent: Pick<Page<T>, 'total' | 'pageCount'> = { total: null };

  constructor(private readonly paging: Paging<T>) {}

  /** Returns whether there is a further page worth asking for. */
  add(reply: Reply): boolean {
    const page = this.paging.parsePage(reply);
    this.arrived += page.entries.length;
    if (this.arrived > MAX_ENTRIES)
      throw new Error(`${reply.name}: over the limit of ${MAX_ENTRIES} entries`);
    const parsed = page.entries.map((entry) => page.shape.safeParse(entry));
    const signature = parsed
      .map((result, at) =>
        result.success ? this.paging.keyOf(result.data) : JSON.stringify(page.entries[at]),
      )
      .join('\n');
    if (signature && this.signatures.has(signature)) {
      this.problems.push(`${reply.name} repeats an earlier page`);
      return false;
    }
    this.signatures.add(signature);
    this.pagesRead++;
    // An empty later page may carry a total of 0, which must not pass for the size of the list.
    if (signature || this.pagesRead === 1) this.extent = page;

    parsed.forEach((result, at) => {
      if (result.success) return void this.entries.set(this.paging.keyOf(result.data), result.data);
      this.unreadable++;
      this.problems.push(
        `${reply.name}, ${describeEntry(page.entries[at], at)}: ${describeIssue(result.error)}`,
      );
    });
    const { total, pageCount } = this.extent;
    if (pageCount === undefined)
      return signature !== '' && this.entries.size + this.unreadable < (total ?? Infinity);
    const isLast = this.pagesRead >= pageCount;
    if (!signature && !isLast && this.pagesRead > 1)
      this.problems.push(`${reply.name} of ${pageCount} is empty`);
    return !isLast;
  }

  private shortfall(): string | null {
    const { total, pageCount } = this.extent;
    const found = this.entries.size + this.unreadable;
    if (total === null) return found > 0 ? 'the reply does not say how long the whole list is' : null;
    if (pageCount !== undefined && this.pagesRead < pageCount)
      return `only ${this.pagesRead} of ${pageCount} pages`;
    const slack = pageCount === undefined ? 0 : Math.max(10, total / 10);
    return found < total - slack ? `only ${found} of ${total} entries` : null;
  }

  finish(stoppedBy?: string): Gathered<T> {
    const last = stoppedBy ?? this.shortfall();
    return { entries: [...this.entries.values()], problems: [...this.problems, ...(last ? [last] : [])] };
  }
}

/** `fetchPage` counts from 1. A fault after the first page ends the reading with what has come. */
export async function fetchPages<T>(
  paging: Paging<T>,
  fetchPage: (number: number, name: string) => Promise<Reply>,
): Promise<Gathered<T>> {
  const pages = new PageSet(paging);
  for (let number = 1; number <= MAX_PAGES; number++) {
    const name = `page ${number}`;
    try {
      if (!pages.add(await fetchPage(number, name))) return pages.finish();
    } catch (error) {
      if (number === 1 || isFinal(error)) throw error;
      const message = messageOf(error);
      return pages.finish(message.startsWith(name) ? message : `${name}: ${message}`);
    }
  }
  return pages.finish(`over the limit of ${MAX_PAGES} pages`);
}

/** A broken file is thrown, since the operator can put it right. */
export function joinPages<T>(paging: Paging<T>, replies: readonly Reply[]): Gathered<T> {
  const pages = new PageSet(paging);
  for (const reply of replies) pages.add(reply);
  return pages.finish();
}
