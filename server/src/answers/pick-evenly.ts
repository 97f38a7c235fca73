/** Returns at most `count` evenly spaced items, including the first and the last. */
export function pickEvenly<Item>(items: readonly Item[], count: number): Item[] {
  const step = (items.length - 1) / (count - 1);
  const indexes = new Set(
    Array.from({ length: count }, (_, position) => Math.round(position * step)),
  );
  return items.filter((_, index) => indexes.has(index));
}
