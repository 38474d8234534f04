import { useIsFocused } from '@react-navigation/native';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { fetchChildSummary } from '../api/familyService';
import { useCurrentUser, useSessionStore } from '../stores/sessionStore';
import { downloadChildLessons, getFamilyAdultId, refreshFamily } from '../sync/familySync';

/** A query of the active user's family: `{ hasPin, overviews }`, with one overview for each child. */
export function useFamily() {
  const user = useCurrentUser();
  const adultId = getFamilyAdultId(user);
  return useQuery({
    queryKey: ['family'],
    queryFn: () => refreshFamily(adultId),
    enabled: adultId !== null,
    staleTime: 0,
    // Unsubscribing while another screen is open makes the query refetch on return.
    subscribed: useIsFocused(),
    // A child's files must not hold their siblings' records.
    ...(user?.kind === 'child' && { persister: undefined }),
  });
}

/** The family's users that are signed in on this device: the adult, then the children. */
export function useFamilyProfiles() {
  const adultId = getFamilyAdultId(useCurrentUser());
  return useSessionStore(
    useShallow(({ sessions }) =>
      Object.values(sessions)
        .map(({ user }) => user)
        .filter((user) => adultId && getFamilyAdultId(user) === adultId && !user.isSignedOut)
        .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)),
    ),
  );
}

/** Downloads the home lessons of each of the users `children` in the background. */
export function useChildDownloads(children) {
  useQueries({
    queries: children.map((child) => ({
      queryKey: ['childDownloads', child.id, child.entitlement.isPro],
      queryFn: () => downloadChildLessons(child).then(() => null),
      persister: undefined,
    })),
  });
}

/** A query of what the page of a child or pupil shows. */
export function useChildSummary(childId) {
  return useQuery({
    queryKey: ['child', childId],
    queryFn: () => fetchChildSummary(childId),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}
