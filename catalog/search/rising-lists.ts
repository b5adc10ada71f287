// Set operations on lists of whole numbers that rise.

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

export function intersection(a: Int32Array, b: Int32Array): Int32Array {
  if (a.length > b.length) return intersection(b, a);
  const both = new Int32Array(a.length);
  let count = 0;
  for (let inA = 0, inB = 0; inA < a.length; inA++) {
    const number = a[inA] ?? 0;
    while (inB + STRIDE < b.length && (b[inB + STRIDE] ?? 0) <= number) inB += STRIDE;
    while (inB < b.length && (b[inB] ?? 0) < number) inB++;
    if (inB === b.length) break;
    if (b[inB] === number) both[count++] = number;
  }
  return both.subarray(0, count);
}
