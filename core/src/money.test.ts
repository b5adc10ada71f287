import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { discountPct, formatMoney, formatShortMoney, formatUnitPrice, withoutTax, withTax } from './money';

test('acceptance check 12: $20.00 comes to $23.32 with tax', () => {
  assert.equal(formatMoney(withTax(2000)), '$23.32');
});

test('half a cent of tax rounds up', () => {
  assert.equal(withTax(250), 292);
  assert.equal(withTax(750), 875);
});

test('taking the tax out undoes putting it in', () => {
  fc.assert(
    fc.property(fc.nat(1e6), (price) => withoutTax(withTax(price)) === price),
    { seed: 1 },
  );
});

test('a discount needs an original price', () => {
  assert.equal(discountPct(1100, 1500), 26.7);
  assert.equal(discountPct(1100, null), null);
});

test('money reads as people write it', () => {
  assert.deepEqual(
    [formatMoney(120_000), formatShortMoney(2000), formatShortMoney(250)],
    ['$1,200.00', '$20', '$2.50'],
  );
  assert.equal(formatUnitPrice(2000, { sizeGrams: 3.5, sizeMg: null }), '$5.71/g');
  assert.equal(formatUnitPrice(500, { sizeGrams: null, sizeMg: 200 }), '$2.50/100mg');
  assert.equal(formatUnitPrice(500, { sizeGrams: null, sizeMg: null }), null);
});
