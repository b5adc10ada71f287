import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { onPhone, PHONE, sampleMarketFile, serve, settleIn, SMALL_PHONE } from './testing/harness';
import { ask, AT_NOW, NOW, smallMarketFile } from './testing/small-market';

const server = await serve(smallMarketFile(), AT_NOW);
after(() => server.close());
const now = { now: NOW };

test('acceptance 4, 10 and 12: three eighths in rising price, the tax estimate and the stale label', () =>
  onPhone(
    server,
    async (page) => {
      await settleIn(page);
      const answer = await ask(page, 'cheapest 1/8th today');
      assert.deepEqual(await answer.getByTestId('price').allTextContents(), ['$12.00', '$15.00', '$20.00']);
      const cards = await answer.getByTestId('item-card').allTextContents();
      for (const card of cards) assert.match(card, /3\.5g.*Store [ab].*checked 3 h ago.*Open store menu/);
      assert.match(cards[2], /est\. \$23\.32 with tax/);
      assert.doesNotMatch(cards.join(), /may be outdated/);

      await page.evaluate('window.open = (...opened) => void (window.opened = opened)');
      await answer.getByRole('button', { name: 'Open store menu' }).first().click();
      assert.deepEqual(await page.evaluate('window.opened'), [
        'https://menus.example/b',
        '_blank',
        'noopener,noreferrer',
      ]);

      assert.match(
        (await (await ask(page, 'sour compass')).textContent())!,
        /may be outdated.*checked 40 h ago/,
      );
    },
    now,
  ));

test('acceptance 11: five cleared questions stay cleared after a reload', () =>
  onPhone(
    server,
    async (page) => {
      await settleIn(page);
      for (const text of ['flower', 'edible', 'vape', 'blue dream', 'slow river']) await ask(page, text);
      await page.reload();
      await page.getByTestId('exchange').first().waitFor();
      assert.equal(await page.getByTestId('exchange').count(), 5);

      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('button', { name: /^Clear chat history/ }).click();
      await page.getByRole('button', { name: 'Delete' }).click();
      await page.goto(server.url);
      await page.getByText('Try asking').waitFor();
      assert.equal(await page.getByTestId('exchange').count(), 0);
    },
    now,
  ));

for (const viewport of [PHONE, SMALL_PHONE]) {
  test(`at ${viewport.width} px the newest answer's best card is in view, after a reload too`, () =>
    onPhone(
      server,
      async (page) => {
        const bestCardInView = () =>
          page.waitForFunction(() => {
            const card = [...document.querySelectorAll('[data-testid=exchange]')]
              .at(-1)
              ?.querySelector('[data-testid=item-card]');
            const box = card?.getBoundingClientRect();
            return (
              box &&
              [box.top + 20, box.bottom - 20].every((y) => card!.contains(document.elementFromPoint(100, y)))
            );
          });
        await settleIn(page);
        // More than are drawn at once, so that the oldest leave as the newest come.
        for (let dollars = 30; dollars < 40; dollars++) {
          await ask(page, `flower under $${dollars}`);
          await bestCardInView();
        }
        await page.reload();
        await bestCardInView();
      },
      { ...now, viewport },
    ));
}

test('on the sample market every suggestion finds something, marked as sample prices', async (t) => {
  const sample = await serve(sampleMarketFile({ now: NOW }), AT_NOW);
  t.after(() => sample.close());
  await onPhone(
    sample,
    async (page) => {
      await settleIn(page);
      const suggestions = await page.getByTestId('suggestion').allInnerTexts();
      assert.equal(suggestions.length, 4);
      for (const suggestion of suggestions) {
        const answer = await ask(page, suggestion.replace(/[^ -~]/g, ''));
        assert.ok((await answer.getByTestId('item-card').count()) > 0, suggestion);
      }
      await page.getByText('Sample prices').waitFor();
    },
    now,
  );
});
