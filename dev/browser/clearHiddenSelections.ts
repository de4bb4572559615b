/** A stack screen or a tab that `hiddenScreens.css` hides. */
const HIDDEN_SCREEN_SELECTOR =
  '[aria-hidden=true]:is([style*="display: none"], :has([data-testid=tab-screen]))';

/**
 * Clears the text selection whenever a screen is hidden. Every click leaves a caret, and for one in a hidden screen
 * Chromium scans all hidden screens for a visible position after each layout.
 */
export function clearHiddenSelections(): void {
  new MutationObserver((mutations) => {
    if (mutations.some(({ target }) => (target as Element).matches(HIDDEN_SCREEN_SELECTOR)))
      getSelection()?.removeAllRanges();
  }).observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}
