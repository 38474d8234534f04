/** Returns the UTC date of `time` as YYYY-MM-DD. Every local date is within one day of it. */
export function getUtcDate(time = new Date()) {
  return time.toISOString().slice(0, 10);
}
