import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { Page } from 'playwright-core';
import { onPhone, serve, settleIn } from './testing/harness';
import { ask, AT_NOW, NOW, smallMarketFile } from './testing/small-market';

const server = await serve(smallMarketFile(), AT_NOW);
after(() => server.close());

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const zipField = (page: Page) => page.getByRole('textbox', { name: 'ZIP code' });
const stored = (page: Page) => page.evaluate(() => JSON.parse(localStorage['eighth-mile/settings/v1']));
const standingAt = (latitude: number, longitude: number) => ({
  now: NOW,
  permissions: ['geolocation'],
  geolocation: { latitude, longitude },
});

async function assertSentToZip(page: Page, reason: RegExp) {
  await button(page, 'I am 21 or older').click();
  await button(page, 'Use my location').click();
  await page.getByText(reason).waitFor();
  await zipField(page).and(page.locator(':focus')).waitFor();
  await button(page, 'Save').click();
  await page.getByText('Enter a five-digit ZIP').waitFor();
  const { lat, lng, zip } = await stored(page);
  assert.deepEqual([lat, lng, zip], [null, null, null]);
}

test('acceptance 1: declining blocks the app, and no link gets past the gate', () =>
  onPhone(server, async (page) => {
    await button(page, 'I am under 21').click();
    await page.getByText('You must be 21 or older').waitFor();
    assert.equal(await page.getByRole('button').count(), 0);

    for (const path of [
      '',
      'deals',
      'map',
      'settings',
      'location',
      'about',
      'item/1',
      'store/a',
      '_sitemap',
      'x',
    ]) {
      await page.goto(`${server.url}/app/${path}`);
      await button(page, 'I am 21 or older').waitFor();
      assert.equal(await page.getByRole('tab').count(), 0, path);
    }
    await button(page, 'I am 21 or older').click();
    await zipField(page).waitFor();
  }));

test('acceptance 2: 60601 is refused and can’t be saved, and 48226 saves', () =>
  onPhone(server, async (page) => {
    await button(page, 'I am 21 or older').click();
    await zipField(page).pressSequentially('60601');
    await page.getByText('Michigan ZIP only').waitFor();
    await button(page, 'Save').click();
    assert.equal((await stored(page)).zip, null);
    assert.equal(await page.getByRole('tab').count(), 0);

    await zipField(page).fill('48226');
    await page.getByText('Detroit, MI').waitFor();
    await button(page, 'Save').click();
    await page.getByRole('tab', { name: 'Ask' }).waitFor();
    await page.reload();
    await page.getByRole('button', { name: /^Detroit · 10 mi/ }).waitFor();
  }));

// Headless Chromium refuses a permission that it was not given.
test('acceptance 3: denied permission focuses the ZIP field with the reason, and stores nothing', () =>
  onPhone(server, (page) => assertSentToZip(page, /permission was denied/), { permissions: [] }));

test('Windsor is outside the coverage', () =>
  onPhone(
    server,
    (page) => assertSentToZip(page, /^Coverage is Michigan only/),
    standingAt(42.3149, -83.0364),
  ));

test('a position on Belle Isle is stored and sent rounded to about 100 m', () =>
  onPhone(
    server,
    async (page) => {
      await button(page, 'I am 21 or older').click();
      await button(page, 'Use my location').click();
      await page.getByText(/Using your position/).waitFor();
      await button(page, 'Save').click();
      const [request] = await Promise.all([page.waitForRequest('**/ask'), ask(page, 'flower')]);
      for (const { lat, lng } of [request.postDataJSON(), await stored(page)]) {
        assert.deepEqual([lat, lng], [42.341, -82.98]);
      }
    },
    standingAt(42.340712, -82.980349),
  ));

test('Settings changes the place, and Escape leaves the chat uncleared', () =>
  onPhone(
    server,
    async (page) => {
      await settleIn(page);
      await ask(page, 'flower');
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('button', { name: /^Location and radius/ }).click();
      await zipField(page).fill(' 48104-1234');
      await page.getByRole('radio', { name: '50 mi' }).click();
      await zipField(page).press('Enter');
      await page.getByText('Ann Arbor 48104 · 50 mi').waitFor();

      await page.getByRole('button', { name: /^Clear chat history/ }).click();
      await page.getByRole('dialog', { name: 'Clear chat history?' }).waitFor();
      await page.keyboard.press('Escape');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await page.getByText('1 saved question').waitFor();
    },
    { now: NOW },
  ));
