import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PackedTexts } from './packed-texts';

test('each text comes back as it went in, whatever its neighbours', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), (texts) => {
      const packed = new PackedTexts(texts);
      texts.forEach((text, place) => assert.equal(packed.at(place), text));
    }),
    { seed: 7 },
  );
});
