import { seededRandom, type Random } from '@eighth-mile/core';

/** One seed from several numbers, so that each store, product and day has chances of its own. */
export function seedOf(...parts: number[]): number {
  return parts.reduce((seed, part) => Math.floor(seededRandom(seed ^ part).next() * 2 ** 32), 0);
}

export function shuffled<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, place: random.next() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}

const drawn = seededRandom(0);
const DRAWS = Float64Array.from({ length: 65_521 }, () => drawn.next());

/** A number from 0 up to 1 that depends on `key` alone. A year of prices takes millions, so they come from a table. */
export function drawFor(key: number): number {
  return DRAWS[Math.abs(key) % DRAWS.length] ?? 0;
}
