import { createContext } from 'react';

/** A text field calls the value when it gains the focus, and calls the returned function when it loses the focus. */
export const FieldFocusContext = createContext<(() => () => void) | null>(null);
