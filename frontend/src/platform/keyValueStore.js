import AsyncStorage from '@react-native-async-storage/async-storage';
import { throwStorageError } from './storageError';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Resolves to the values under `keyPrefix`. One unreadable value does not hide the others. */
export async function readValues(keyPrefix) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = await AsyncStorage.multiGet(keys);
  return entries.map(([, text]) => parseJson(text)).filter(Boolean);
}

export function writeValue(key, value) {
  return AsyncStorage.setItem(key, JSON.stringify(value)).catch(throwStorageError);
}

export function deleteValue(key) {
  return AsyncStorage.removeItem(key);
}
