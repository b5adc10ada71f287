import { ApiError } from '@eighth-mile/core';
import compression from 'compression';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { errorReplies, MAX_BODY_KB } from './errors';
import { addressLimit, installLimit } from './rate-limit';
import { webApp } from './web-app';

export interface AppOptions {
  /** Requests a minute from one install. */
  rateLimit: number;
  /** The proxies whose X-Forwarded-For is believed: addresses, subnets or "loopback", with commas between. */
  trustProxy?: string;
  webRoot: string;
  log: Logger;
}

/** Everything around the API's routes. */
export function createApp(routes: Router, isSample: () => boolean, options: AppOptions): Express {
  return (
    express()
      .set('trust proxy', options.trustProxy ?? false)
      .disable('etag')
      // A phone on the same network reaches a trial server by plain HTTP.
      .use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }))
      .use(compression())
      .get('/', (_request, response) => response.redirect('/app/'))
      .use('/app', webApp(options.webRoot))
      .use(addressLimit(options.rateLimit))
      .use((_request, response, next) => {
        response.setHeader('Cache-Control', 'no-store');
        next();
      })
      .use(express.json({ limit: `${MAX_BODY_KB}kb`, type: () => true }))
      .use(installLimit(options.rateLimit))
      .use(routes)
      .use((_request, _response, next) => next(new ApiError('not_found', 'There is nothing at this address')))
      .use(errorReplies(options.log, isSample))
  );
}
