import { formatShortMoney, type NearbyStore } from '@eighth-mile/core';
import { faceOf } from '../pin-face';
import { DOT_BOX, PILL_BOX, type Pin } from '../pin-layout';

/** Worked out here by the textbook formula, so that a fault in the app's projection can't hide one in its layout. */
function boxOnScreen({ lead: { store, match } }: Pin, zoom: number) {
  const radius = (256 * 2 ** zoom) / (2 * Math.PI);
  const x = (radius * store.lng * Math.PI) / 180;
  const y = radius * Math.log(Math.tan(Math.PI / 4 + (store.lat * Math.PI) / 360));
  return { id: store.id, x, y, ...(match ? PILL_BOX : DOT_BOX) };
}

export function overlaps(pins: readonly Pin[], zoom: number): string[] {
  const boxes = pins.map((pin) => boxOnScreen(pin, zoom));
  return boxes.flatMap((a, index) =>
    boxes
      .slice(index + 1)
      .filter(
        (b) =>
          Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2,
      )
      .map((b) => `${a.id} overlaps ${b.id}`),
  );
}

export function miscounted(pins: readonly Pin[], stores: readonly NearbyStore[]): string[] {
  const shown = pins.flatMap((pin) => pin.stores.map(({ store }) => store.id));
  return stores.flatMap(({ id }) => {
    const count = shown.filter((other) => other === id).length;
    return count === 1 ? [] : [`${id} is in ${count} pins`];
  });
}

export function mispriced(pins: readonly Pin[]): string[] {
  return pins.flatMap((pin) => {
    const prices = pin.stores.flatMap(({ store }) => store.cheapest?.listing.priceCents ?? []);
    const lowest = prices.length > 0 ? formatShortMoney(Math.min(...prices)) : null;
    const { price } = faceOf(pin);
    return price === lowest ? [] : [`${pin.lead.store.id} shows ${price}, not ${lowest}`];
  });
}
