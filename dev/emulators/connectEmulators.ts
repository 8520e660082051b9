import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseHandles } from '../../src/api/core/firebase';
import { AUTH_EMULATOR_URL, EMULATOR_HOST, EMULATOR_PORTS } from './addresses';

/** Points client SDK handles at the emulators. Call it before their first request. */
export function connectEmulators(firebase: FirebaseHandles): FirebaseHandles {
  connectAuthEmulator(firebase.auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, EMULATOR_HOST, EMULATOR_PORTS.functions);
  return firebase;
}
