import { remember } from '@eighth-mile/core';
import { GrowingBytes } from './growing-bytes';

/** Where a part's JSON is kept: first its length, then its bytes. */
export type Piece = number;
const LENGTH_BYTES = 4;
const MOST_BYTES_PER_STORE = 170_000;

const noPieces = (): WeakMap<object, Piece> => new WeakMap();
const roomBeside = (parts: readonly unknown[]): (Piece | undefined)[] => new Array<undefined>(parts.length);

/**
 * Writing JSON costs more than finding the answer, so each shelf, entry and card is written once. They all go in one
 * buffer, since reaching a buffer of its own would cost each more than copying it does.
 */
export class KeptJson extends GrowingBytes {
  private piecesBy = remember(noPieces);
  private memory = this.buffer.buffer;

  /** Room beside a list for its parts' pieces. The index keeps most of the map's lists, which spares a look-up a pin. */
  beside = remember(roomBeside);

  /** What `spell` makes of the part, made once for that pair. */
  pieceOf<Part extends object>(part: Part, spell: (part: Part) => string): Piece {
    const pieces = this.piecesBy(spell);
    let piece = pieces.get(part);
    if (piece === undefined) {
      const text = spell(part);
      piece = this.end;
      this.makeRoom(LENGTH_BYTES);
      this.end += LENGTH_BYTES;
      this.addText(text);
      this.buffer.writeInt32LE(this.end - piece - LENGTH_BYTES, piece);
      this.memory = this.buffer.buffer;
      pieces.set(part, piece);
    }
    return piece;
  }

  bytesOf(piece: Piece): Uint8Array {
    return new Uint8Array(this.memory, piece + LENGTH_BYTES, this.buffer.readInt32LE(piece));
  }

  /** Outdated pieces stay, and a client may ask for every part there is, so it starts again in the same memory. */
  emptyIfTooLargeFor(stores: number): void {
    if (this.end <= stores * MOST_BYTES_PER_STORE) return;
    this.end = 0;
    this.piecesBy = remember(noPieces);
    this.beside = remember(roomBeside);
  }
}
