import type { Response } from 'express';
import type { OpenJson } from './reply-json';

const MOST_SPARES = 8;
/** Fresh memory for a map's reply costs more than filling it, so a sent reply's is used again. */
const spares: Buffer[] = [];

export function sendJson(response: Response, json: OpenJson, sample: boolean): void {
  json.push(sample ? ',"sample":true}' : '}');
  const length = json.reduce((sum, piece) => sum + piece.length, 0);
  const spare = spares.pop();
  const bytes = spare && spare.length >= length ? spare : Buffer.allocUnsafeSlow(2 * length);

  let end = 0;
  for (const piece of json) {
    // For a few characters, a loop beats the call into Node that Buffer.write makes.
    if (typeof piece === 'string')
      for (let at = 0; at < piece.length; at++) bytes[end + at] = piece.charCodeAt(at);
    else bytes.set(piece, end);
    end += piece.length;
  }
  response.once('finish', () => spares.length < MOST_SPARES && spares.push(bytes));
  response.type('json').send(bytes.subarray(0, length));
}
