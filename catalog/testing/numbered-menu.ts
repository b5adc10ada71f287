import { DAY_MS, type Instant, type Menu } from '@eighth-mile/core';
import { item, jan, menu } from './shop';

export const NUMBERED_MENU_ITEMS = 400;

/** Day `number`'s menu: each price tells the day, ten items have left and ten have come. */
export function numberedMenu(number: number): [Menu, Instant] {
  const items = Array.from({ length: NUMBERED_MENU_ITEMS }, (_, at) =>
    item(`Kush ${at + 10 * number}`, 10 + number, { brand: 'Fernway' }),
  );
  return [menu(items), jan(4) + number * DAY_MS];
}
