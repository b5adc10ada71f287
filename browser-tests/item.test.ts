import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@eighth-mile/core';
import type { Page } from 'playwright-core';
import { item, jan, openShop } from '../catalog/testing/shop';
import { onPhone, serve, settleIn } from './testing/harness';
import { ask, AT_NOW, NOW } from './testing/small-market';

const heron = { brand: 'Tin Heron' };
const gummies = { category: 'Edible', sizeLabel: '200mg', deal: '3 for $11' };
const shop = openShop();
for (let daysAgo = 29; daysAgo >= 0; daysAgo--) {
  const soldOut = daysAgo >= 10 && daysAgo < 15;
  shop.apply('a', jan(6, '07:00') - daysAgo * DAY_MS, [
    item('Blue Dream', daysAgo < 10 ? 20 : 25, heron),
    item('Peach Gummies', 5, gummies),
    item('Cherry Gummies', 5, gummies),
    ...(soldOut ? [] : [item('Slow River', daysAgo < 10 ? 30 : 22)]),
  ]);
}
shop.apply('b', jan(5), [item('Night Ferry', 18)]);
const goneId = shop.ask('night ferry', jan(5)).results[0].listing.id;
shop.apply('b', jan(6, '07:00'), [item('Blue Dream', 24, heron)]);
shop.apply('far', jan(6, '07:00'), [item('Blue Dream', 12, heron)]);

const server = await serve(shop.file, AT_NOW);
after(() => server.close());

const shopping = (steps: (page: Page) => Promise<void>) =>
  onPhone(
    server,
    async (page) => {
      await settleIn(page);
      await steps(page);
    },
    { now: NOW },
  );

async function openFirstAnswer(page: Page, text: string) {
  await (await ask(page, text)).getByTestId('price').first().click();
  await page.getByRole('img', { name: /^Price over the past month/ }).waitFor();
}

test('acceptance 7: 30 points that are lowest today show the badge, and the year chart is drawn', () =>
  shopping(async (page) => {
    await openFirstAnswer(page, 'blue dream');
    await page.getByText('Lowest since we started tracking').waitFor();
    await page.getByRole('tab', { name: 'Year' }).click();
    const chart = page.getByRole('img', {
      name: /past year: between \$20\.00 and \$25\.00\. Seen on 30 of 365/,
    });
    const line = (await chart.getByTestId('price-line').boundingBox())!;
    assert.ok(line.width > 15 && line.height > 80, `the line is ${line.width} by ${line.height}`);
  }));

test('other stores in range are listed, and the links lead to the menu and the store', () =>
  shopping(async (page) => {
    await openFirstAnswer(page, 'blue dream');
    const [row, ...others] = await page.getByTestId('listing-row').allTextContents();
    assert.match(row, /^Store b.*\$24\.00\$4\.00 more/);
    assert.deepEqual(others, []);

    const summary = page.getByTestId('item-summary');
    await page.evaluate('window.open = (url) => void (window.opened = url)');
    await summary.getByRole('button', { name: 'Open store menu' }).click();
    assert.equal(await page.evaluate('window.opened'), 'https://menus.example/a');
    await summary.getByRole('button', { name: /^Store a/ }).click();
    await page.waitForURL('**/app/store/a');
  }));

test('days off the menu break the line, and a higher price shows the lowest with its date', () =>
  shopping(async (page) => {
    await openFirstAnswer(page, 'slow river');
    await page.getByText('Lowest recorded: $22.00 on Dec 22, 2026').waitFor();
    await page.getByTestId('price-line').first().waitFor({ state: 'attached' });
    assert.equal(await page.getByTestId('price-line').count(), 2);
  }));

test('a deal’s card opens with the others that it stands for', () =>
  shopping(async (page) => {
    await page.getByRole('tab', { name: 'Deals' }).click();
    await page.getByText(/\+1 more/).click();
    await page.getByText('1 more with this deal').waitFor();
    const summary = (await page.getByTestId('item-summary').textContent())!;
    const row = (await page.getByTestId('listing-row').textContent())!;
    assert.match(summary, /\$5\.00.*3 for \$11 · \$3\.67 each/);
    assert.match(row, /\$3\.67each, with deal/);
    assert.deepEqual((summary + row).match(/Peach|Cherry/g)!.sort(), ['Cherry', 'Peach']);
  }));

test('a link to a listing that has left the menu says so', () =>
  shopping(async (page) => {
    await page.goto(`${server.url}/app/item/${goneId}`);
    await page.getByText('No longer on this store’s menu').waitFor();
    await page.getByText('last price seen').waitFor();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Ask' }).waitFor();
  }));
