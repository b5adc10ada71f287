import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeHistory } from '../../catalog/history-column';
import type { Outcome } from '../../catalog/store-reads';
import { jan } from '../../catalog/testing/shop';
import { CHALLENGE_PAGE, replyForever } from '../http/testing/loopback-host';
import { collect } from './collect';
import { storeStatuses } from './status';
import {
  activePrices,
  itemsAt,
  openLoopbackMarket,
  pricesOf,
  QUICK,
  storesOf,
  type Fault,
} from './testing/loopback-stores';

const PAGE_SIZE = 3;
const ITEMS = 10 * PAGE_SIZE;

/** Each day every price moves, the first item leaves and a new one comes. */
const menuOn = (day: number, store: number) => itemsAt(ITEMS, 1000 + 10 * store + 100 * day, day);

const onPage =
  (page: number, fault: Fault): Fault =>
  (response, answer, asUsual) =>
    answer.page === page ? fault(response, answer, asUsual) : asUsual();

function onlyOnce(fault: Fault): Fault {
  let times = 0;
  return (response, answer, asUsual) => (times++ ? asUsual() : fault(response, answer, asUsual));
}

function repeatPageTwo(): Fault {
  let second = '';
  return (response, { page = 0, body }, asUsual) => {
    if (page === 2) second = body;
    return page > 2 ? response.end(second) : asUsual();
  };
}

const status =
  (code: number, headers = {}, body = ''): Fault =>
  (response) =>
    response.writeHead(code, headers).end(body);
const cutOff: Fault = (response, { body }) => response.end(body.slice(0, -20));

interface Trouble {
  providers: string;
  fault?: () => Fault;
  /** How many items the store serves that day. */
  serves?: number;
  outcome: Outcome;
  reason: RegExp;
  /** How many of that day's items get through. */
  arrived: number;
}

const ALL = 'csv dutchie weedmaps sweed';
const PAGED = 'dutchie weedmaps sweed';
// prettier-ignore
const TROUBLES: Trouble[] = [
  { providers: PAGED, fault: () => onPage(9, status(500)), outcome: 'partial', reason: /page 9.*HTTP 500/, arrived: 8 * PAGE_SIZE },
  { providers: ALL, fault: () => onPage(1, onlyOnce(status(429, { 'retry-after': '1' }))), outcome: 'ok', reason: /^$/, arrived: ITEMS },
  { providers: ALL, fault: () => status(429), outcome: 'failed', reason: /HTTP 429/, arrived: 0 },
  { providers: ALL, fault: () => status(403, {}, CHALLENGE_PAGE), outcome: 'refused', reason: /challenge page/, arrived: 0 },
  { providers: PAGED, fault: () => onPage(4, status(406)), outcome: 'refused', reason: /HTTP 406/, arrived: 0 },
  { providers: ALL, fault: () => onPage(1, () => {}), outcome: 'failed', reason: /no whole reply/, arrived: 0 },
  { providers: ALL, fault: () => onPage(1, replyForever), outcome: 'failed', reason: /limit of 1 MB/, arrived: 0 },
  { providers: PAGED, fault: () => onPage(1, cutOff), outcome: 'failed', reason: /cut-off JSON/, arrived: 0 },
  { providers: PAGED, fault: () => onPage(5, cutOff), outcome: 'partial', reason: /page 5.*cut-off JSON/, arrived: 4 * PAGE_SIZE },
  { providers: PAGED, fault: repeatPageTwo, outcome: 'partial', reason: /page 3 repeats/, arrived: 2 * PAGE_SIZE },
  { providers: ALL, serves: 0, outcome: 'failed', reason: /empty/, arrived: 0 },
  { providers: ALL, serves: 6, outcome: 'partial', reason: /fell from 30 listings to 6/, arrived: 6 },
];

test('150 stores over three days, with every kind of fault on the second', async (t) => {
  const stores = storesOf(150, () => ({ items: [], pageSize: PAGE_SIZE }));
  const troubleOf = (at: number) => {
    const trouble = TROUBLES[Math.floor(at / 4)];
    return trouble?.providers.includes(stores[at]!.provider) ? trouble : undefined;
  };
  const { db, close } = await openLoopbackMarket(stores);
  t.after(close);

  for (const day of [1, 2, 3]) {
    for (const [at, store] of stores.entries()) {
      const trouble = day === 2 ? troubleOf(at) : undefined;
      store.items = menuOn(day, at).slice(0, trouble?.serves);
      store.fault = trouble?.fault?.();
    }
    await collect(db, {
      due: true,
      clock: () => jan(day, '07:00'),
      manners: { ...QUICK, timeLimitMs: 8000, sizeLimitMb: 1 },
    });

    const statuses = new Map(storeStatuses(db).map((store) => [store.id, store]));
    for (const [at, { menuId, provider }] of stores.entries()) {
      const { outcome = 'ok', reason = /^$/, arrived = ITEMS } = (day === 2 && troubleOf(at)) || {};
      const label = `day ${day}, ${provider} store ${menuId}: ${statuses.get(menuId)!.reason}`;
      const kept = outcome === 'ok' ? [] : menuOn(day - 1, at);
      assert.equal(statuses.get(menuId)!.outcome, outcome, label);
      assert.match(statuses.get(menuId)!.reason ?? '', reason, label);
      assert.deepEqual(
        activePrices(db, menuId),
        pricesOf([...kept, ...menuOn(day, at).slice(0, arrived)]),
        label,
      );
    }
  }

  // Item 4 is on every day's menu, near its start.
  const historyOf = db.prepare<[string], [string, number]>(
    "SELECT history, checked_at FROM checked_listings WHERE store_id = ? AND item_id = '4'",
  );
  for (const [at, { menuId }] of stores.entries()) {
    const days = troubleOf(at)?.arrived === 0 ? [1, 3] : [1, 2, 3];
    assert.deepEqual(
      decodeHistory(...historyOf.raw().get(menuId)!).map(({ priceCents }) => priceCents),
      days.map((day) => pricesOf(menuOn(day, at))[4]),
    );
  }
});
