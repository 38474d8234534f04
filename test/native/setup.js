import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => secrets.set(key, value),
    deleteItemAsync: async (key) => secrets.delete(key),
  };
});

setUpTests();
configure({ asyncUtilTimeout: 20_000 });
