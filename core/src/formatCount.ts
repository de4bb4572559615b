/** Formats the integer 52413 as "52,413". `toLocaleString` would load locale data during the first lookup. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats as "1 call" or "2,028 calls". */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
