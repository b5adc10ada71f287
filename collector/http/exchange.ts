import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import { DAY_MS, type Instant } from '@eighth-mile/core';
import got, { RequestError, TimeoutError, type Response } from 'got';
import type { ProviderRequest } from '../providers/provider';
import type { Manners } from './manners';

/** Enough of an error page to tell what it is. */
const ERROR_PAGE_BYTES = 64 * 1024;
const LONGEST_RETRY_AFTER_MS = 7 * DAY_MS;
const PASSING_CODES = /^(ECONNRESET|ECONNREFUSED|EPIPE|EAI_AGAIN|ENETUNREACH|EHOSTUNREACH)$/;
const CHALLENGE_WORDS =
  /just a moment|attention required|access (to this page has been )?denied|checking your browser|verify(ing)? (that )?you are (a )?human|are you a (robot|human)|enable javascript and cookies|cf[-_]chl|challenge-form|\bcaptcha\b|incapsula incident/i;

export interface HttpReply {
  status: number;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** The connection broke, as it may not do again. */
export class ConnectionError extends Error {}

interface ExchangeOptions extends Pick<Manners, 'timeLimitMs' | 'sizeLimitMb'> {
  userAgent: string;
  signal: AbortSignal | undefined;
  /** The request has left this machine. */
  onSent(): void;
}

export const isSuccess = ({ status }: Pick<HttpReply, 'status'>): boolean => status >= 200 && status < 300;

/** Stops as soon as more than `limit` bytes have come. */
async function readPast(stream: AsyncIterable<Buffer>, limit: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let length = 0;
  for await (const chunk of stream) {
    chunks.push(chunk);
    if ((length += chunk.length) > limit) break;
  }
  return Buffer.concat(chunks);
}

/** One request and its reply, whatever the status. Messages name only the host, as an address may hold a secret. */
export async function exchange(request: ProviderRequest, options: ExchangeOptions): Promise<HttpReply> {
  const { timeLimitMs, sizeLimitMb, userAgent, signal, onSent } = options;
  const { host } = new URL(request.url);
  const stream = got.stream(request.url, {
    ...(request.json !== undefined && { method: 'POST', json: request.json }),
    headers: { accept: '*/*', ...request.headers, 'user-agent': userAgent },
    followRedirect: false,
    throwHttpErrors: false,
    retry: { limit: 0 },
    timeout: { request: timeLimitMs },
    signal,
  });
  stream.once('request', (sent) => sent.once('finish', onSent));
  try {
    const [{ statusCode: status, headers }] = (await once(stream, 'response')) as [Response];
    if (!isSuccess({ status }))
      return { status, headers, body: await readPast(stream, ERROR_PAGE_BYTES).catch(() => Buffer.of()) };
    const limit = sizeLimitMb * 2 ** 20;
    const body = await readPast(stream, limit);
    if (body.length > limit) throw new Error(`${host} sent a reply over the limit of ${sizeLimitMb} MB`);
    return { status, headers, body };
  } catch (cause) {
    if (!(cause instanceof RequestError)) throw cause;
    if (cause instanceof TimeoutError)
      throw new Error(`${host} sent no whole reply within ${timeLimitMs / 1000} s`, { cause });
    const Fault = PASSING_CODES.test(cause.code) ? ConnectionError : Error;
    throw new Fault(`the connection to ${host} failed (${cause.code})`, { cause });
  } finally {
    stream.destroy();
  }
}

/** A page that asks the visitor to prove that it is a person. It may come with any status. */
export function isChallenge({ status, headers, body }: HttpReply): boolean {
  if (headers['cf-mitigated'] || headers['x-amzn-waf-action']) return true;
  // A site's own "not found" and "moved" pages can hold any words.
  if (status === 404 || (status >= 300 && status < 400)) return false;
  const start = body.toString('latin1', 0, ERROR_PAGE_BYTES);
  return /^\s*</.test(start) && CHALLENGE_WORDS.test(start);
}

/** When Retry-After, in seconds or as a date, lets us ask again. */
export function retryTimeOf({ headers }: Pick<HttpReply, 'headers'>, now: Instant): Instant | null {
  const text = headers['retry-after']?.trim() ?? '';
  // A date is on the host's clock, which may differ from ours.
  const hostNow = Date.parse(headers.date ?? '') || now;
  const waitMs = /^\d+(\.\d+)?$/.test(text) ? Number(text) * 1000 : Date.parse(text) - hostNow;
  return waitMs >= 0 ? now + Math.ceil(Math.min(waitMs, LONGEST_RETRY_AFTER_MS)) : null;
}
