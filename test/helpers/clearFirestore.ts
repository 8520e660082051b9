import { EMULATOR_PROJECT_ID, FIRESTORE_EMULATOR_URL } from '../../dev/emulators/addresses';
import { waitUntil } from './waitUntil';

const DOCUMENTS_URL = `${FIRESTORE_EMULATOR_URL}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;

/** Deletes every document. The emulator refuses while a trigger's transaction holds a lock. */
export async function clearFirestore(): Promise<void> {
  await waitUntil(async () => (await fetch(DOCUMENTS_URL, { method: 'DELETE' })).ok);
}
