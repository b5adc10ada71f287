import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_RADIUS_MI, STEPS_PER_MILE } from '@eighth-mile/core';
import fc from 'fast-check';
import { JsonWriter } from './json-writer';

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
  assert.ok(textOf(new JsonWriter().list(all, (json, miles) => json.miles(miles))) === JSON.stringify(all));
});

test('pieces come out whole and in order, however far the reply grows', () => {
  const piece = fc.tuple(fc.string({ unit: 'grapheme', maxLength: 8 }), fc.nat(40_000), fc.boolean());
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const writers = [new JsonWriter(), new JsonWriter()];
      const texts = pieces.map(([text, times]) => text.repeat(times));
      for (const json of writers)
        texts.forEach((text, at) =>
          (pieces[at]![2] ? json.text(text) : json.bytes(Buffer.from(text))).ascii(','),
        );
      for (const json of writers) assert.ok(textOf(json) === texts.map((text) => `${text},`).join(''));
    }),
    { seed: 4, numRuns: 15 },
  );
});
