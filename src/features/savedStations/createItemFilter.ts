function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[Ø0]/g, 'O');
}

/**
 * Returns a function that selects the items whose text contains every word of `filterText`. Letter case, accents and
 * apostrophes are ignored, and `Ø` matches both the zero of a callsign and the O of a name. The text of an item is
 * cached, so items must be immutable.
 */
export function createItemFilter<Item extends object>(getItemText: (item: Item) => string) {
  const foldedTextByItem = new WeakMap<Item, string>();

  function getFoldedText(item: Item): string {
    let foldedText = foldedTextByItem.get(item);
    if (foldedText === undefined) foldedTextByItem.set(item, (foldedText = foldText(getItemText(item))));
    return foldedText;
  }

  return (items: readonly Item[], filterText: string): readonly Item[] => {
    const words = foldText(filterText).match(/[^\s,-]+/g);
    return words ? items.filter((item) => words.every((word) => getFoldedText(item).includes(word))) : items;
  };
}
