/** Returns today's UTC date as YYYY-MM-DD. Every local date on Earth is within one day of it. */
export function getUtcDate() {
  return new Date().toISOString().slice(0, 10);
}
