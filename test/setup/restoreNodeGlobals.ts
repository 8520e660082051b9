import { runInThisContext } from 'node:vm';

// The phone preset replaces these with stubs or polyfills that cannot reach the emulators.
const GLOBAL_NAMES = [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'URL',
  'URLSearchParams',
  'TextDecoder',
  'performance',
];

for (const name of GLOBAL_NAMES) {
  const value: unknown = runInThisContext(name);
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
