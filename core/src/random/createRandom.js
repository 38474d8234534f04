import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const FRACTION_RANGE = 2 ** 30;

function hashText(text) {
  return [...text].reduce((hash, letter) => (Math.imul(hash, 31) + letter.codePointAt(0)) | 0, 0);
}

/**
 * Creates a deterministic generator: equal seeds give equal sequences on every platform.
 * It is not cryptographically secure.
 *
 * @param {number | string} seed a 32-bit integer or any text
 */
export function createRandom(seed) {
  const generator = xoroshiro128plus(typeof seed === 'string' ? hashText(seed) : seed);
  // Without a jump, the first outputs of consecutive seeds are consecutive too.
  generator.unsafeJump();

  /** Returns an integer from `min` to `max`, both included. */
  const nextInteger = (min, max) => unsafeUniformIntDistribution(min, max, generator);

  /** Returns a number from `min` (included) to `max` (excluded). */
  const nextFloat = (min = 0, max = 1) =>
    min + ((max - min) * nextInteger(0, FRACTION_RANGE - 1)) / FRACTION_RANGE;

  /** Returns a normally distributed number (Box-Muller transform). */
  const nextGaussian = (mean = 0, standardDeviation = 1) => {
    const radius = Math.sqrt(-2 * Math.log(1 - nextFloat()));
    return mean + standardDeviation * radius * Math.cos(nextFloat(0, 2 * Math.PI));
  };

  const pickItem = (items) => items[nextInteger(0, items.length - 1)];

  const shuffleItems = (items) =>
    items
      .map((item) => ({ item, sortKey: nextFloat() }))
      .sort((a, b) => a.sortKey - b.sortKey)
      .map(({ item }) => item);

  return { nextInteger, nextFloat, nextGaussian, pickItem, shuffleItems };
}
