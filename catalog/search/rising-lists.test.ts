import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Cursor, union } from './rising-lists';

const rising = (numbers: Iterable<number>) => Int32Array.from(new Set(numbers)).sort();
const list = fc.oneof(
  fc.array(fc.nat(300), { maxLength: 5 }).map(rising),
  fc.array(fc.nat(300), { maxLength: 400, size: 'max' }).map(rising),
);

test('a union has what is in either list, and a cursor finds what is in its own', () => {
  fc.assert(
    fc.property(list, list, (a, b) => {
      assert.deepEqual(union(a, b), rising([...a, ...b]));
      const cursor = new Cursor(b);
      assert.deepEqual(
        a.filter((number) => cursor.has(number)),
        a.filter((number) => b.includes(number)),
      );
    }),
    { seed: 2, numRuns: 300 },
  );
});
