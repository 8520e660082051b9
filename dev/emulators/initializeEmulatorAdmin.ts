import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { EMULATOR_PROJECT_ID } from './addresses';
import { EMULATOR_ENVIRONMENT } from './environment';

/**
 * Initializes firebase-admin's default app for the local emulators. Call it before importing code
 * that uses the default app. Throws if the environment or an existing app names another target.
 */
export function initializeEmulatorAdmin(): App {
  for (const [name, expectedValue] of Object.entries(EMULATOR_ENVIRONMENT)) {
    const actualValue = process.env[name] ?? expectedValue;
    if (actualValue !== expectedValue) {
      throw new Error(
        `Refusing a target other than the local emulators: ${name}=${actualValue}, expected ${expectedValue}`,
      );
    }
  }
  Object.assign(process.env, EMULATOR_ENVIRONMENT);

  const app = getApps()[0] ?? initializeApp({ projectId: EMULATOR_PROJECT_ID });
  const { projectId = EMULATOR_PROJECT_ID } = app.options;
  if (projectId !== EMULATOR_PROJECT_ID) {
    throw new Error(`Refusing a target other than the local emulators: projectId=${projectId}`);
  }
  return app;
}
