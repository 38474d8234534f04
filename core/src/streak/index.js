import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Time zones span 26 hours, so two local dates at one instant differ by at most two days. */
const MAX_TIME_ZONE_DAY_DIFFERENCE = 2;

/** Returns the calendar date of `date` in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(date = new Date()) {
  return formatISO(date, { representation: 'date' });
}

/** Adds `dayCount` calendar days to the YYYY-MM-DD date `localDate`. */
export function addLocalDays(localDate, dayCount) {
  return getLocalDate(addDays(parseISO(localDate), dayCount));
}

/**
 * Returns the length of the live run of consecutive dates in `dailyDates`, or 0 if it has lapsed.
 * A run is live when it reaches yesterday. It may end after `today`, following westward travel.
 */
export function getStreakDays(dailyDates, today) {
  const completedDays = new Set(dailyDates.map(getDayNumber));
  const todayNumber = getDayNumber(today);
  let streakDays = 0;
  for (let offset = -1; offset <= MAX_TIME_ZONE_DAY_DIFFERENCE; offset += 1) {
    streakDays = Math.max(streakDays, countRun(completedDays, todayNumber + offset));
  }
  return streakDays;
}

/** A date without a time parses as UTC, so the result is an integer in every time zone. */
function getDayNumber(localDate) {
  return Date.parse(localDate) / millisecondsInDay;
}

function countRun(completedDays, lastDay) {
  let dayCount = 0;
  while (completedDays.has(lastDay - dayCount)) dayCount += 1;
  return dayCount;
}
