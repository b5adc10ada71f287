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

test('every distance in range is spelled to four decimals', () => {
  const all = Array.from(
    { length: MAX_RADIUS_MI * STEPS_PER_MILE + 1 },
    (_, steps) => steps / STEPS_PER_MILE,
  );
  assert.ok(
    textOf(new JsonWriter(kept).list(all, (json, miles) => json.miles(miles))) ===
      `[${all.map((miles) => miles.toFixed(4)).join()}]`,
  );
});

test('pieces come out whole and in order, however far the reply and what is kept grow', () => {
  const part = fc.record({ text: fc.string({ unit: 'grapheme', maxLength: 8 }), times: fc.nat(20_000) });
  const spell = ({ text, times }: { text: string; times: number }) => JSON.stringify(text.repeat(times));
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const write = () =>
        new JsonWriter(kept).list(parts, (json, next) =>
          json.ascii('{"text":').part(next, spell).text(',"é":1}'),
        );
      const expected = JSON.stringify(parts.map((next) => ({ text: next.text.repeat(next.times), é: 1 })));
      for (const json of [write(), write()]) assert.ok(textOf(json) === expected);
    }),
    { seed: 4, numRuns: 15 },
  );
});

test('a part is written once for each way to spell it', () => {
  const fresh = new KeptJson();
  const part = { text: 'long' };
  const whole = ({ text }: typeof part) => text;
  assert.equal(fresh.pieceOf(part, whole), fresh.pieceOf(part, whole));
  assert.equal(textOf(new JsonWriter(fresh).part(part, () => 'short')), 'short');
});

test('once what is kept outgrows the market, no old piece is used', () => {
  const fresh = new KeptJson();
  const [large, first, second] = [{ text: 'x'.repeat(300_000) }, { text: 'first' }, { text: 'second' }];
  const whole = ({ text }: typeof large) => text;
  const list = [first];
  const piece = (fresh.beside(list)[0] = fresh.pieceOf(first, whole));
  fresh.pieceOf(large, whole);

  fresh.emptyIfTooLargeFor(2);
  assert.equal(fresh.beside(list)[0], piece);

  fresh.emptyIfTooLargeFor(1);
  assert.equal(fresh.beside(list)[0], undefined);
  assert.equal(fresh.pieceOf(second, whole), piece);
  assert.equal(textOf(new JsonWriter(fresh).part(first, whole).part(second, whole)), 'firstsecond');
});
