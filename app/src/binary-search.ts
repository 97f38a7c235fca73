/** The index of the last item whose ascending key is at most `target`; 0 when there is none. */
export function findLastIndexAtMost<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
  target: number,
): number {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getKey(items[middle] as Item) <= target) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
