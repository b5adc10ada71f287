import { STEPS_PER_MILE, stepsOf } from '@eighth-mile/core';
import { GrowingBytes } from './growing-bytes';
import type { KeptJson, Piece } from './kept-json';

const MOST_SPARES = 8;
const ZERO = '0'.charCodeAt(0);
const POINT = '.'.charCodeAt(0);
const DECIMALS = String(STEPS_PER_MILE).length - 1;
const LONGEST_MILES = '99.'.length + DECIMALS;

/** Fresh memory for a map's reply costs more than filling it, so a sent reply's is used again. */
const spares: Buffer[] = [];

/** Puts a reply together from pieces of JSON. */
export class JsonWriter extends GrowingBytes {
  readonly kept: KeptJson;

  constructor(kept: KeptJson) {
    super(spares.pop());
    this.kept = kept;
  }

  piece(piece: Piece): this {
    const bytes = this.kept.bytesOf(piece);
    this.makeRoom(bytes.length).set(bytes, this.end);
    this.end += bytes.length;
    return this;
  }

  part<Part extends object>(part: Part, spell: (part: Part) => string): this {
    return this.piece(this.kept.pieceOf(part, spell));
  }

  text(json: string): this {
    this.addText(json);
    return this;
  }

  /** For our own punctuation and names: for a few characters, a loop beats the call into Node that `text` makes. */
  ascii(json: string): this {
    const buffer = this.makeRoom(json.length);
    const { end } = this;
    for (let at = 0; at < json.length; at++) buffer[end + at] = json.charCodeAt(at);
    this.end += json.length;
    return this;
  }

  /** A distance under 100 miles, as `toFixed` spells its whole steps but several times sooner. */
  miles(miles: number): this {
    const buffer = this.makeRoom(LONGEST_MILES);
    let left = stepsOf(miles);
    const point = this.end + (left < 10 * STEPS_PER_MILE ? 1 : 2);
    for (let at = point + DECIMALS; at >= this.end; at--) {
      if (at === point) buffer[at--] = POINT;
      buffer[at] = ZERO + (left % 10);
      left = (left / 10) | 0;
    }
    this.end = point + DECIMALS + 1;
    return this;
  }

  list<Item>(items: readonly Item[], write: (json: this, item: Item) => void): this {
    this.ascii('[');
    items.forEach((item, at) => write(at > 0 ? this.ascii(',') : this, item));
    return this.ascii(']');
  }

  written(): Buffer {
    return this.buffer.subarray(0, this.end);
  }

  /** Gives the memory to a later reply, so what was `written` must have been sent. */
  release(): void {
    if (spares.length < MOST_SPARES) spares.push(this.buffer);
  }
}
