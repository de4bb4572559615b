import type { Page } from '@playwright/test';
import { MIN_TOUCH_TARGET } from '../../../src/ui/tokens';

/** Lists each visible text that leaves the viewport, or an ancestor's clipping box, where scrolling cannot reach. */
export function listClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const clippedTexts = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const { parentElement, textContent } = walker.currentNode;
      if (!textContent?.trim() || parentElement!.closest('svg')) continue;
      if (!parentElement!.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;

      let { top, bottom } = parentElement!.getBoundingClientRect();
      // Measured by word, because a space at a line break can extend beyond its container.
      const wordRects = [...textContent.matchAll(/\S+/g)].map(({ 0: word, index }) => {
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        return range.getBoundingClientRect();
      });
      const left = Math.min(...wordRects.map((rect) => rect.left));
      const right = Math.max(...wordRects.map((rect) => rect.right));
      // A font's box is taller than its line, so only the center of the last line has to be inside.
      bottom = Math.max(bottom, ...wordRects.map((rect) => rect.top + rect.height / 2));

      let isClipped = left < 0 || right > window.innerWidth;
      for (let ancestor = parentElement; ancestor && !isClipped; ancestor = ancestor.parentElement) {
        const { overflowX, overflowY, position } = getComputedStyle(ancestor);
        const box = ancestor.getBoundingClientRect();
        if (overflowY === 'auto' || overflowY === 'scroll') ({ top, bottom } = box);
        const overflowPx = Math.max(box.left - left, right - box.right, box.top - top, bottom - box.bottom);
        isClipped = overflowX !== 'visible' && overflowPx > 1;
        if (position === 'fixed') break;
      }
      if (isClipped || top < -1 || bottom > window.innerHeight + 1) clippedTexts.push(textContent);
    }
    return clippedTexts;
  });
}

/** Lists each visible control whose width or height is below `MIN_TOUCH_TARGET`. */
export function listUndersizedControls(page: Page): Promise<string[]> {
  return page
    .locator(':is(a, button, input, [role=button], [role=radio], [role=tab])')
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const isUndersized = Math.round(Math.min(width, height)) < minSize;
          return isUndersized ? `${control.ariaLabel ?? control.textContent}: ${width}×${height}` : [];
        }),
      MIN_TOUCH_TARGET,
    );
}
