import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { chromium, type BrowserContextOptions, type Page } from 'playwright-core';

export { serve, sampleMarketFile, type TestServer } from '../../server/testing/serve';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };
export const WEB_ROOT = resolve(process.env.EIGHTH_MILE_WEB_ROOT ?? 'dist/web');

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
  const path = process.env.CHROMIUM ?? found;
  if (!path) throw new Error('Put Chromium on PATH, or its path in CHROMIUM');
  return path;
}

/** Runs `steps` in a fresh phone-sized browser at the app's first screen. A page error or a request elsewhere fails it. */
export async function onPhone(
  server: { url: string },
  steps: (page: Page) => Promise<void>,
  options: BrowserContextOptions & { now?: number } = {},
): Promise<void> {
  const { now, ...contextOptions } = options;
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
  try {
    const context = await browser.newContext({ viewport: PHONE, hasTouch: true, ...contextOptions });
    const faults: string[] = [];
    await context.route(
      (url) => url.origin !== server.url,
      (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    if (now !== undefined) await context.clock.setSystemTime(now);
    const page = await context.newPage();
    page.on('pageerror', (error) => faults.push(`page error: ${error.message}`));
    await page.goto(server.url);
    await steps(page);
    assert.deepEqual(faults, []);
  } finally {
    await browser.close();
  }
}

/** Passes the age gate and Location setup as a shopper does. */
export async function settleIn(page: Page, zip = '48226', radiusMi = 10): Promise<void> {
  await page.getByRole('button', { name: 'I am 21 or older' }).click();
  await page.getByRole('textbox', { name: /zip/i }).fill(zip);
  await page.getByRole('radio', { name: new RegExp(`^${radiusMi} mi`) }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('tab', { name: /ask/i }).waitFor();
}
