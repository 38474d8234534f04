import { getWarmUpTrainerIds, planWarmUp } from '@sureline/core/trainers';
import { useCurrentUser } from '../stores/sessionStore';
import { useHasPressurePen } from '../sync/pressurePen';
import { useSkillProfile } from './useSkillProfile';

export const DEFAULT_WARM_UP_MINUTES = 10;

/** The active user's warm-up as of now: `{summary, items: [{trainerId, reasonId, reason}]}`. */
export function useWarmUpPlan(minutes = DEFAULT_WARM_UP_MINUTES) {
  const { entitlement } = useCurrentUser();
  const { profile } = useSkillProfile();
  const trainerIds = getWarmUpTrainerIds({ entitlement, hasPressurePen: useHasPressurePen() });
  return planWarmUp({ profile, trainerIds, minutes });
}
