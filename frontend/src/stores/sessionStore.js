import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { deleteValue, readValues, writeValue } from '../platform/keyValueStore';
import { deleteSecret, readSecret, writeSecret } from '../platform/secretStore';
import { throwStorageError } from '../platform/storageError';
import { watchExternalWrites } from '../platform/storageEvents';

const USER_KEY_PREFIX = 'user/';
const CHILD_KEY_PREFIX = 'child/';
const TOKEN_KEY_PREFIX = 'token.';
const ACTIVE_USER_KEY = 'activeUserId';

/**
 * `sessions` maps a user id to `{ token, user }`. A device can hold several: a parent and their
 * children, or pupils whose work is still queued. Screens show the active one. `hasSessionExpired`
 * is true from the removal of the active session until the next activation.
 */
export const useSessionStore = create(() => ({
  sessions: {},
  activeUserId: null,
  hasSessionExpired: false,
}));

export function getActiveUserId() {
  return useSessionStore.getState().activeUserId;
}

export function getSession(userId = getActiveUserId()) {
  return useSessionStore.getState().sessions[userId] ?? null;
}

/** Returns a user of `kind` who is signed in on this device, active or not. */
export function findSignedInUser(kind) {
  const users = Object.values(useSessionStore.getState().sessions).map(({ user }) => user);
  return users.find((user) => user.kind === kind && !user.isSignedOut);
}

export function useCurrentUser() {
  return useSessionStore((state) => state.sessions[state.activeUserId]?.user ?? null);
}

/** Starts from the stored users, so a keychain token that outlived a reinstall is never used. */
export async function restoreSessions() {
  const sessions = {};
  for (const user of await readValues(USER_KEY_PREFIX)) {
    // Android cannot decrypt a token that was restored from another device's backup.
    const token = await readSecret(TOKEN_KEY_PREFIX + user.id).catch(() => null);
    if (token) sessions[user.id] = { token, user };
  }
  const activeUserId = await AsyncStorage.getItem(ACTIVE_USER_KEY);
  useSessionStore.setState((state) => ({
    sessions: replaceEqualDeep(state.sessions, sessions),
    activeUserId: activeUserId in sessions ? activeUserId : null,
  }));
}

watchExternalWrites([USER_KEY_PREFIX, TOKEN_KEY_PREFIX, ACTIVE_USER_KEY], restoreSessions);

function setSession({ token, user }) {
  useSessionStore.setState(({ sessions }) => ({
    sessions: replaceEqualDeep(sessions, { ...sessions, [user.id]: { token, user } }),
  }));
  return writeValue(USER_KEY_PREFIX + user.id, user);
}

/** Stores a session without making it the active one. */
export async function addSession(session) {
  const { id, ownerId } = session.user;
  if (ownerId) await writeValue(CHILD_KEY_PREFIX + id, { id, ownerId });
  await writeSecret(TOKEN_KEY_PREFIX + id, session.token).catch(throwStorageError);
  await setSession(session);
}

/** Shows the app as `userId`, or Welcome when `userId` is null. */
export async function activateUser(userId) {
  useSessionStore.setState({ activeUserId: userId, hasSessionExpired: false });
  if (userId) await AsyncStorage.setItem(ACTIVE_USER_KEY, userId).catch(throwStorageError);
  else await deleteValue(ACTIVE_USER_KEY);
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
  useSessionStore.setState(({ sessions: { [userId]: _removed, ...sessions }, activeUserId }) =>
    activeUserId === userId
      ? { sessions, activeUserId: null, hasSessionExpired: true }
      : { sessions },
  );
  await Promise.all([
    deleteSecret(TOKEN_KEY_PREFIX + userId),
    deleteValue(USER_KEY_PREFIX + userId),
  ]);
}

/** Lists the children and pupils of `ownerId` who have used this device, signed in or not. */
export async function listDeviceChildIds(ownerId) {
  const children = await readValues(CHILD_KEY_PREFIX);
  return children.filter((child) => child.ownerId === ownerId).map((child) => child.id);
}

export function removeDeviceChild(childId) {
  return deleteValue(CHILD_KEY_PREFIX + childId);
}
