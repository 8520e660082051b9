import { isProblemLine } from './isProblemLine';

test.each([
  '⚠  firestore: Port 8080 is not open on 127.0.0.1, could not start Firestore Emulator.',
  'Error: Could not start Firestore Emulator, port taken.',
  '>  {"severity":"ERROR","message":"Unhandled error"}',
  '>  TypeError: user is undefined',
])('reports %s', (line) => {
  expect(isProblemLine(line)).toBe(true);
});

test.each([
  'i  functions: Beginning execution of "asia-east2-api"',
  '>  {"severity":"DEBUG","message":"Callable request verification passed"}',
  '⚠  emulators: You are not currently authenticated so some features may not work correctly.',
])('hides %s', (line) => {
  expect(isProblemLine(line)).toBe(false);
});
