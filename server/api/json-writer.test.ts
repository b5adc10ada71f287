import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_RADIUS_MI, STEPS_PER_MILE } from '@eighth-mile/core';
import fc from 'fast-check';
import { JsonWriter } from './json-writer';
import { KeptJson } from './kept-json';

const kept = new KeptJson();

function textOf(json: JsonWriter) {
  const text = String(json.written());
  json.release();
  return text;
}

test('every distance in range is spelled as JSON spells it', () => {
  const all = Array.from(
    { length: MAX_RADIUS_MI * STEPS_PER_MILE + 1 },
    (_, steps) => steps / STEPS_PER_MILE,
  );
  assert.ok(
    textOf(new JsonWriter(kept).list(all, (json, miles) => json.miles(miles))) === JSON.stringify(all),
  );
});

test('pieces come out whole and in order, however far the reply and what is kept grow', () => {
  const part = fc.record({ text: fc.string({ unit: 'grapheme', maxLength: 8 }), times: fc.nat(20_000) });
  const present = ({ text, times }: { text: string; times: number }) => ({ text: text.repeat(times) });
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const write = () =>
        new JsonWriter(kept).list(parts, (json, next) =>
          json.ascii('{').members(next, present).text(',"é":1}'),
        );
      const expected = JSON.stringify(parts.map((next) => ({ ...present(next), é: 1 })));
      for (const json of [write(), write()]) assert.ok(textOf(json) === expected);
    }),
    { seed: 4, numRuns: 15 },
  );
});

test('a part is written once, and what is kept says when it has outgrown the market', () => {
  const fresh = new KeptJson();
  const part = { text: 'x'.repeat(300_000) };
  const pieces = [1, 2].map(() => fresh.pieceOf(part, (same) => same));
  assert.equal(pieces[0], pieces[1]);
  assert.deepEqual([fresh.isTooLargeFor(1), fresh.isTooLargeFor(2)], [true, false]);
});
