/** The offset of each segment in their concatenation, given the segments' lengths. */
export function getSegmentOffsets(lengths: readonly number[]): number[] {
  let nextOffset = 0;
  return lengths.map(length => {
    nextOffset += length;
    return nextOffset - length;
  });
}

/** The index of the segment that contains `offset`, by binary search. */
export function findSegmentIndex(segmentOffsets: readonly number[], offset: number): number {
  let low = 0;
  let high = segmentOffsets.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((segmentOffsets[middle] ?? Infinity) <= offset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
