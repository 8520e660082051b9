import { parseConfiguration } from './configuration';

const environment = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'garaa-production',
};

test('derives the media URL from the project id', () => {
  expect(parseConfiguration(environment).mediaUrl).toBe(
    'https://asia-east2-garaa-production.cloudfunctions.net/media',
  );
});

test('trims a pasted value', () => {
  const configuration = parseConfiguration({ ...environment, EXPO_PUBLIC_MAPBOX_TOKEN: ' pk.a ' });
  expect(configuration.mapboxToken).toBe('pk.a');
});

test('treats a blank optional variable as unset', () => {
  const configuration = parseConfiguration({ ...environment, EXPO_PUBLIC_SENTRY_DSN: '' });
  expect(configuration.sentryDsn).toBeUndefined();
});

test.each([
  ['EXPO_PUBLIC_FIREBASE_API_KEY', undefined],
  ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', ''],
  ['EXPO_PUBLIC_SENTRY_DSN', 'not a URL'],
  ['EXPO_PUBLIC_MAPBOX_TOKEN', 'sk.secret'],
])('names %s when its value is %p', (name, value) => {
  expect(() => parseConfiguration({ ...environment, [name]: value })).toThrow(name);
});
