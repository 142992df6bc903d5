/** Sorts `items` as in `orderedIds`. Unlisted items follow, and unknown ids are ignored. */
export function sortByIds<Item extends { id: string }>(
  items: readonly Item[],
  orderedIds: readonly string[],
): Item[] {
  const getRank = ({ id }: Item) =>
    orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}

/** Numbers `items` from `firstOrder`. An item whose `order` is unchanged keeps its identity. */
export function assignOrder<Item extends { order: number }>(
  items: readonly Item[],
  firstOrder = 0,
): Item[] {
  return items.map((item, index) => {
    const order = firstOrder + index;
    return item.order === order ? item : { ...item, order };
  });
}

/** Returns the `order` of an item appended to `items`, which are ascending by `order`. */
export function getNextOrder(items: readonly { order: number }[]): number {
  return (items.at(-1)?.order ?? -1) + 1;
}
