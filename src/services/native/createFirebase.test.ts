import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFirebase } from './createFirebase';

jest.mock('firebase/app', () => ({ initializeApp: (options) => options }));
jest.mock('firebase/firestore', () => ({ getFirestore: jest.fn() }));
jest.mock('firebase/functions', () => ({ getFunctions: (_app, region) => ({ region }) }));
jest.mock('firebase/auth', () => ({
  initializeAuth: (_app, dependencies) => dependencies,
  getReactNativePersistence: (storage) => ({ storage }),
}));

const options = { apiKey: 'api-key', projectId: 'demo-garaa' };

test('persists the session in AsyncStorage', () => {
  expect(createFirebase(options).auth).toEqual({ persistence: { storage: AsyncStorage } });
});

test('calls functions in the region they are deployed to', () => {
  expect(createFirebase(options).functions.region).toBe('asia-east2');
});
