// Imports a folder of real menus, and checks what is made of them: npm run check:market -- FOLDER
import { dirname, resolve } from 'node:path';
import {
  formatMoney,
  lookUpZip,
  seededRandom,
  type Area,
  type Category,
  type Entry,
  type Instant,
} from '@eighth-mile/core';
import { openCatalog } from '../catalog/database';
import { differences, listingNames, plainAnswersAt, randomTrial } from '../catalog/testing/compare';
import { marketOf, type ServedMarket } from '../server/served-market';
import { scoreIdentity } from './identity-scores';
import { scoreItems } from './item-scores';
import { scoreOffers } from './offer-scores';
import { checkPinLayout } from './pin-layout';
import { scoreQuestions } from './question-scores';
import { addTo, importMarket } from './real-market';
import recorded from './recorded-scores.json';
import type { Score } from './score';

const TRIALS = 200;
const MISSES_SHOWN = 12;
const COMMON_SIZES: Record<Category, string[]> = {
  flower: ['', '1g', '3.5g', '7g', '14g', '28g'],
  preroll: ['', '0.5g', '1g', '2.5g'],
  vape: ['', '0.5g', '1g', '2g'],
  edible: ['', '100mg', '200mg'],
  concentrate: ['', '0.5g', '1g'],
  topical: [''],
  other: [],
};
const AREA: Area = { lat: 0, lng: 0, ...lookUpZip('48226').found, radiusMi: 50 };

const listCounts = (counts: Map<string, number>): string =>
  [...counts].map(([what, count]) => `${count} ${what}`).join(', ');

function standingOf({ rankable, record: { facts } }: Entry): string {
  if (!rankable)
    return facts.category === 'flower' && facts.sizeGrams === null ? 'flower with no weight' : 'under $1';
  if (facts.category === 'other') return 'gear and other';
  return facts.cbdOnly ? 'CBD only' : 'ranked in a plain search';
}

function printCheapest({ answers }: ServedMarket, now: Instant): void {
  for (const [category, sizes] of Object.entries(COMMON_SIZES)) {
    for (const text of sizes.map((size) => `cheapest ${category} ${size}`)) {
      console.log(text);
      for (const { listing, product } of answers.ask({ ...AREA, text }, now).results) {
        const about = [product.name, product.brand, product.grade].filter(Boolean).join(' · ');
        console.log(
          `  ${formatMoney(listing.priceCents).padStart(8)} ${listing.size.padEnd(6)} ${listing.storeId} ${about}`,
        );
      }
    }
  }
}

function scoreIndex({ db, answers }: ServedMarket, now: Instant): Score {
  const random = seededRandom(200);
  const names = listingNames(db);
  const trials = Array.from({ length: TRIALS }, () => randomTrial(random, names));
  const misses = differences(trials, answers, plainAnswersAt(db, now), now);
  return {
    name: 'Requests answered as by plain filter and sort',
    right: TRIALS - misses.length,
    total: TRIALS,
    misses,
  };
}

/** Sorting by price brings soda filed under Flower, and hemp, to the top unless they are kept out. */
function scoreCheapestFlower({ answers }: ServedMarket, now: Instant): Score {
  const results = ['cheapest flower', 'cheapest eighth'].flatMap(
    (text) => answers.ask({ ...AREA, text }, now).results,
  );
  const misses = results
    .map(({ product }) => product.name)
    .filter((name) => /\b(soda|coke|water|hemp|cbd)\b/i.test(name));
  return {
    name: 'Cheapest flower that is no soda or hemp',
    right: results.length - misses.length,
    total: 6,
    misses,
  };
}

/** Whether the score is at least the one last recorded. One with no record must be perfect. */
function report({ name, right, total, misses }: Score): boolean {
  const [leastRight = 1, outOf = 1] = (recorded as Record<string, number[] | undefined>)[name] ?? [];
  const holds = total > 0 && right * outOf >= leastRight * total;
  const verdict = holds ? '' : `  FAILED: the recorded score is ${leastRight} of ${outOf}`;
  console.log(`${name}: ${right} of ${total} (${((100 * right) / total).toFixed(1)}%)${verdict}`);
  for (const miss of misses.slice(0, MISSES_SHOWN)) console.log(`  ${miss}`);
  if (misses.length > MISSES_SHOWN) console.log(`  and ${misses.length - MISSES_SHOWN} more`);
  return holds;
}

if (!process.argv[2]) throw new Error('Name the folder: npm run check:market -- FOLDER');
const folder = resolve(process.argv[2]);
const now = Date.now();
const { db, stores, menus, rows } = importMarket(folder, now);
const market = marketOf(openCatalog(db.name));

const standings = new Map<string, number>();
for (const { entries } of market.index.at(now).shelves)
  for (const entry of entries) addTo(standings, standingOf(entry));
console.log(`${stores} stores\nMenus: ${listCounts(menus)}\nMenu rows: ${listCounts(rows)}`);
console.log(`Listings on the latest menus: ${listCounts(standings)}\n`);
printCheapest(market, now);
console.log();

const scores = [
  scoreIndex(market, now),
  scoreCheapestFlower(market, now),
  ...scoreItems(db, folder),
  ...scoreIdentity(db, folder),
  ...scoreOffers(dirname(folder)),
  ...scoreQuestions(),
  ...checkPinLayout(dirname(folder)),
];
if (scores.map(report).includes(false) || menus.has('failed')) process.exitCode = 1;
