import { dateOfDay } from '@eighth-mile/core';
import * as fc from 'fast-check';

import { heightOf, seriesOf, stepLines } from './price-chart';

const TODAY = 20_000;
/** Ten points a day over a week. */
const FRAME = { left: 0, right: 70, top: 0, bottom: 100 };

/** One entry a day, ending today; null is a day not seen. */
const pointsOf = (prices: (number | null)[]) =>
  prices.flatMap((priceCents, at) =>
    priceCents === null
      ? []
      : [{ listingId: '1', date: dateOfDay(TODAY - prices.length + 1 + at), priceCents }],
  );

const draw = (prices: (number | null)[]) =>
  stepLines(seriesOf(pointsOf(prices), 'week', TODAY)!, FRAME).map((line) =>
    line.map(({ x, y }) => `${x},${y}`).join(' '),
  );

test('a change of price is a step, never a slope', () => {
  expect(draw([30, 30, 30, 20, 20, 25, 25])).toEqual(['0,0 30,0 30,100 50,100 50,50 70,50']);
});

test('days not seen are left blank, even between equal prices', () => {
  expect(draw([20, 20, null, null, 20, 10, null])).toEqual(['0,0 20,0', '40,0 50,0 50,100 60,100']);
});

test('one point and a flat line run through the middle', () => {
  expect(draw([20])).toEqual(['60,50 70,50']);
  expect(draw(Array(7).fill(20))).toEqual(['0,50 70,50']);
});

test('prices before the range neither show nor stretch the scale', () => {
  expect(draw([99, ...Array(7).fill(20)])).toEqual(['0,50 70,50']);
  expect(seriesOf(pointsOf([20, ...Array(7).fill(null)]), 'week', TODAY)).toBeNull();
});

test('a phone whose clock is behind still shows the newest price', () => {
  expect(seriesOf(pointsOf([20, 15]), 'week', TODAY - 1)).toMatchObject({ lastDay: TODAY, lowestCents: 15 });
});

test('over each day there is one line, at that day’s price, or none if it was not seen', () => {
  const week = fc.array(fc.option(fc.integer({ min: 1, max: 4 })), { minLength: 7, maxLength: 7 });
  fc.assert(
    fc.property(week, (prices) => {
      const series = seriesOf(pointsOf(prices), 'week', TODAY);
      fc.pre(series !== null);
      const strokes = stepLines(series, FRAME).flatMap((line) =>
        line.slice(1).map((to, at) => [line[at], to]),
      );
      prices.forEach((price, day) => {
        const noon = day * 10 + 5;
        const heights = strokes
          .filter(([from, to]) => from.x < noon && noon < to.x)
          .flat()
          .map(({ y }) => y);
        expect(heights).toEqual(price === null ? [] : Array(2).fill(heightOf(price, series, FRAME)));
      });
    }),
    { seed: 8, numRuns: 300 },
  );
});
