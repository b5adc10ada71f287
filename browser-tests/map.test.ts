import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { formatShortMoney, lookUpZip, type StoresReply } from '@eighth-mile/core';
import type { Page } from 'playwright-core';
import { item, jan, openShop, store } from '../catalog/testing/shop';
import {
  onPhone,
  PHONE,
  sampleMarketFile,
  serve,
  settleIn,
  SMALL_PHONE,
  type TestServer,
} from './testing/harness';
import { seriousViolations } from './testing/access';
import { assertNoOverlap, atRest } from './testing/map-checks';

const NOW = jan(6, '22:00');
const MARKUP = '<img src=x onerror="document.title=1">';
const daily = (open: string, close: string) =>
  [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open, close }));

let sample: TestServer;
let shop: TestServer;

/** Two stores at one address, two a street apart, and one each that is closed, far south, or has no flower. */
function shopFile(): string {
  const late = { hours: daily('10:00', '02:00') };
  const { file, apply } = openShop([
    store('closed', 3, { hours: daily('09:00', '21:00'), phone: '(313) 555-0101' }),
    store('upstairs', 7, late),
    store('downstairs', 7, late),
    store('left', 2, { ...late, lng: -83.18 }),
    store('right', 2, { ...late, lng: -83.175 }),
    store('south', -8, { ...late, name: MARKUP }),
    store('sweets', 5, { ...late, lng: -82.92 }),
  ]);
  const at = jan(6, '06:00');
  apply('closed', at, [item('Garden Shake', 9), item('Blue Dream', 30, { was: 40 })]);
  apply('upstairs', at, [item('Night Ferry', 15), item('Slow River', 90, { sizeLabel: '28g' })]);
  apply('downstairs', at, [item('Brass Lamp', 18)]);
  apply('left', at, [item('Blue Dream', 22)]);
  apply('right', at, [item('Sour Compass', 25)]);
  apply('south', at, [item(`Kite ${MARKUP}`, 28)]);
  apply('sweets', at, [item('Peach Gummies', 5, { category: 'Edible', sizeLabel: '200mg' })]);
  return file;
}

before(async () => {
  sample = await serve(sampleMarketFile({ now: NOW, listingsPerStore: 120, historyDays: 10 }), {
    clock: () => NOW,
  });
  shop = await serve(shopFile(), { clock: () => NOW });
});
after(() => Promise.all([sample.close(), shop.close()]));

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const sheet = (page: Page) => page.getByTestId('store-sheet');
const summarySays = (page: Page, text: string | RegExp) =>
  page.getByTestId('map-summary').getByText(text).waitFor();

/** The phone is in Tokyo, where it is noon, and the stores' hours are Detroit's all the same. */
function onMap(
  server: TestServer,
  steps: (page: Page) => Promise<void>,
  { radiusMi = 10, viewport = PHONE } = {},
) {
  const visit = async (page: Page) => {
    await settleIn(page, '48226', radiusMi);
    await page.getByRole('tab', { name: 'Map' }).click();
    await page.getByTestId('map-pin').first().waitFor();
    await steps(page);
  };
  return onPhone(server, visit, { now: NOW, viewport, timezoneId: 'Asia/Tokyo' });
}

for (const radiusMi of [5, 10, 50]) {
  test(`at ${radiusMi} miles a small phone shows every store, the cheapest whole, and no overlap`, () =>
    onMap(
      sample,
      async (page) => {
        const { lat, lng } = lookUpZip('48226').found!;
        const reply = await fetch(
          `${sample.url}/stores?lat=${lat}&lng=${lng}&radiusMi=${radiusMi}&category=flower&size=3.5g`,
        );
        const { stores } = (await reply.json()) as StoresReply;
        const prices = stores.flatMap(({ cheapest }) => cheapest?.listing.priceCents ?? []);
        const lowest = formatShortMoney(Math.min(...prices));
        await summarySays(page, `${prices.length} of ${stores.length} stores · from ${lowest}`);

        const best = button(page, /, cheapest/);
        const [pill, map] = [await atRest(best), await atRest(page.getByTestId('map'))];
        assert.ok((await best.innerText()).startsWith(`${lowest}\n`));
        assert.ok(pill.x >= map.x && pill.x + pill.width <= map.x + map.width);
        assert.ok(pill.y >= map.y && pill.y + pill.height <= map.y + map.height);
        await assertNoOverlap(page);
        const labels = await page
          .getByTestId('map')
          .getByRole('button')
          .evaluateAll((pins) => pins.map((pin) => pin.ariaLabel!));
        const counted = labels.reduce(
          (sum, label) => sum + Number(/^(\d+) stores, /.exec(label)?.[1] ?? 1),
          0,
        );
        assert.equal(counted, stores.length);

        await button(page, /^([3-9]|\d\d+) stores, from/)
          .first()
          .click();
        await atRest(page.getByTestId('map-pin').first());
        await assertNoOverlap(page);
      },
      { radiusMi, viewport: SMALL_PHONE },
    ));
}

test('chips and sizes change the pins, keep the view, and are remembered', () =>
  onMap(shop, async (page) => {
    await summarySays(page, '6 of 7 stores · from $9 · typical $18');
    await page.mouse.move(60, 700);
    await page.mouse.down();
    await page.mouse.move(90, 670, { steps: 8 });
    await page.mouse.up();
    const closed = button(page, /^Store closed, /);
    const dragged = await atRest(closed);

    await page.getByRole('checkbox', { name: 'No shake' }).click();
    await summarySays(page, '6 of 7 stores · from $15');
    assert.deepEqual(await atRest(closed), dragged);
    await page.getByRole('checkbox', { name: 'Open now' }).click();
    await summarySays(page, '5 of 7 stores');
    await page.getByRole('radio', { name: '28g' }).click();
    await summarySays(page, '1 of 7 stores · from $90');
    await page.getByRole('radio', { name: 'Edible' }).click();
    await button(page, 'Store sweets, $5 200mg, cheapest').waitFor();

    await page.reload();
    await button(page, 'Store sweets, $5 200mg, cheapest').waitFor();
  }));

test('a merged pin zooms in, the button comes back, and one address opens as a list', () =>
  onMap(shop, async (page) => {
    const street = button(page, /^2 stores, from \$22/);
    const home = await atRest(street);
    await street.click();
    await button(page, /^Store right, \$25/).waitFor();
    await button(page, 'Show the whole radius').click();
    assert.deepEqual(await atRest(street), home);

    await button(page, /^2 stores, from \$15/).click();
    await sheet(page).getByText('2 stores here').waitFor();
    await sheet(page)
      .getByRole('button', { name: /Store downstairs/ })
      .click();
    await sheet(page).getByText('$9 more than the cheapest, 4.0 mi farther').waitFor();
  }));

test('acceptance check 8: at 22:00 in Detroit the sheet says Closed, and has Call and Directions', () =>
  onMap(shop, async (page) => {
    await button(page, /^Store closed, /).click();
    await sheet(page).getByText('Closed', { exact: true }).waitFor();
    await sheet(page).getByText('opens 9 AM tomorrow').waitFor();

    // Neither link is followed: the test notes where the browser was about to go.
    await page.evaluate(`
      window.opened = [];
      window.open = (url) => void opened.push(url);
      navigation.onnavigate = (event) => (opened.push(event.destination.url), event.preventDefault());
    `);
    await button(page, 'Call').click();
    await button(page, 'Directions').click();
    const { lat, lng } = store('closed', 3);
    assert.deepEqual(await page.evaluate('opened'), [
      'tel:+13135550101',
      `https://www.openstreetmap.org/directions?to=${lat},${lng}`,
    ]);
  }));

test('the sheet keeps its pin in view, drags, outlasts Item detail, and closes on Back', () =>
  onMap(
    shop,
    async (page) => {
      const pin = button(page, /\$28 3.5g/);
      await pin.click();
      const handle = await atRest(page.getByTestId('sheet-handle'));
      const [pill, map] = [await atRest(pin), await atRest(page.getByTestId('map'))];
      assert.ok(pill.y >= map.y && pill.y + pill.height <= handle.y, JSON.stringify({ pill, map, handle }));

      await page.mouse.move(180, handle.y + 8);
      await page.mouse.down();
      await page.mouse.move(180, 60, { steps: 12 });
      await page.mouse.up();
      assert.ok((await atRest(page.getByTestId('sheet-handle'))).y < map.y);

      for (const comeBack of [() => page.goBack(), () => button(page, 'Back').click()]) {
        await sheet(page).getByTestId('item-card').getByRole('button').first().click();
        await page.waitForURL(/\/item\//);
        await comeBack();
        await page.waitForURL(/\/map$/);
        await atRest(sheet(page));
      }
      await page.goBack();
      await sheet(page).waitFor({ state: 'detached' });
      assert.match(page.url(), /\/map$/);

      const entry = await page.evaluate('navigation.currentEntry.index');
      await pin.press('Enter');
      await atRest(sheet(page));
      await sheet(page).getByTestId('item-card').getByRole('button').first().click();
      await button(page, 'Back').click();
      await page.waitForURL(/\/map$/);
      await button(page, 'Close').click();
      await sheet(page).waitFor({ state: 'detached' });
      await page.waitForFunction(`navigation.currentEntry.index === ${entry}`);
      await page.goBack();
      await page.getByRole('tab', { name: 'Ask', selected: true }).waitFor();
    },
    { viewport: SMALL_PHONE },
  ));

test('switching to the list during a zoom breaks nothing, and the map comes back', () =>
  onMap(shop, async (page) => {
    // Under the test's clock, an error in a timer is logged instead of thrown.
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await page.mouse.dblclick(30, 700);
    await button(page, 'Show list').dispatchEvent('click');
    await atRest(page.getByTestId('store-list'));
    await button(page, 'Show map').click();
    await page.getByTestId('map-pin').first().waitFor();
    assert.deepEqual(errors, []);
  }));

test('markup in a store’s or an item’s name stays text', () =>
  onMap(shop, async (page) => {
    await button(page, `${MARKUP}, $28 3.5g, high price`).click();
    await sheet(page).getByRole('heading', { name: MARKUP }).waitFor();
    assert.equal(await page.locator('img[src="x"]').count(), 0);
  }));

test('"See on map" shows the question’s matches, led by Ask’s first card', () =>
  onMap(shop, async (page) => {
    await page.getByRole('tab', { name: 'Ask' }).click();
    await page.getByRole('textbox', { name: 'Your question' }).fill('cheapest blue dream');
    await button(page, 'Send').click();
    assert.match(await page.getByTestId('item-card').first().innerText(), /\$22\.00[^]*Store left/);
    await button(page, 'See on map').click();
    await button(page, /from \$22 3.5g, cheapest, at Store left/).waitFor();
    await summarySays(page, '2 of 7 stores · from $22');
    await button(page, /^Dismiss/).click();
    await summarySays(page, '6 of 7 stores · from $9');
    assert.match(page.url(), /\/map$/);
  }));

test('offline, the last pins stay under the banner, and a chip with nothing saved shows no price', () =>
  onMap(shop, async (page) => {
    await page.context().setOffline(true);
    await page.getByRole('status').getByText('Offline').waitFor();
    assert.equal(await page.getByTestId('map-pin').count(), 4);
    await page.getByRole('radio', { name: 'Edible' }).click();
    await page.getByText('Nothing saved for this view').waitFor();
    assert.equal(await page.getByTestId('map-pin').count(), 0);
    await page.context().setOffline(false);
    await button(page, /^Store sweets, \$5/).waitFor();
  }));

test('the list sorts by price or distance; it, the map, the sheet and Store detail pass axe', () =>
  onMap(sample, async (page) => {
    await page.getByTestId('map').getByText('Windsor', { exact: true }).waitFor();
    assert.deepEqual(await seriousViolations(page), []);

    await button(page, 'Show list').click();
    const rows = page.getByTestId('store-row');
    const assertAscending = async (pattern: RegExp) => {
      const figures = (await rows.allInnerTexts())
        .flatMap((text) => pattern.exec(text)?.[1] ?? [])
        .map(Number);
      assert.ok(figures.length > 5);
      assert.deepEqual(
        figures,
        figures.toSorted((a, b) => a - b),
      );
    };
    await assertAscending(/^\$([\d.]+)$/m);
    await page.getByRole('radio', { name: 'By distance' }).click();
    await assertAscending(/([\d.]+) mi ·/);
    assert.deepEqual(await seriousViolations(page), []);

    const asked = page.waitForResponse(/\/stores\/[^/]+$/);
    await rows.first().click();
    const { store: chosen } = await (await asked).json();
    await atRest(sheet(page));
    assert.deepEqual(await seriousViolations(page), []);

    await page.goto(`${sample.url}/app/store/${chosen.id}`);
    await page.getByRole('heading', { name: chosen.name }).waitFor();
    await page.getByTestId('item-card').waitFor();
    assert.deepEqual(await seriousViolations(page), []);
  }));
