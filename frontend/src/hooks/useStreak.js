import { getStreakDays } from '@sureline/core/streak';
import { useCurrentUser } from '../stores/sessionStore';
import { useOutboxItems } from '../sync/outbox';
import { useToday } from './useToday';

/** The streak as of the local day, counting dailies that are still in the outbox. */
export function useStreak() {
  const today = useToday();
  const unsentDates = useOutboxItems('progress').flatMap((item) => item.payload.dailyDate ?? []);
  const dailyDates = [...new Set([...useCurrentUser().dailyDates, ...unsentDates])];
  return {
    dailyDates,
    streakDays: getStreakDays(dailyDates, today),
    isDailyDone: dailyDates.includes(today),
  };
}
