import type { Point } from '@eighth-mile/core';
import { project, worldWidth, type Projected, type Size } from './camera';
import { DOT_BOX, PILL_BOX, type Pin } from './pin-layout';

export interface Town extends Point {
  name: string;
}

const LETTER_WIDTH = 6.5;
const LINE_HEIGHT = 12;
/** Names keep well apart, so that they stay a background to the prices. */
const BREATHING_ROOM: Size = { width: 36, height: 36 };

/** The towns whose names touch no pin and no larger town's name. `towns` come largest first. */
export function townsToLabel(
  towns: readonly Town[],
  pins: readonly Pin[],
  here: Point,
  zoom: number,
): Town[] {
  const scale = worldWidth(zoom);
  const taken: (Projected & Size)[] = [
    { ...project(here), ...DOT_BOX },
    ...pins.map(({ lead: { x, y, match } }) => ({ x, y, ...(match ? PILL_BOX : DOT_BOX) })),
  ];
  return towns.filter((town) => {
    const { x, y } = project(town);
    const width = town.name.length * LETTER_WIDTH;
    const free = taken.every(
      (box) =>
        Math.abs(box.x - x) * scale >= (box.width + width) / 2 ||
        Math.abs(box.y - y) * scale >= (box.height + LINE_HEIGHT) / 2,
    );
    if (free)
      taken.push({ x, y, width: width + BREATHING_ROOM.width, height: LINE_HEIGHT + BREATHING_ROOM.height });
    return free;
  });
}
