/** Returns the index of the first of the ascending `values` that is > `limit`, or their count. */
export function findFirstAbove(values: ArrayLike<number>, limit: number): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (values[middle] > limit) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns the index of the first of the ascending `values` that is >= `limit`, or their count. */
export function findFirstAtOrAbove(values: ArrayLike<number>, limit: number): number {
  let index = findFirstAbove(values, limit);
  while (values[index - 1] === limit) index -= 1;
  return index;
}
