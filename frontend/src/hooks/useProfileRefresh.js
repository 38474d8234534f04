import { useQuery } from '@tanstack/react-query';
import { refreshProfile } from '../sync/profileSync';

/** Keeps the stored user current: at start, on reconnect and on return to the foreground. */
export function useProfileRefresh(userId) {
  useQuery({
    queryKey: ['profile'],
    queryFn: () => refreshProfile(userId),
    persister: undefined,
  });
}
