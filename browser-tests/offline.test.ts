import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { Page } from 'playwright-core';
import { jan } from '../catalog/testing/shop';
import { onPhone, serve, settleIn } from './testing/harness';
import { ask, AT_NOW, dealCards, NOW, priceOn, smallMarketFile } from './testing/small-market';

const file = smallMarketFile();
const server = await serve(file, AT_NOW);
after(() => server.close());
const now = { now: NOW };

const banner = (page: Page) => page.getByText('Offline', { exact: true }).filter({ visible: true }).last();
const firstPrices = async (page: Page) => (await dealCards(page)).slice(0, 2).map(priceOn);

async function loadDeals(page: Page) {
  await settleIn(page);
  await page.getByRole('tab', { name: 'Deals' }).click();
  assert.deepEqual(await firstPrices(page), ['$3.67', '$4.00']);
}

test('acceptance 9: offline shows the banner and the cached cards, and disables Send until the network is back', () =>
  onPhone(
    server,
    async (page) => {
      await loadDeals(page);
      await page.context().setOffline(true);
      await banner(page).waitFor();
      assert.deepEqual(await firstPrices(page), ['$3.67', '$4.00']);

      await page.getByRole('tab', { name: 'Ask' }).click();
      await page.getByRole('textbox', { name: 'Your question' }).fill('blue dream');
      assert.ok(await page.getByRole('button', { name: 'Send' }).isDisabled());
      await page.context().setOffline(false);
      assert.deepEqual(await (await ask(page, 'blue dream')).getByTestId('price').allTextContents(), [
        '$20.00',
      ]);
    },
    now,
  ));

test('reopened with the API out of reach, saved deals have aged and the ended happy hour is gone', () =>
  onPhone(
    server,
    async (page) => {
      await loadDeals(page);
      await page.waitForFunction(() => localStorage.getItem('eighth-mile/cache')?.includes('Peach'));
      await page.route(
        (url) => !url.pathname.startsWith('/app'),
        (route) => route.abort(),
      );
      await page.clock.setSystemTime(jan(6, '12:30'));
      await page.reload();

      await banner(page).waitFor();
      assert.deepEqual(await firstPrices(page), ['$3.67', '$6.00']);
      assert.match((await dealCards(page))[0], /checked 5 h ago/);
    },
    now,
  ));

test('when the server stops and starts again, the app recovers by itself', async (t) => {
  let restarting = await serve(file, AT_NOW);
  t.after(() => restarting.close());
  await onPhone(
    restarting,
    async (page) => {
      await loadDeals(page);
      await restarting.close();
      await page.getByRole('radio', { name: 'Edible' }).click();
      await page.getByText('Nothing saved for this view').waitFor();

      restarting = await serve(file, { ...AT_NOW, port: restarting.port });
      assert.deepEqual(await firstPrices(page), ['$3.67', '$6.00']);
      await banner(page).waitFor({ state: 'detached' });
    },
    now,
  );
});

test('past the rate limit, a question fails with "try later" and Deals keeps its cards', async (t) => {
  const limit = 6;
  const limited = await serve(file, { ...AT_NOW, rateLimit: limit });
  t.after(() => limited.close());
  await onPhone(
    limited,
    async (page) => {
      await loadDeals(page);
      await page.getByRole('tab', { name: 'Ask' }).click();
      for (let count = 0; count < limit; count++) await ask(page, `flower under $${30 + count}`);
      await page.getByText('Try rephrasing or try later').last().waitFor();

      await page.getByRole('tab', { name: 'Deals' }).click();
      await page.getByRole('button', { name: 'Refresh deals' }).click();
      await page.getByText('Can’t refresh').waitFor();
      assert.deepEqual(await firstPrices(page), ['$3.67', '$4.00']);
    },
    now,
  );
});
