function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[Ø0]/g, 'O');
}

/**
 * Returns the items whose text contains every word of `filterText`. Letter case, accents and apostrophes are
 * ignored, and `Ø` matches both the zero of a callsign and the O of a name.
 */
export function filterItems<Item>(
  items: readonly Item[],
  filterText: string,
  getItemText: (item: Item) => string,
): readonly Item[] {
  const words = foldText(filterText).match(/[^\s,-]+/g);
  if (words === null) return items;
  return items.filter((item) => {
    const itemText = foldText(getItemText(item));
    return words.every((word) => itemText.includes(word));
  });
}
