import { STEPS_PER_MILE, stepsOf } from '@eighth-mile/core';
import { GrowingBytes } from './growing-bytes';
import type { KeptJson, Piece } from './kept-json';

const MOST_SPARES = 8;
const ZERO = '0'.charCodeAt(0);
const POINT = '.'.charCodeAt(0);
/** "50.0000", with room to spare. */
const LONGEST_MILES = 16;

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

  /** The members of what `present` makes of the part, with no braces around them. */
  members<Part extends object>(part: Part, present: (part: Part) => object): this {
    return this.piece(this.kept.pieceOf(part, present));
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

  /** A rounded distance under 100 miles, as `String` spells it but several times sooner. */
  miles(miles: number): this {
    const buffer = this.makeRoom(LONGEST_MILES);
    const steps = stepsOf(miles);
    let end = this.end + (steps < 10 * STEPS_PER_MILE ? 1 : 2);
    buffer[this.end] = ZERO + ((steps / (10 * STEPS_PER_MILE)) | 0);
    buffer[end - 1] = ZERO + (((steps / STEPS_PER_MILE) | 0) % 10);
    let rest = steps % STEPS_PER_MILE;
    if (rest > 0) buffer[end++] = POINT;
    for (; rest > 0; rest = (rest * 10) % STEPS_PER_MILE)
      buffer[end++] = ZERO + (((rest * 10) / STEPS_PER_MILE) | 0);
    this.end = end;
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
