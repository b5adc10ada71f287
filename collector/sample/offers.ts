import { formatShortMoney, seededRandom, type Day, type MenuOffer, type Random } from '@eighth-mile/core';
import type { Stocked } from './assortment';
import { seedOf, shuffled } from './chance';
import { priceOn, shelfPrice } from './prices';
import type { SampleStore } from './stores';

const DAILY_SPECIALS = [
  'Sunday Funday: 15% off all pre-rolls',
  'Mellow Monday: 20% off all edibles',
  'Terp Tuesday: 15% off all vapes',
  'Dab Wednesday: 20% off all concentrates',
  'Thrifty Thursday: 10% off storewide',
  'Flower Friday: 15% off all flower',
  'Smoke Out Saturday: 20% off all infused pre-rolls',
];
const FOR_SOME_SHOPPERS = [
  'First visit: 30% off your order',
  'Veterans and seniors save 10% every day',
  'Spend $100, get a free pre-roll',
  'Rewards members: 15% off one item',
];

const clock = (hour: number): string => `${hour % 12 || 12}${hour % 24 < 12 ? 'am' : 'pm'}`;

function happyHour({ opens, closes }: SampleStore, random: Random): string {
  const from = random.between(opens, closes - 2);
  const name = from < 11 ? 'Early Bird' : from < 20 ? 'Happy Hour' : 'Night Owl';
  const goods = random.pick(['storewide', 'all flower', 'all pre-rolls', 'all edibles', 'all vapes']);
  const days = random.pick(['daily', 'daily', 'daily', 'Mon-Fri']);
  const to = Math.min(closes, from + random.between(2, 3));
  return `${name}: ${random.pick([15, 20, 25])}% off ${goods}, ${clock(from)}-${clock(to)} ${days}`;
}

function brandOffer(stocked: Stocked, day: Day, random: Random): string {
  const { brand, kind, text } = stocked;
  const goods = [brand, text.sizeLabel, kind.plural].filter(Boolean).join(' ');
  const { priceCents, originalPriceCents } = priceOn(stocked, day);
  const regular = originalPriceCents ?? priceCents;
  const quantity = regular < 1000 ? random.pick([3, 4, 5]) : random.pick([2, 3]);
  const total = formatShortMoney(shelfPrice(regular * quantity * (0.7 + random.next() * 0.15)));
  const percent = random.pick([20, 25, 30, 35]);
  return random.pick([
    `${goods} ${quantity} for ${total}`,
    `${quantity}/${total} ${goods}`,
    `${goods} - BOGO`,
    `B2G1 ${brand} ${kind.plural}`,
    `Buy 1, get 1 50% off ${goods}`,
    `${percent}% off ${brand} ${kind.plural}`,
    `${percent}% off ${brand} (weekends only)`,
  ]);
}

/** The store's offers, in words alone, as menus give them. Those on brands change each week. */
export function offersOn(store: SampleStore, assortment: readonly Stocked[], day: Day): MenuOffer[] {
  const standing = seededRandom(seedOf(store.seed, 2));
  const texts = [
    ...(standing.chance(0.45) ? [happyHour(store, standing)] : []),
    ...(standing.chance(0.3) ? shuffled(DAILY_SPECIALS, standing).slice(0, 4) : []),
    ...(standing.chance(0.3) ? [standing.pick(FOR_SOME_SHOPPERS)] : []),
  ];
  const weekly = seededRandom(seedOf(store.seed, 3, Math.floor(day / 7)));
  const cannabis = assortment.filter(({ text }) => text.sizeLabel !== null);
  const byBrand = new Map(shuffled(cannabis, weekly).map((stocked) => [stocked.brand, stocked]));
  for (const stocked of [...byBrand.values()].slice(0, weekly.between(2, 5)))
    texts.push(brandOffer(stocked, day, weekly));
  return texts.map((text) => ({ text }));
}
