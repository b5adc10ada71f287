import { ApiError, ERROR_STATUS } from '@eighth-mile/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

export const MAX_BODY_KB = 8;

/** Express and its body reader mark what is the client's fault with a 4xx status. */
function asClientError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  const { status, type } = (error ?? {}) as { status?: unknown; type?: unknown };
  if (typeof status !== 'number' || status < 400 || status > 499) return null;
  if (status === 413) return new ApiError('too_large', `The body must be at most ${MAX_BODY_KB} KB`);
  if (status === 404) return new ApiError('not_found', 'There is nothing at this address');
  return new ApiError('bad_request', type ? 'The body must be JSON in UTF-8' : 'The request is malformed');
}

/** A message may quote what a shopper sent, so the log gets only the kind of error and where it arose. */
function withoutMessage(error: unknown): object {
  if (!(error instanceof Error)) return { kind: typeof error };
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim();
  return { kind: error.name, code: (error as NodeJS.ErrnoException).code, frames };
}

export function logFault(log: Logger, error: unknown, during: string): void {
  log.error({ fault: withoutMessage(error) }, `${during} failed`);
}

export function errorReplies(log: Logger, isSample: () => boolean): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const known = asClientError(error);
    if (!known) logFault(log, error, 'A request');
    const { code, message } = known ?? new ApiError('internal', 'Something went wrong on our side');
    response
      .status(ERROR_STATUS[code])
      .json({ error: { code, message }, ...(isSample() && { sample: true }) });
  };
}
