import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

// On Android, expo-speech cannot parse a region and falls back to the device's own language.
const VOICE_OPTIONS = { language: Platform.OS === 'android' ? 'en' : 'en-GB', rate: 0.9 };

let utteranceCount = 0;

/**
 * Reads `text` aloud in place of any earlier text. Returns a function that stops this text only.
 * Never pass a child's name: some browsers synthesise speech on their vendor's servers.
 */
export function speakText(text) {
  utteranceCount += 1;
  const utteranceNumber = utteranceCount;
  Speech.stop();
  Speech.speak(text, VOICE_OPTIONS);
  return () => {
    if (utteranceNumber === utteranceCount) Speech.stop();
  };
}
