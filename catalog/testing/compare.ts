import { isDeepStrictEqual } from 'node:util';
import {
  Answers,
  ApiError,
  CATEGORIES,
  DEAL_SORTS,
  plainMarket,
  RADII_MI,
  type Area,
  type Instant,
  type Random,
} from '@eighth-mile/core';
import type { Catalog } from '../database';
import { loadStock } from '../stock';
import { visibleRevisions } from '../stores';

const QUESTIONS = [
  'cheapest 1/8th today',
  'cheapest ounce no shake',
  'happy hours today',
  'edibles on sale',
  'bogo',
  'live rosin under $40',
  'cheapest 1g cart open now',
  'gummies 100mg',
  'cbd',
  'battery',
  'deals',
];

export interface Trial {
  name: string;
  run(answers: Answers, now: Instant): unknown;
}

/** Answers by plain filtering and sorting of what the database holds at this moment. */
export function plainAnswersAt(db: Catalog, now: Instant): Answers {
  const market = plainMarket(
    [...visibleRevisions(db).keys()].map((id) => loadStock(db, id)),
    now,
  );
  return new Answers(() => market);
}

export function randomArea(random: Random): Area {
  return {
    lat: 42.25 + random.next() * 0.35,
    lng: -83.35 + random.next() * 0.45,
    radiusMi: random.pick(RADII_MI),
  };
}

/** A common question, or words from a listing's name, now and then mistyped. */
export function randomQuestion(random: Random, names: readonly string[]): string {
  if (random.chance(0.4)) return random.pick(QUESTIONS);
  const words = (random.pick(names).match(/[A-Za-z]{3,}/g) ?? ['kush'])
    .slice(0, random.between(1, 2))
    .join(' ');
  const typed = random.chance(0.15) ? words.replace(/(?<=\w\w)\w/, 'q') : words;
  return typed + random.pick(['', '', ' on sale', ' eighth', ' cheapest', ' vape']);
}

export function listingNames(db: Catalog): string[] {
  return db.prepare<[], string>("SELECT facts ->> 'name' FROM listings LIMIT 50000").pluck().all();
}

export function randomTrial(random: Random, names: readonly string[]): Trial {
  const area = randomArea(random);
  const category = random.chance(0.7) ? random.pick(CATEGORIES) : undefined;
  const text = randomQuestion(random, names);
  const deals = { ...area, category, sort: random.pick(DEAL_SORTS), limit: random.between(1, 60) };
  const size = random.chance(0.5) ? random.pick(['1g', '3.5g', '28g', '100mg']) : undefined;
  const stores = random.chance(0.4)
    ? { ...area, q: text }
    : { ...area, category, size, noShake: random.chance(0.3) };
  return random.pick<Trial>([
    {
      name: `ask ${JSON.stringify({ ...area, text })}`,
      run: (answers, now) => answers.ask({ ...area, text }, now),
    },
    { name: `stores ${JSON.stringify(stores)}`, run: (answers, now) => answers.stores(stores, now) },
    {
      name: `deals ${JSON.stringify(deals)}`,
      run(answers, now) {
        const first = answers.deals(deals, now);
        return [first, first.nextCursor && answers.deals({ ...deals, cursor: first.nextCursor }, now)];
      },
    },
  ]);
}

function outcome(trial: Trial, answers: Answers, now: Instant): unknown {
  try {
    return trial.run(answers, now);
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

/** The names of the trials on which the two disagree. */
export function differences(trials: readonly Trial[], a: Answers, b: Answers, now: Instant): string[] {
  return trials
    .filter((trial) => !isDeepStrictEqual(outcome(trial, a, now), outcome(trial, b, now)))
    .map(({ name }) => name);
}
