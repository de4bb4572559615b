export function insertText(baseText: string, index: number, insertedText: string): string {
  return baseText.slice(0, index) + insertedText + baseText.slice(index);
}
