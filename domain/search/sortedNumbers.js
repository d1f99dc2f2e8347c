/** The place in an ascending array of the first number that is not under `value`. */
export const positionOf = (numbers, value) => {
  let low = 0;
  let high = numbers.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (numbers[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** Adds a value to an ascending array unless it is there. Adding in order is the quick case. */
export const insertSorted = (numbers, value) => {
  if (numbers.length === 0 || numbers[numbers.length - 1] < value) {
    numbers.push(value);
    return;
  }
  const at = positionOf(numbers, value);
  if (numbers[at] !== value) numbers.splice(at, 0, value);
};

/** Takes a value out of an ascending array, if it is there. */
export const removeSorted = (numbers, value) => {
  const at = positionOf(numbers, value);
  if (numbers[at] === value) numbers.splice(at, 1);
};
