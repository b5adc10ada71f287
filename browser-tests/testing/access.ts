import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';

export async function seriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Text that the window or a box cuts off, where no scrolling would show it and no ellipsis owns up to it. */
export function clippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const SLACK_PX = 2;
    const AXES = [
      ['overflowX', 'left', 'right', window.innerWidth],
      ['overflowY', 'top', 'bottom', window.innerHeight],
    ] as const;
    const clipped = new Set<string>();
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { parentElement, textContent } = texts.currentNode;
      if (!parentElement!.checkVisibility() || parentElement!.closest('[aria-hidden=true]')) continue;
      const range = document.createRange();
      range.selectNode(texts.currentNode);
      const text = range.getBoundingClientRect();
      if (text.width === 0) continue;

      for (const [overflow, start, end, windowEnd] of AXES) {
        let box: HTMLElement | null = parentElement;
        for (; box; box = box.parentElement) {
          const style = getComputedStyle(box);
          const shortened = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
          if (shortened || ['auto', 'scroll'].includes(style[overflow])) break;
          const edges = box.getBoundingClientRect();
          const outside = text[start] < edges[start] - SLACK_PX || text[end] > edges[end] + SLACK_PX;
          if (outside && style[overflow] !== 'visible') clipped.add(textContent!);
        }
        if (!box && (text[start] < 0 || text[end] > windowEnd)) clipped.add(textContent!);
      }
    }
    return [...clipped];
  });
}

/** Controls under 44 px either way. */
export function smallTargets(page: Page): Promise<string[]> {
  return page
    .locator('input, [role=button], [role=tab], [role=radio], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((control) => control.ariaLabel ?? control.innerText),
    );
}
