export interface GroupedItem<Item> {
  key: string;
  item: Item;
  /** Set on the first item of a titled group. */
  title: string | undefined;
  isFirst: boolean;
  isLast: boolean;
}

/** Marks where each run of items with the same title starts and ends, to draw a card for each. */
export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  getTitle: (item: Item) => string,
): GroupedItem<Item>[] {
  const titles = items.map(getTitle);
  return items.map((item, index) => {
    const isFirst = titles[index] !== titles[index - 1];
    return {
      key: getKey(item),
      item,
      title: isFirst ? titles[index] : undefined,
      isFirst,
      isLast: titles[index] !== titles[index + 1],
    };
  });
}

/** Moves current items ahead of former ones, and otherwise keeps the order. */
export function sortCurrentFirst<Item extends { is_current: boolean }>(items: Item[]): Item[] {
  return [...items.filter((item) => item.is_current), ...items.filter((item) => !item.is_current)];
}
