// Lists of whole numbers that rise.

export function union(a: Int32Array, b: Int32Array): Int32Array {
  const either = new Int32Array(a.length + b.length);
  let count = 0;
  for (let inA = 0, inB = 0; inA < a.length || inB < b.length; count++) {
    const [nextA, nextB] = [a[inA] ?? Infinity, b[inB] ?? Infinity];
    if (nextA <= nextB) inA++;
    if (nextB <= nextA) inB++;
    either[count] = Math.min(nextA, nextB);
  }
  return either.subarray(0, count);
}

const STRIDE = 16;

/** Reads a list from start to end, once. */
export class Cursor {
  private readonly list: Int32Array;
  private at = 0;

  constructor(list: Int32Array) {
    this.list = list;
  }

  /** Ask for rising numbers only. */
  has(number: number): boolean {
    const { list } = this;
    let { at } = this;
    while (at + STRIDE < list.length && (list[at + STRIDE] ?? 0) <= number) at += STRIDE;
    while (at < list.length && (list[at] ?? 0) < number) at++;
    this.at = at;
    return at < list.length && list[at] === number;
  }
}
