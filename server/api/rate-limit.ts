import { ApiError, MINUTE_MS } from '@eighth-mile/core';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type IncrementResponse, type Store } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';
import { readInstallId } from './requests';

const INSTALLS_PER_ADDRESS = 20;
export const MOST_CLIENTS_REMEMBERED = 50_000;

/** The library's own store grows with every new key, and anyone can make up install ids. */
export class BoundedCounts implements Store {
  readonly localKeys = true;
  private readonly counts = new LRUCache<string, { totalHits: number; resetTime: Date }>({
    max: MOST_CLIENTS_REMEMBERED,
  });

  increment(key: string): IncrementResponse {
    let count = this.counts.get(key);
    if (!count || count.resetTime.getTime() <= Date.now()) {
      count = { totalHits: 0, resetTime: new Date(Date.now() + MINUTE_MS) };
      this.counts.set(key, count);
    }
    return { totalHits: ++count.totalHits, resetTime: count.resetTime };
  }

  decrement(key: string): void {
    const count = this.counts.get(key);
    if (count) count.totalHits--;
  }

  resetKey(key: string): void {
    this.counts.delete(key);
  }
}

function limiter(limit: number, keyOf: (request: Request) => string): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit,
    store: new BoundedCounts(),
    keyGenerator: keyOf,
    standardHeaders: true,
    legacyHeaders: false,
    // Its warnings would put a client's address in the log.
    validate: false,
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', 'Too many requests: try again in a minute')),
  });
}

export function addressLimit(perInstall: number): RequestHandler {
  return limiter(perInstall * INSTALLS_PER_ADDRESS, (request) => ipKeyGenerator(request.ip ?? ''));
}

function installIdOf(request: Request): string | null {
  const body = request.body as { installId?: unknown } | undefined;
  return readInstallId({ installId: body?.installId ?? request.headers['x-install-id'] }).installId ?? null;
}

/** Goes after the body is read, since Ask has the id there. Without an id, only the address's limit applies. */
export function installLimit(perInstall: number): RequestHandler {
  const limit = limiter(perInstall, (request) => String(request.res?.locals.installId));
  return (request, response, next) => {
    response.locals.installId = installIdOf(request);
    if (response.locals.installId === null) next();
    else limit(request, response, next);
  };
}
