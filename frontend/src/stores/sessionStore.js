import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { deleteSecret, readSecret, writeSecret } from '../platform/secretStore';

const USER_KEY_PREFIX = 'user/';
const ACTIVE_USER_KEY = 'activeUserId';

/**
 * `sessions` maps a user id to `{ token, user }`. A device can hold several: a parent and their
 * children, or pupils whose work is still queued. Screens show the active one.
 */
export const useSessionStore = create(() => ({ sessions: {}, activeUserId: null }));

const getTokenKey = (userId) => `token.${userId}`;

export function getActiveUserId() {
  return useSessionStore.getState().activeUserId;
}

export function getSession(userId = getActiveUserId()) {
  return useSessionStore.getState().sessions[userId] ?? null;
}

export function useCurrentUser() {
  return useSessionStore((state) => state.sessions[state.activeUserId]?.user ?? null);
}

/** Starts from the stored users, so a keychain token that outlived a reinstall is never used. */
export async function restoreSessions() {
  const userKeys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(USER_KEY_PREFIX),
  );
  const sessions = {};
  for (const [, userJson] of await AsyncStorage.multiGet(userKeys)) {
    const user = JSON.parse(userJson);
    const token = await readSecret(getTokenKey(user.id));
    if (token) sessions[user.id] = { token, user };
  }
  const activeUserId = await AsyncStorage.getItem(ACTIVE_USER_KEY);
  useSessionStore.setState({
    sessions,
    activeUserId: activeUserId in sessions ? activeUserId : null,
  });
}

function setSession({ token, user }) {
  useSessionStore.setState(({ sessions }) => ({
    sessions: { ...sessions, [user.id]: { token, user } },
  }));
  return AsyncStorage.setItem(USER_KEY_PREFIX + user.id, JSON.stringify(user));
}

/** Stores a session without making it the active one. */
export async function addSession(session) {
  await writeSecret(getTokenKey(session.user.id), session.token);
  await setSession(session);
}

/** Shows the app as `userId`, or Welcome when `userId` is null. */
export async function activateUser(userId) {
  useSessionStore.setState({ activeUserId: userId });
  await AsyncStorage.setItem(ACTIVE_USER_KEY, userId ?? '');
}

export async function startSession(session) {
  await addSession(session);
  await activateUser(session.user.id);
}

export async function updateStoredUser(userId, fields) {
  const session = getSession(userId);
  if (session) await setSession({ ...session, user: { ...session.user, ...fields } });
}

/** Forgets the token and profile. The user's outbox, drafts and downloads stay on the device. */
export async function removeSession(userId) {
  useSessionStore.setState(({ sessions: { [userId]: _removed, ...sessions }, activeUserId }) => ({
    sessions,
    activeUserId: activeUserId === userId ? null : activeUserId,
  }));
  await deleteSecret(getTokenKey(userId));
  await AsyncStorage.removeItem(USER_KEY_PREFIX + userId);
}
