import assert from 'node:assert/strict';
import type { Locator, Page } from 'playwright-core';

/** Its box, once it has stopped moving. */
export async function atRest(target: Locator) {
  for (let last = ''; ;) {
    const box = await target.boundingBox();
    if (box && JSON.stringify(box) === last) return box;
    last = JSON.stringify(box);
    await target.page().waitForTimeout(400);
  }
}

export async function assertNoOverlap(page: Page) {
  const boxes = await page
    .getByTestId('map-pin')
    .evaluateAll((pins) => pins.map((pin) => pin.getBoundingClientRect().toJSON()));
  const overlapping = boxes.filter((a, index) =>
    boxes
      .slice(index + 1)
      .some((b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom),
  );
  assert.deepEqual(overlapping, []);
}
