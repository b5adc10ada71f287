/** Many texts in one buffer. A string on the heap costs a header, and room for garbage in proportion to its size. */
export class PackedTexts {
  private readonly bytes: Buffer;
  private readonly ends: Uint32Array;

  constructor(texts: readonly string[]) {
    this.bytes = Buffer.alloc(texts.reduce((length, text) => length + Buffer.byteLength(text), 0));
    let end = 0;
    this.ends = new Uint32Array(texts.map((text) => (end += this.bytes.write(text, end))));
  }

  at(place: number): string {
    return this.bytes.toString('utf8', this.ends[place - 1] ?? 0, this.ends[place]);
  }
}
