/** Returns `count` values, each the maximum of the equal share of `values` that it covers. */
export function resampleByMaximum(values: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_value, index) => {
    const start = Math.floor((index * values.length) / count);
    const end = Math.floor(((index + 1) * values.length) / count);
    return Math.max(...values.slice(start, Math.max(end, start + 1)));
  });
}
