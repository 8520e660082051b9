import {
  sessionSetupSchema,
  sessionStateSchema,
  type TestSession,
} from '@garaa/domain/exams/session';
import type { AccountStorage } from './accountStorage';

// The paper is written once; only the small state is written on each answer and tick.
const SETUP_KEY_PREFIX = 'testSetup:';
const STATE_KEY_PREFIX = 'testState:';

export async function readSession(
  storage: AccountStorage,
  lessonId: string,
): Promise<TestSession | null> {
  const [setup, state] = await Promise.all([
    storage.read(SETUP_KEY_PREFIX + lessonId, sessionSetupSchema),
    storage.read(STATE_KEY_PREFIX + lessonId, sessionStateSchema),
  ]);
  return setup && state && { setup, ...state };
}

export async function readSessions(storage: AccountStorage): Promise<TestSession[]> {
  const keys = await storage.listKeys(STATE_KEY_PREFIX);
  const sessions = await Promise.all(
    keys.map((key) => readSession(storage, key.slice(STATE_KEY_PREFIX.length))),
  );
  return sessions.filter((session) => session !== null);
}

export function writeSessionState(
  storage: AccountStorage,
  { setup, progress, clock }: TestSession,
): Promise<void> {
  return storage.write(STATE_KEY_PREFIX + setup.lessonId, { progress, clock });
}

export async function removeSession(storage: AccountStorage, lessonId: string): Promise<void> {
  await storage.remove(STATE_KEY_PREFIX + lessonId);
  await storage.remove(SETUP_KEY_PREFIX + lessonId);
}

/** Removes first, so that an interrupted write never pairs a new paper with old answers. */
export async function replaceSession(storage: AccountStorage, session: TestSession): Promise<void> {
  await removeSession(storage, session.setup.lessonId);
  await storage.write(SETUP_KEY_PREFIX + session.setup.lessonId, session.setup);
  await writeSessionState(storage, session);
}
