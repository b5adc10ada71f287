import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashText } from './hash';
import type { Shelf } from './shelf';
import { entriesOfProduct } from './shelf-lookup';

test('all of a product’s entries are found, and none of another with the same hash', () => {
  assert.equal(hashText('costarring'), hashText('liquid'));
  const products = ['liquid', 'costarring', 'other', 'liquid'];
  const shelf = {
    entries: products.map((productId, at) => ({ record: { id: `${at}`, productId } })),
  } as Shelf;
  const idsOf = (product: string) => entriesOfProduct(shelf, product).map(({ record }) => record.id);
  assert.deepEqual(['liquid', 'costarring', 'absent'].map(idsOf), [['0', '3'], ['1'], []]);
});
