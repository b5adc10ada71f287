import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MARKS } from './filter';

test('every mark has a bit of its own in a positive 32-bit number', () => {
  assert.equal(new Set(MARKS).size, MARKS.length);
  assert.ok(MARKS.length <= 31);
});
