export const NO_BREAK_SPACE = '\u00A0';

/** Joins `details` with dots. A line never starts with a dot, or with a number separated from its label. */
export function joinDetails(details: readonly string[]): string {
  return details.join(' · ').replace(/ (?=[\d·])/g, NO_BREAK_SPACE);
}
