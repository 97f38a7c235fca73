import { findLastIndexAtMost } from '../../binary-search';

/** The offset of each part of a concatenated text, given the parts' lengths. */
export function getPartOffsets(lengths: readonly number[]): number[] {
  let nextOffset = 0;
  return lengths.map(length => {
    nextOffset += length;
    return nextOffset - length;
  });
}

/** The index of the part that contains `offset`. */
export function findPartIndex(partOffsets: readonly number[], offset: number): number {
  return findLastIndexAtMost(partOffsets, partOffset => partOffset, offset);
}
