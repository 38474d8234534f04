export function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** Returns the value at `fraction` (0-1) of the way from `start` to `end`. */
export function interpolate(start, end, fraction) {
  return start + (end - start) * fraction;
}

export function getSum(values) {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

/** Returns the arithmetic mean of `values`, or 0 for an empty array. */
export function getMean(values) {
  return values.length === 0 ? 0 : getSum(values) / values.length;
}

/** Returns the mean of `values` weighted by `weights`, or 0 when the weights sum to 0. */
export function getWeightedMean(values, weights) {
  const totalWeight = getSum(weights);
  if (totalWeight === 0) return 0;
  return getSum(values.map((value, index) => value * weights[index])) / totalWeight;
}

export function getRootMeanSquare(values) {
  return Math.sqrt(getMean(values.map((value) => value * value)));
}

/** Returns the population standard deviation of `values`, or 0 for an empty array. */
export function getStandardDeviation(values) {
  const mean = getMean(values);
  return getRootMeanSquare(values.map((value) => value - mean));
}

/** Returns the interpolated quantile of `values` at `fraction` (0-1), or 0 for an empty array. */
export function getQuantile(values, fraction) {
  if (values.length === 0) return 0;
  const sorted = Float64Array.from(values).sort();
  const rank = fraction * (sorted.length - 1);
  return interpolate(sorted[Math.floor(rank)], sorted[Math.ceil(rank)], rank % 1);
}

export function getMedian(values) {
  return getQuantile(values, 0.5);
}

/** Returns the first item of `items` with the highest `getValue(item)`; undefined when empty. */
export function findMaxBy(items, getValue) {
  let bestItem = items[0];
  let bestValue = -Infinity;
  for (let index = 0; index < items.length; index++) {
    const value = getValue(items[index], index);
    if (value > bestValue) {
      bestValue = value;
      bestItem = items[index];
    }
  }
  return bestItem;
}
