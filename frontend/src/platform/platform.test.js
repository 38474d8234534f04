import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { startMemoryApi } from '../../../test/native/memoryApi';
import { getSession, restoreSessions, startSession } from '../stores/sessionStore';
import { loadThumbnailUri } from '../sync/artworkFiles';
import { saveArtwork } from '../sync/artworkSync';
import { flushOutbox } from '../sync/outbox';
import { readJsonFile, writeJsonFile } from './fileStore';
import { shareFile } from './shareFile';

const IMAGE_BYTES = [137, 80, 78, 71, 0, 255];

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

let api;
let userId;

const readBytes = async (uri) => [...(await new File(uri).bytes())];

beforeEach(async () => {
  api = startMemoryApi();
  userId = api.session.user.id;
  await startSession(api.session);
});

describe('the token', () => {
  test('is kept in the secure store and not in AsyncStorage', async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(await SecureStore.getItemAsync(`token.${userId}`)).toBe(api.session.token);
    expect(JSON.stringify(entries)).not.toContain(api.session.token);
  });

  test('is ignored when the keychain has outlived a reinstall', async () => {
    await AsyncStorage.clear();
    await restoreSessions();
    expect(getSession(userId)).toBeNull();
  });
});

test('a write that fails midway keeps the earlier content and names the cause', async () => {
  await writeJsonFile(userId, 'draft.json', { revision: 1 });
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially(content) {
    this.write(content.slice(0, 3));
    throw new Error('ENOSPC');
  });
  await expect(writeJsonFile(userId, 'draft.json', { revision: 2 })).rejects.toThrow(
    'out of space',
  );
  expect(await readJsonFile(userId, 'draft.json')).toEqual({ revision: 1 });
});

test("an upload passes the PNG as the { uri, name, type } part that React Native's FormData streams", async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  const drawing = { strokes: [], layers: [] };
  await saveArtwork(userId, {
    id: 'kite',
    title: 'Kite',
    drawing,
    pngBytes: new Uint8Array(IMAGE_BYTES),
  });
  await flushOutbox();

  const [, imagePart] = appendPart.mock.calls.find(([name]) => name === 'image');
  expect(imagePart).toEqual({
    uri: expect.stringMatching(/^file:/),
    name: 'artwork-kite.png',
    type: 'image/png',
  });
  expect(await readBytes(imagePart.uri)).toEqual(IMAGE_BYTES);
});

test('a thumbnail is fetched once with the token, then read from its file', async () => {
  api.routes['GET /artworks/kite/thumbnail'] = () => new Uint8Array(IMAGE_BYTES).buffer;
  await loadThumbnailUri(userId, 'kite');
  expect(await readBytes(await loadThumbnailUri(userId, 'kite'))).toEqual(IMAGE_BYTES);
  expect(api.requests).toMatchObject([{ authorization: `Bearer ${api.session.token}` }]);
});

test('the share sheet gets a file in the cache directory, which replaces the previous one', async () => {
  const image = { mimeType: 'image/png', content: new Uint8Array(IMAGE_BYTES) };
  await shareFile({ ...image, fileName: 'first.png' });
  await shareFile({ ...image, fileName: 'second.png' });

  const [[firstUri], [secondUri, options]] = shareAsync.mock.calls;
  expect([secondUri, options]).toEqual([
    expect.stringMatching(/cache\/shared\/second\.png$/),
    { mimeType: 'image/png' },
  ]);
  expect(await readBytes(secondUri)).toEqual(IMAGE_BYTES);
  expect(new File(firstUri).exists).toBe(false);
});
