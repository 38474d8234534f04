import { secondsInDay } from 'date-fns/constants';

/** Shared by lesson progress and trainer results. It bounds the rows that one user can add. */
export const PRACTICE_WRITE_LIMIT = {
  name: 'practiceWrites',
  limit: 5000,
  windowSeconds: secondsInDay,
};
