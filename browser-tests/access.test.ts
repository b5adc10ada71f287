import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@eighth-mile/core';
import type { Page } from 'playwright-core';
import { item, jan, openShop, store } from '../catalog/testing/shop';
import { markAsSample } from '../catalog/sample-mark';
import { clippedText, seriousViolations, smallTargets } from './testing/access';
import { onPhone, serve, settleIn, SMALL_PHONE } from './testing/harness';
import { ask, AT_NOW, NOW } from './testing/small-market';

// Long names, large sums and every badge: the most that a card has to hold.
const LONG_NAME = 'Strawberry Watermelon Supercalifragilistic Zkittlez Infused Limited Reserve Flower';
const bulk = { brand: 'The Great Lakes Northern Cultivation Company', sizeLabel: '28g' };
const deal = 'Happy hour 9am-11am: 20% off';
const shop = openShop([
  store('a', 1, { name: 'The Greater Hamtramck Neighborhood Provisioning Center', phone: '+13135550101' }),
  store('b', 3, { name: 'Northwestern Highway Cannabis Company of Southfield' }),
]);
for (let day = 1; day <= 8; day++) {
  const at = jan(day) - 4 * DAY_MS;
  shop.apply(
    'a',
    at,
    [item(LONG_NAME, 1200 - day, { ...bulk, was: 1500, deal }), item('Peach', 1300, { ...bulk, deal })],
    {
      deals: [
        'First visit: 25% off your order, for new customers with a valid state ID, not with other offers',
      ],
    },
  );
  shop.apply('b', at, [item(LONG_NAME, 1000, bulk), item(LONG_NAME, 200, { ...bulk, sizeLabel: '3.5g' })]);
}
markAsSample(shop.db);
const dearerId = shop.ask('strawberry ounce', NOW).results[1].listing.id;

const server = await serve(shop.file, AT_NOW);
after(() => server.close());

type Check = (screen: string, shows: string | RegExp) => Promise<void>;

/** `check` waits for a screen's text and then notes its faults, so that one run lists them all. */
function touring(steps: (page: Page, check: Check) => Promise<void>): Promise<void> {
  return onPhone(
    server,
    async (page) => {
      const faults: string[] = [];
      await steps(page, async (screen, shows) => {
        await page.getByText(shows).filter({ visible: true }).first().waitFor();
        const found = [
          ...(await seriousViolations(page)),
          ...(await clippedText(page)).map((text) => `clipped: ${text}`),
          ...(await smallTargets(page)).map((name) => `small target: ${name}`),
        ];
        faults.push(...found.map((fault) => `${screen}, ${fault}`));
      });
      assert.deepEqual(faults, []);
    },
    { viewport: SMALL_PHONE, now: NOW },
  );
}

const press = (page: Page, name: string | RegExp, role: 'button' | 'tab' | 'radio' = 'button') =>
  page.getByRole(role, { name }).first().click();

test('the age gate and Location setup', () =>
  touring(async (page, check) => {
    await check('age gate', 'Information only');
    await press(page, 'I am under 21');
    await check('declined', 'You must be 21 or older');
    await page.reload();
    await press(page, 'I am 21 or older');
    await check('location', 'Use my location');
    await press(page, 'Use my location');
    await check('location denied', /permission was denied/);
    await page.getByRole('textbox').fill('48011');
    await check('ZIP error', /not a ZIP in use/);
    await page.goto(`${server.url}/app/deals`);
    await check('no location', 'Choose a location');
  }));

test('Ask and Deals, online and off', () =>
  touring(async (page, check) => {
    await settleIn(page, '48236', 25);
    await check('empty Ask', 'Try asking');
    await ask(page, 'cheapest ounce');
    await check('answer', 'Open store menu');
    await ask(page, 'vape');
    await check('no matches', /No matches/);
    await ask(page, '???');
    await check('not understood', /Try rephrasing/);
    await press(page, 'Deals', 'tab');
    await check('Deals', 'Open store menu');
    await press(page, 'Vape', 'radio');
    await check('no deals', 'No deals in range today.');
    await page.context().setOffline(true);
    await check('offline', 'Offline');
  }));

test('Item detail and Store detail', () =>
  touring(async (page, check) => {
    await settleIn(page);
    await page.goto(`${server.url}/app/item/${dearerId}`);
    await page.getByText('Cheapest').waitFor();
    await check('item', 'Lowest since we started tracking');
    await press(page, /^The Greater Hamtramck/);
    await check('store', 'Directions');
    await page.goto(`${server.url}/app/item/999`);
    await check('unknown item', 'No longer listed');
  }));

test('Settings, About and a wrong link', () =>
  touring(async (page, check) => {
    await settleIn(page);
    await ask(page, 'flower');
    await press(page, 'Settings', 'tab');
    await check('Settings', '1 saved question');
    await press(page, /^Clear chat history/);
    await check('confirmation', 'Clear chat history?');
    await press(page, 'Cancel');
    await press(page, /^About/);
    await check('About', 'Data credits');
    await page.goto(`${server.url}/app/nowhere`);
    await check('not found', 'This link leads nowhere');
  }));

test('the checks notice a page that is at fault', () =>
  onPhone(server, async (page) => {
    await page.setContent(`
      <p style="width: 40px; overflow: hidden; white-space: nowrap">cut by its box</p>
      <p style="position: fixed; top: 2000px">under the window</p>
      <p style="width: 40px; overflow: auto; white-space: nowrap">scrolls into view</p>
      <input aria-label="tiny" style="height: 20px"><p style="color: #eee">faint</p>`);
    assert.deepEqual(await clippedText(page), ['cut by its box', 'under the window']);
    assert.deepEqual(await smallTargets(page), ['tiny']);
    assert.match((await seriousViolations(page)).join(), /color-contrast/);
  }));
