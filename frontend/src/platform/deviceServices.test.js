import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import * as Speech from 'expo-speech';
import { BackHandler, Platform, Share } from 'react-native';
import { expo as appConfig } from '../../app.json';
import { blockBackButton } from './backButton';
import { watchConnectivity } from './connectivity';
import { printHtml } from './printHtml';
import { readPickedFile } from './readPickedFile';
import { shareInvitation } from './shareInvitation';
import { speakText } from './speech';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('printHtml', () => {
  test('resolves when the user closes the print dialog', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(printHtml('<p>Card</p>')).resolves.toBeUndefined();
  });

  test('rejects when the print job fails', async () => {
    const error = { code: 'ERR_PRINTING_JOB_FAILED' };
    printAsync.mockRejectedValue(error);
    await expect(printHtml('<p>Card</p>')).rejects.toBe(error);
  });
});

describe('speakText', () => {
  test('asks for English with a language tag that the platform can parse', () => {
    speakText('Hello');
    const language = { ios: 'en-GB', android: 'en' }[Platform.OS];
    expect(Speech.speak).toHaveBeenCalledWith('Hello', expect.objectContaining({ language }));
  });

  test('returns a function that does not stop a later text', () => {
    const stopFirstText = speakText('First');
    speakText('Second');
    Speech.stop.mockClear();
    stopFirstText();
    expect(Speech.stop).not.toHaveBeenCalled();
  });
});

describe('watchConnectivity', () => {
  test.each([
    [false, false],
    [null, true],
  ])('maps isConnected %s to online %s', (isConnected, expected) => {
    watchConnectivity();
    const [handleState] = NetInfo.addEventListener.mock.lastCall;
    handleState({ isConnected });
    expect(onlineManager.isOnline()).toBe(expected);
  });

  test("turns off NetInfo's reachability requests", () => {
    watchConnectivity();
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });
});

test('blockBackButton marks a back press as handled', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const unblockBackButton = blockBackButton();
  const [eventName, handleBackPress] = addListener.mock.lastCall;
  expect([eventName, handleBackPress()]).toEqual(['hardwareBackPress', true]);
  unblockBackButton();
});

test('readPickedFile reads the copy that the picker leaves in the cache', async () => {
  const file = new File(Paths.cache, 'roster.csv');
  file.write('Zoë,King');
  expect(await readPickedFile({ uri: file.uri })).toBe('Zoë,King');
});

test('shareInvitation passes the message to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await shareInvitation('Draw with me');
  expect(share).toHaveBeenCalledWith({ message: 'Draw with me' });
});

test("app.json has the usage description that the iOS share sheet's Save Image requires", () => {
  expect(appConfig.ios.infoPlist.NSPhotoLibraryAddUsageDescription).toMatch(/photos/);
});
