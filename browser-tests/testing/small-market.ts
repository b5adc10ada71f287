import { HOUR_MS } from '@eighth-mile/core';
import type { Locator, Page } from 'playwright-core';
import { item, jan, openShop, store } from '../../catalog/testing/shop';

export const NOW = jan(6, '10:00');
export const AT_NOW = { clock: () => NOW };

/** A catalog whose every price is known. Store c was last checked 40 hours before `NOW`. */
export function smallMarketFile(): string {
  const shop = openShop([store('a', 1), store('b', 3), store('c', 7)]);
  const edible = { category: 'Edible', sizeLabel: '200mg' };
  shop.apply('a', jan(6, '07:00'), [
    item('Blue Dream', 20),
    item('Night Ferry', 15, { was: 20 }),
    item('Peach Gummies', 5, { ...edible, deal: '3 for $11' }),
  ]);
  const happyHour = { category: 'Pre-Roll', sizeLabel: '1g', deal: 'Happy hour 9am-11am: 20% off' };
  shop.apply(
    'b',
    jan(6, '07:00'),
    [
      item('Slow River', 12),
      item('Mint Chocolate', 12, { ...edible, deal: 'Buy one get one free' }),
      item('Orchard Haze', 5, happyHour),
    ],
    { deals: ['First visit: 25% off your order'] },
  );
  shop.apply('c', NOW - 40 * HOUR_MS, [item('Sour Compass', 21, { was: 35 })]);
  return shop.file;
}

export async function ask(page: Page, text: string): Promise<Locator> {
  await page.getByRole('textbox', { name: 'Your question' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
  const exchange = page.getByTestId('exchange').filter({ hasText: text }).last();
  await exchange.waitFor();
  await exchange.getByRole('progressbar').waitFor({ state: 'detached' });
  return exchange;
}

/** The text of each mounted Deals card, from the top down: the list reuses its rows in any order. */
export async function dealCards(page: Page): Promise<string[]> {
  await page.getByTestId('deal-card').first().waitFor();
  return page
    .getByTestId('deal-card')
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => card.textContent),
    );
}

/** A card's large price is the first sum that is no price per gram or per 100 mg. */
export const priceOn = (card: string): string | undefined => /\$\d+\.\d\d(?!\/)/.exec(card)?.[0];
