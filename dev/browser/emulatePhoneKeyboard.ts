/**
 * A phone's keyboard types upper case in a field with `autocapitalize="characters"`. A hardware keyboard ignores that
 * attribute, and a browser moves the caret to the end when the app replaces a field's text.
 */
function capitalizeInput(event: InputEvent): void {
  const { target, data, cancelable } = event;
  if (!(target instanceof HTMLInputElement) || target.autocapitalize !== 'characters') return;
  if (!cancelable || data === null || data === data.toUpperCase()) return;
  event.preventDefault();
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- No other API keeps the field's undo history.
  document.execCommand('insertText', false, data.toUpperCase());
}

/**
 * On a phone, pressing a control leaves the focus in the text field. A browser moves the focus when the press starts,
 * and the resulting layout change can move the control away from the pointer.
 */
function keepFieldFocus(event: MouseEvent): void {
  const isControl = event.target instanceof Element && event.target.closest('button, [role=radio]') !== null;
  if (isControl && document.activeElement instanceof HTMLInputElement) event.preventDefault();
}

export function emulatePhoneKeyboard(): void {
  document.addEventListener('beforeinput', capitalizeInput);
  document.addEventListener('mousedown', keepFieldFocus);
}
