import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { HUB_URL } from './addresses';
import { ROOT_DIRECTORY } from './prepareBackend';

const MARKER_PATH = path.join(ROOT_DIRECTORY, '.cache/disposable-emulators.pid');
const hubStatusSchema = z.object({ firestore: z.object({ pid: z.number() }) });

async function fetchFirestoreProcessId(): Promise<string> {
  const response = await fetch(`${HUB_URL}/emulators`);
  return String(hubStatusSchema.parse(await response.json()).firestore.pid);
}

/** Records that tests may erase the data of the running emulators. */
export async function markEmulatorsDisposable(): Promise<void> {
  mkdirSync(path.dirname(MARKER_PATH), { recursive: true });
  writeFileSync(MARKER_PATH, await fetchFirestoreProcessId());
}

/** False when no emulators run, and for those of `npm run dev`, whose data is kept. */
export async function areEmulatorsDisposable(): Promise<boolean> {
  const processId = await fetchFirestoreProcessId().catch(() => null);
  return existsSync(MARKER_PATH) && readFileSync(MARKER_PATH, 'utf8') === processId;
}
