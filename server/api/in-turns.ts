import { setImmediate } from 'node:timers/promises';
import type { Request, RequestHandler, Response } from 'express';

type InTurns<Moment> = <Found>(
  find: (moment: Moment, request: Request<{ id: string }>) => Found,
  send: (found: Found, response: Response, moment: Moment) => void,
) => RequestHandler<{ id: string }>;

/** Makes handlers for which the requests read in one turn of the event loop share one `look`, taken after the last arrived. */
export function inTurns<Moment>(look: () => Moment): InTurns<Moment> {
  let turn: Promise<Moment> | null = null;
  const endTurn = (): Moment => {
    turn = null;
    return look();
  };
  return (find, send) => async (request, response) => {
    const moment = await (turn ??= setImmediate().then(endTurn));
    // Sending drives the search from the CPU's caches, so this waits until the rest of the turn has been found.
    const found = await find(moment, request);
    send(found, response, moment);
  };
}
