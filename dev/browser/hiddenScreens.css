/*
 * A phone keeps the layout of a hidden screen. In a browser, the navigators hide one with `display: none`, which
 * discards it. These rules keep it, while the screen is neither painted nor focusable.
 */

[data-testid='tab-screen'] {
  /* Only a contained box outside the flex layout stops a keystroke from laying out its ancestors. */
  position: absolute;
  inset: 0;
  contain: strict;
  /* The navigator toggles this inherited property on each tab switch. */
  pointer-events: auto;

  [aria-hidden='true'] & {
    content-visibility: hidden;
  }
}

/* A stack screen. The last one is hidden only while it is preloaded, and must be laid out in that time. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;

  &:not(:last-child) {
    content-visibility: hidden;
  }

  &:last-child {
    visibility: hidden;
  }
}
