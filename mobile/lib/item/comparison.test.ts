import { toIso } from '@eighth-mile/core';

import { compareStores, priceGap } from './comparison';

const EIGHTH = {
  size: '3.5g',
  sizeGrams: 3.5,
  sizeMg: null,
  active: true,
  priceEndsAt: null,
  priceCents: 2000,
};
const match = (listing) => ({ listing: { ...EIGHTH, ...listing }, deal: null, lowestEver: false });

test('a saved store whose sale has ended moves to its regular price’s place', () => {
  const onSale = match({ id: 'a', priceCents: 1000, originalPriceCents: 3000, priceEndsAt: toIso(100) });
  const order = (now: number) =>
    compareStores(EIGHTH, [onSale, match({ id: 'b', priceCents: 2500 })], now).sameSize.map(
      ({ listing }) => `${listing.id} ${listing.priceCents}`,
    );
  expect(order(99)).toEqual(['a 1000', 'b 2500']);
  expect(order(100)).toEqual(['b 2500', 'a 3000']);
});

test('two packages of unknown size have no gap', () => {
  const unknown = { ...EIGHTH, size: 'each', sizeGrams: null };
  expect(priceGap(unknown, { ...unknown, priceCents: 500 })).toBeNull();
  expect(priceGap(EIGHTH, { ...EIGHTH, priceCents: 500 })).toBe(-1500);
});
