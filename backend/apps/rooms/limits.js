import { RECONNECT_TIMEOUT_MS } from '@sureline/core/rooms';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';

export const SYNC_INTERVAL_MS = 2000;
export const EXPIRY_INTERVAL_MS = 5000;

/** Covers the client's reconnect timeout, and the time it takes to notice the connection loss. */
export const SEAT_TIMEOUT_SECONDS = RECONNECT_TIMEOUT_MS / 1000 + 12;
export const EMPTY_ROOM_TIMEOUT_SECONDS = 15 * secondsInMinute;
export const MAX_ROOM_AGE_SECONDS = 12 * secondsInHour;
export const USAGE_RETENTION_DAYS = 7;
export const REPORT_RETENTION_DAYS = 90;

export const LOG_PAGE_ENTRIES = 500;
export const LOG_PAGE_POINTS = 5000;
export const MAX_LISTED_ROOMS = 30;

/** Events per user, counted in each process's memory. */
export const EVENT_RATES = {
  liveInk: { points: 400, duration: 10 },
  stroke: { points: 300, duration: 10 },
  logPage: { points: 200, duration: 10 },
  control: { points: 60, duration: 10 },
};

/** Counted across all processes. */
export const LIMITS = {
  wrongCodes: { name: 'wrongRoomCodes', limit: 10, windowSeconds: 10 * secondsInMinute },
  wrongCodesPerIp: { name: 'wrongRoomCodesPerIp', limit: 150, windowSeconds: 10 * secondsInMinute },
  reports: { name: 'roomReports', limit: 10, windowSeconds: secondsInHour },
};
