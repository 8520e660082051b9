import { EMULATOR_PROJECT_ID, FIRESTORE_EMULATOR_URL } from '../../dev/emulators/addresses';

const ROOT_NAME = `projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;

/** The path and the JSON of every document in the database, at any depth. */
export async function readAllDocuments(): Promise<{ path: string; json: string }[]> {
  // The Admin SDK has no query across all collections.
  const response = await fetch(`${FIRESTORE_EMULATOR_URL}/v1/${ROOT_NAME}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json()).map(({ document }) => ({
    path: document.name.slice(ROOT_NAME.length + 1),
    json: JSON.stringify(document),
  }));
}
