const FIRST_CAPACITY = 1 << 16;

/** Bytes that are added to at their end. */
export class GrowingBytes {
  protected buffer: Buffer;
  protected end = 0;

  constructor(buffer: Buffer = Buffer.allocUnsafeSlow(FIRST_CAPACITY)) {
    this.buffer = buffer;
  }

  protected makeRoom(length: number): Buffer {
    if (this.end + length > this.buffer.length) {
      const larger = Buffer.allocUnsafeSlow(2 * (this.end + length));
      this.buffer.copy(larger, 0, 0, this.end);
      this.buffer = larger;
    }
    return this.buffer;
  }

  protected addText(text: string): void {
    this.end += this.makeRoom(Buffer.byteLength(text)).write(text, this.end);
  }
}
