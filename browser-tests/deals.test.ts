import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { Page } from 'playwright-core';
import { item, jan, openShop } from '../catalog/testing/shop';
import { onPhone, serve, settleIn } from './testing/harness';
import { AT_NOW, dealCards, NOW, priceOn, smallMarketFile } from './testing/small-market';

const server = await serve(smallMarketFile(), AT_NOW);
after(() => server.close());

async function openDeals(page: Page) {
  await settleIn(page);
  await page.getByRole('tab', { name: 'Deals' }).click();
}

const markdowns = (count: number, fromDollars: number) =>
  Array.from({ length: count }, (_, place) =>
    item(`Harbor ${place}`, fromDollars + place / 100, { was: 90 }),
  );

async function scrollUntil(page: Page, text: string) {
  await page.waitForFunction(
    (wanted) => {
      const list = document.querySelector('[data-testid=deals-list]')!;
      list.scrollTop = list.scrollHeight;
      return list.textContent.includes(wanted);
    },
    text,
    { polling: 50, timeout: 300_000 },
  );
}

test('acceptance 5, 6 and 10: sorting, the category chips and the stale label', () =>
  onPhone(
    server,
    async (page) => {
      await openDeals(page);
      const byPrice = await dealCards(page);
      assert.deepEqual(byPrice.map(priceOn), ['$3.67', '$4.00', '$6.00', '$15.00', '$21.00', undefined]);
      assert.deepEqual(byPrice.filter((card) => card.includes('may be outdated')).map(priceOn), ['$21.00']);

      await page.getByRole('radio', { name: 'Top discount' }).click();
      const byDiscount = await dealCards(page);
      assert.deepEqual(
        byDiscount.slice(0, -1).map((card) => /save (\d+)%/.exec(card)![1]),
        ['50', '40', '27', '25', '20'],
      );
      assert.match(byDiscount.at(-1)!, /^SaleFirst visit/);

      await page.getByRole('radio', { name: 'Edible' }).click();
      assert.deepEqual(
        (await dealCards(page)).map((card) => /Chocolate|Gummies/.exec(card)?.[0]),
        ['Chocolate', 'Gummies'],
      );
      await page.getByRole('radio', { name: 'Topical' }).click();
      await page.getByText('No deals in range today.').waitFor();
    },
    // Tall enough for the list to mount every card.
    { now: NOW, viewport: { width: 390, height: 1600 } },
  ));

test('with 2,000 cards loaded, only a window of them is mounted', async (t) => {
  const shop = openShop();
  shop.apply('a', jan(6, '07:00'), markdowns(2000, 10));
  const large = await serve(shop.file, AT_NOW);
  t.after(() => large.close());
  await onPhone(
    large,
    async (page) => {
      await openDeals(page);
      assert.equal(priceOn((await dealCards(page))[0]), '$10.00');
      await scrollUntil(page, '$29.99');
      await page.getByText('That’s every deal in range.').waitFor();

      const mounted = await page.getByTestId('deal-card').count();
      t.diagnostic(`${mounted} cards mounted`);
      assert.ok(mounted <= 30, `${mounted} cards are mounted`);
    },
    { now: NOW },
  );
});

test('a list whose deals change as it is scrolled reloads with the new prices', async (t) => {
  const shop = openShop();
  shop.apply('a', jan(6, '07:00'), markdowns(70, 10));
  const changing = await serve(shop.file, AT_NOW);
  t.after(() => changing.close());
  await onPhone(
    changing,
    async (page) => {
      await openDeals(page);
      await dealCards(page);
      shop.apply('a', jan(6, '09:00'), markdowns(70, 20));
      const refused = page.waitForResponse((response) => response.status() === 409);
      await scrollUntil(page, '$20.69');
      await refused;

      await page.getByTestId('deals-list').evaluate((list) => (list.scrollTop = 0));
      await page.getByText('$20.00', { exact: true }).waitFor();
    },
    { now: NOW },
  );
});
