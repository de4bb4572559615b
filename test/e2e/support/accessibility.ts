import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';
import { MAX_SCALED_FONT_SIZE } from '../../../src/ui/tokens';

declare const axe: typeof Axe;

export async function expectNoAccessibilityViolations(page: Page): Promise<void> {
  if (await page.evaluate(() => !('axe' in window)))
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() => axe.run({ resultTypes: ['violations'] }));
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary ?? ''}`),
  );
  expect(descriptions).toEqual([]);
}

/**
 * Enlarges the rendered text as a phone's 200% text size does. The preview's renderer has no font scale, so this
 * must run again after the screen changes. Like a phone, it leaves the tab bar and SVG text unscaled.
 */
export async function applyLargeText(page: Page): Promise<void> {
  await page.evaluate((maxFontSize) => {
    const selector = ':is([dir], [dir] span, input):not([role=tablist] *, svg *)';
    const measurements = [...document.body.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      if (fontSize.toFixed(1) === element.dataset.scaledFontSize) continue;
      const scale = Math.min(2, Math.max(1, maxFontSize / fontSize));
      element.dataset.scaledFontSize = (fontSize * scale).toFixed(1);
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }, MAX_SCALED_FONT_SIZE);
}
