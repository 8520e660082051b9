import { FUNCTIONS_REGION } from '@garaa/domain/common/callable';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import { EMULATOR_FIREBASE_OPTIONS } from '../../dev/emulators/addresses';
import { connectEmulators } from '../../dev/emulators/connectEmulators';
import type { FirebaseHandles } from '../../src/api/core/firebase';

/** A signed-out client of the emulators. It is deleted after the last test of the file. */
export function createTestClient(
  appName: string = randomUUID(),
  persistence: Persistence = inMemoryPersistence,
): FirebaseHandles {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, appName);
  return connectEmulators({
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  });
}

export async function deleteTestClients(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}
