import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_LAYERS } from '@sureline/core/drawing';
import { onlineManager } from '@tanstack/react-query';
import { createErrorHandler, createUser, startMemoryApi } from '../../../test/native/memoryApi';
import { createCourse, createLesson } from '../../../test/native/sampleLibrary';
import { signIn } from '../api/accountService';
import * as fileStore from '../platform/fileStore';
import {
  addSession,
  getActiveUserId,
  getSession,
  removeSession,
  restoreSessions,
  startSession,
  updateStoredUser,
} from '../stores/sessionStore';
import { deleteAccount, signOut } from './accountLifecycle';
import { loadDrawing } from './artworkFiles';
import { getArtworksQueryKey, saveArtwork } from './artworkSync';
import { authenticateUser } from './authentication';
import {
  downloadLessons,
  getDownloads,
  readDownloadedLesson,
  refreshDownloads,
  removeDownloads,
} from './downloads';
import { openDraftStorage } from './lessonDrafts';
import { flushOutbox, getOutboxItems, restoreOutbox } from './outbox';
import { refreshProfile, saveProfileFields } from './profileSync';
import { PROGRESS_QUERY_KEY, saveProgress } from './progressSync';
import { getQueryClient } from './queryCache';

const CREDENTIALS = { email: 'adult@sureline.test', password: 'a long password' };
const respondUnavailable = createErrorHandler(503, 'unavailable');

jest.useFakeTimers();

let api;
let userId;

const createSession = (token, fields) => ({ token, user: createUser(fields) });
const listRequests = (route) => api.requests.filter((request) => request.route === route);
const listQueuedLessonIds = (id = userId) =>
  getOutboxItems(id, 'progress').map(({ payload }) => payload.lessonId);
const listDownloadedIds = () => getDownloads(userId).map(({ lessonId }) => lessonId);

function queueProgress(lessonId, id = userId) {
  const updatedAt = '2026-01-01T00:00:00.000Z';
  return saveProgress(id, {
    lessonId,
    status: 'completed',
    bestScore: 80,
    stars: 2,
    stepIndex: 1,
    updatedAt,
  });
}

/** Goes online for exactly one flush, after any flush in progress has finished. */
async function reconnectDevice() {
  await flushOutbox();
  onlineManager.setOnline(true);
  await flushOutbox();
}

/** Each test starts offline, on an empty device with one adult signed in. */
beforeEach(async () => {
  onlineManager.setOnline(false);
  await AsyncStorage.clear();
  await restoreSessions();
  await restoreOutbox();
  const lessons = ['first', 'second'].map((id) => createLesson([], { id }));
  api = startMemoryApi({ user: createUser({ kind: 'adult' }), courses: [createCourse(lessons)] });
  userId = api.session.user.id;
  await startSession(api.session);
});

describe('the outbox', () => {
  test('keeps a refused item with its reason, and sends the next', async () => {
    const refuseRequest = createErrorHandler(400, 'invalid_request', 'Not valid.');
    api.routes['PUT /progress'] = jest
      .fn(api.routes['PUT /progress'])
      .mockImplementationOnce(refuseRequest);
    await queueProgress('first');
    await queueProgress('second');
    await reconnectDevice();
    expect(getOutboxItems(userId)).toMatchObject([
      { payload: { lessonId: 'first' }, refusalMessage: 'Not valid.' },
    ]);
  });

  test('doubles its retry delay up to a minute', async () => {
    const requestTimes = [];
    api.routes['PUT /progress'] = (request) => {
      requestTimes.push(Date.now());
      return respondUnavailable(request);
    };
    onlineManager.setOnline(true);
    await queueProgress('first');
    await jest.advanceTimersByTimeAsync(200_000);
    const delaySeconds = requestTimes
      .slice(1)
      .map((time, index) => (time - requestTimes[index]) / 1000);
    expect(delaySeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  });

  test('restores the other items when one is unreadable', async () => {
    await queueProgress('first');
    await AsyncStorage.setItem('outbox/truncated', '{"id":');
    await restoreOutbox();
    expect(listQueuedLessonIds()).toEqual(['first']);
  });

  test('rejects a new item with a message when storage is full', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(queueProgress('first')).rejects.toThrow('out of space');
  });
});

describe('a query that was never fetched', () => {
  const getCachedData = (queryKey) => getQueryClient(userId).getQueryData(queryKey);

  test('holds an artwork after its upload', async () => {
    const drawing = { strokes: [], layers: DEFAULT_LAYERS };
    await saveArtwork(userId, { id: 'fox', title: 'Fox', drawing, pngBytes: new Uint8Array(1) });
    await reconnectDevice();
    const { pages } = getCachedData(getArtworksQueryKey(userId));
    expect(pages[0].artworks).toMatchObject([{ id: 'fox' }]);
  });

  test('holds progress after it is sent', async () => {
    await queueProgress('first');
    await reconnectDevice();
    expect(getCachedData(PROGRESS_QUERY_KEY)).toMatchObject([{ lessonId: 'first' }]);
  });
});

describe('the profile', () => {
  test('keeps the latest value of a setting when an earlier request fails', async () => {
    api.routes['PATCH /me'] = jest
      .fn(api.routes['PATCH /me'])
      .mockImplementationOnce(respondUnavailable);
    await saveProfileFields(userId, { displayName: 'Old', leftHanded: true });
    await saveProfileFields(userId, { displayName: 'New' });
    await reconnectDevice();
    await flushOutbox();
    expect(api.routes['GET /me']()).toMatchObject({ displayName: 'New', leftHanded: true });
  });

  test('keeps an unsent setting across an expired session', async () => {
    await saveProfileFields(userId, { leftHanded: true });
    await removeSession(userId);
    await startSession(api.session);
    await refreshProfile(userId);
    expect(getSession().user.leftHanded).toBe(true);
  });

  test('is not overwritten by a response from before a daily was stored', async () => {
    const dailyDates = ['2026-01-01'];
    api.routes['GET /me'] = jest
      .fn(() => ({ ...api.session.user, dailyDates }))
      .mockImplementationOnce(async () => {
        await updateStoredUser(userId, { dailyDates });
        return api.session.user;
      });
    await refreshProfile(userId);
    expect(getSession().user.dailyDates).toEqual(dailyDates);
  });
});

describe('signing out', () => {
  test("sends a child's work before revoking the child's token and then the adult's", async () => {
    const child = createSession('child-token', { kind: 'child', ownerId: userId });
    await addSession(child);
    await queueProgress('first', child.user.id);
    api.routes['PUT /progress'] = jest
      .fn(api.routes['PUT /progress'])
      .mockImplementationOnce(respondUnavailable);
    await signOut(userId);

    await reconnectDevice();
    expect(listRequests('POST /auth/signout')).toEqual([]);
    await flushOutbox();
    expect(listRequests('POST /auth/signout')).toMatchObject([
      { authorization: 'Bearer child-token' },
      { authorization: 'Bearer memory-token' },
    ]);
    expect([getSession(userId), getSession(child.user.id)]).toEqual([null, null]);
  });

  test('lasts across a restart while offline', async () => {
    await signOut(userId);
    await restoreSessions();
    expect(getActiveUserId()).toBeNull();
  });

  test('does not revoke the token of a later sign-in', async () => {
    await signOut(userId);
    await authenticateUser(signIn, CREDENTIALS);
    await reconnectDevice();
    expect(listRequests('POST /auth/signout')).toEqual([]);
    expect(getActiveUserId()).toBe(userId);
  });

  test.each([
    ['guest', 1],
    ['adult', 0],
  ])(
    'of a stored guest who is a %s on the server sends %i deletions',
    async (kind, deletionCount) => {
      api.routes['GET /me'] = () => ({ ...api.session.user, kind });
      await updateStoredUser(userId, { kind: 'guest' });
      await signOut(userId);
      await reconnectDevice();
      expect(listRequests('DELETE /me')).toHaveLength(deletionCount);
    },
  );
});

describe('deleting the account', () => {
  test("erases a signed-out child's data, and no other user's", async () => {
    const child = createSession('child-token', { kind: 'child', ownerId: userId });
    const otherUser = createUser();
    await addSession(child);
    await removeSession(child.user.id);
    for (const { id } of [child.user, otherUser])
      await fileStore.writeJsonFile(id, 'draft.json', {});
    await deleteAccount(userId);
    expect(await fileStore.listFileNames(child.user.id)).toEqual([]);
    expect(await fileStore.listFileNames(otherUser.id)).toEqual(['draft.json']);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('leaves no trace of a download that was being written', async () => {
    jest.spyOn(fileStore, 'writeJsonFile').mockImplementationOnce(async (...writeArguments) => {
      await deleteAccount(userId);
      await fileStore.writeJsonFile(...writeArguments);
    });
    await downloadLessons(userId, ['first']);
    expect([listDownloadedIds(), await fileStore.listFileNames(userId)]).toEqual([[], []]);
  });

  test('erases nothing when the server fails', async () => {
    api.routes['DELETE /me'] = respondUnavailable;
    await queueProgress('first');
    await expect(deleteAccount(userId)).rejects.toMatchObject({ status: 503 });
    expect(listQueuedLessonIds()).toEqual(['first']);
  });
});

describe("a guest's data", () => {
  let guestId;

  /** The server merges and deletes the guest, the response is lost, and the guest's token gets a 401. */
  async function loseSignInResponse() {
    await expect(
      authenticateUser(() => Promise.reject(new Error('ECONNRESET')), CREDENTIALS),
    ).rejects.toThrow();
    await removeSession(guestId);
  }

  beforeEach(async () => {
    await startSession(createSession('guest-token'));
    guestId = getActiveUserId();
    await queueProgress('first', guestId);
    await downloadLessons(guestId, ['second']);
    await fileStore.writeJsonFile(guestId, 'draft.json', { strokeIds: [] });
  });

  test('moves to the account that the guest signs in to', async () => {
    await authenticateUser(signIn, CREDENTIALS);
    expect(listQueuedLessonIds()).toEqual(['first']);
    expect(listDownloadedIds()).toEqual(['second']);
    expect(await fileStore.readJsonFile(userId, 'draft.json')).toEqual({ strokeIds: [] });
    expect(getSession(guestId)).toBeNull();
  });

  describe('when the account has a draft of the same lesson', () => {
    const listStrokeIds = ({ strokes }) => strokes.map(({ id }) => id);

    function writeDraft(ownerId, strokeIds) {
      const strokes = strokeIds.map((id) => ({
        id,
        kind: 'ink',
        points: [{ x: 500, y: 500, t: 0 }],
        width: 10,
        color: '#000000',
        layerId: 'main',
      }));
      const work = { drawing: { strokes, layers: DEFAULT_LAYERS }, stepResults: [] };
      return openDraftStorage(ownerId, 'first').writeDraft({ lesson: { title: 'Fox' }, work });
    }

    async function readDraftStrokeIds() {
      return listStrokeIds((await openDraftStorage(userId, 'first').readDraft()).work.drawing);
    }

    beforeEach(() => writeDraft(userId, ['account-stroke']));

    test("resumes the guest's draft", async () => {
      await writeDraft(guestId, ['guest-stroke']);
      await authenticateUser(signIn, CREDENTIALS);
      expect(await readDraftStrokeIds()).toEqual(['guest-stroke']);
    });

    test("saves the account's draft to the Gallery", async () => {
      await writeDraft(guestId, ['guest-stroke']);
      await authenticateUser(signIn, CREDENTIALS);
      const [{ payload: artwork }] = getOutboxItems(userId, 'artwork');
      expect(artwork.title).toBe('Fox (unfinished)');
      expect(listStrokeIds(await loadDrawing(userId, artwork.id))).toEqual(['account-stroke']);
    });

    test("keeps the account's draft if the guest's is empty", async () => {
      await writeDraft(guestId, []);
      await authenticateUser(signIn, CREDENTIALS);
      expect(await readDraftStrokeIds()).toEqual(['account-stroke']);
    });
  });

  test('moves at the next sign-in after a lost response', async () => {
    await loseSignInResponse();
    await authenticateUser(signIn, CREDENTIALS);
    expect(listQueuedLessonIds()).toEqual(['first']);
  });

  test('does not move to another person after a lost response', async () => {
    await loseSignInResponse();
    await authenticateUser(signIn, { ...CREDENTIALS, email: 'other@sureline.test' });
    expect(listQueuedLessonIds()).toEqual([]);
  });
});

describe('downloads', () => {
  function refreshDailies(dailyLessonIds, version = '1') {
    const lessonsById = new Map(['first', 'second'].map((id) => [id, { version }]));
    return refreshDownloads(userId, { dailyLessonIds, lessonsById });
  }

  test('replace a past daily with the next', async () => {
    await refreshDailies(['first']);
    await refreshDailies(['second']);
    expect(listDownloadedIds()).toEqual(['second']);
  });

  test('keep a past daily that the user downloaded', async () => {
    await refreshDailies(['first']);
    await downloadLessons(userId, ['first']);
    await refreshDailies([]);
    expect(listDownloadedIds()).toEqual(['first']);
  });

  test('are updated when the lesson changes', async () => {
    await downloadLessons(userId, ['first']);
    api.routes['GET /lessons/first'] = () => createLesson([], { id: 'first', version: '2' });
    await refreshDailies([], '2');
    expect(getDownloads(userId)).toMatchObject([{ version: '2', isAutomatic: false }]);
  });

  test('free their file when removed', async () => {
    await downloadLessons(userId, ['first']);
    await removeDownloads(userId, ['first']);
    expect(await readDownloadedLesson(userId, 'first')).toBeNull();
  });
});
