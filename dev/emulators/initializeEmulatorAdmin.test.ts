import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { initializeEmulatorAdmin } from './initializeEmulatorAdmin';

beforeEach(() => {
  jest.replaceProperty(process, 'env', { METADATA_SERVER_DETECTION: 'none' });
});

afterEach(() => Promise.all(getApps().map(deleteApp)));

test('targets the local emulators when the environment names no target', () => {
  expect(initializeEmulatorAdmin().options.projectId).toBe('demo-garaa');
  expect(process.env.FIRESTORE_EMULATOR_HOST).toBe('127.0.0.1:8080');
});

test('refuses another project', () => {
  process.env.GCLOUD_PROJECT = 'demo-other';
  expect(initializeEmulatorAdmin).toThrow('GCLOUD_PROJECT=demo-other');
});

test('refuses an app that was initialized before the emulators were selected', () => {
  initializeApp({ projectId: 'demo-other' });
  expect(initializeEmulatorAdmin).toThrow('Refusing a target other than the local emulators');
});
