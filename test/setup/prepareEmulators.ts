import { areEmulatorsDisposable } from '../../dev/emulators/disposableMarker';
import { prepareBackend } from '../../dev/emulators/prepareBackend';

/** Jest's global set-up: emulators that outlive a test run load the current rules and functions. */
export default async function prepareEmulators(): Promise<void> {
  if (!(await areEmulatorsDisposable())) {
    throw new Error('These tests erase data: start their emulators with `npm run emulators:exec`.');
  }
  await prepareBackend();
}
