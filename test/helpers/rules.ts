import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import type { Role } from '@garaa/domain/users/user';
import {
  doc,
  getDocs,
  limit,
  query,
  setLogLevel,
  writeBatch,
  type DocumentData,
  type Query,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../../dev/emulators/addresses';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

// Importing this module registers the hooks below for the importing test file.
let environment: RulesTestEnvironment;
const rolesByPath = new Map<string, Role | undefined>();

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    // No function is registered for this project, so no trigger changes a test's documents.
    projectId: `demo-garaa-rules-${process.env.JEST_WORKER_ID}`,
    firestore: {
      host: EMULATOR_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

beforeEach(async () => {
  rolesByPath.clear();
  await environment.clearFirestore();
});

afterAll(() => environment.cleanup());

/** Writes documents by path, as the server would: with the rules off. */
export async function writeDocuments(documents: Record<string, DocumentData>): Promise<void> {
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries(documents)) {
      batch.set(doc(firestore, path), data);
      rolesByPath.set(path, data.role);
    }
    await batch.commit();
  });
}

/**
 * A client signed in as `userId`, or signed out for null. Its role claim defaults to the role in
 * the user document that `writeDocuments` wrote.
 */
export function getFirestoreAs(userId: string | null, role = rolesByPath.get(`users/${userId}`)) {
  const context =
    userId === null
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId, role && { role });
  return context.firestore();
}

/** Runs `source` with a limit, so that a denial is never due to a missing one. */
export function getFirstPage(source: Query) {
  return getDocs(query(source, limit(20)));
}
