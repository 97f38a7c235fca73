/** The offset of each part of a concatenated text, given the parts' lengths. */
export function getPartOffsets(lengths: readonly number[]): number[] {
  let nextOffset = 0;
  return lengths.map(length => {
    nextOffset += length;
    return nextOffset - length;
  });
}

/** The index of the part that contains `offset`, by binary search. */
export function findPartIndex(partOffsets: readonly number[], offset: number): number {
  let low = 0;
  let high = partOffsets.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((partOffsets[middle] ?? Infinity) <= offset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
