/**
 * Stands in for a phone's keyboard, which types capitals in a field with `autocapitalize="characters"`. A hardware
 * keyboard ignores that attribute, and a browser moves the caret to the end when the app replaces a field's text.
 */
export function emulateAutoCapitalization(): void {
  document.addEventListener('beforeinput', (event) => {
    const { target, data, cancelable } = event;
    if (!(target instanceof HTMLInputElement) || target.autocapitalize !== 'characters') return;
    if (!cancelable || data === null || data === data.toUpperCase()) return;
    event.preventDefault();
    // eslint-disable-next-line @typescript-eslint/no-deprecated -- No other API keeps the field's undo history.
    document.execCommand('insertText', false, data.toUpperCase());
  });
}
