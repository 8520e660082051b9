import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { EMULATOR_ENVIRONMENT } from './environment';

/**
 * Initializes firebase-admin's default app for the local emulators, and throws if the environment
 * names another target. Call it before importing functions/, which reads its target on import.
 */
export function initializeEmulatorAdmin(): App {
  const isInitialized = getApps().length > 0;
  for (const [name, expectedValue] of Object.entries(EMULATOR_ENVIRONMENT)) {
    const actualValue = process.env[name];
    if (actualValue === expectedValue || (actualValue === undefined && !isInitialized)) continue;
    throw new Error(
      `Refusing a target other than the local emulators: ${name}=${actualValue}, expected ${expectedValue}`,
    );
  }
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  return initializeApp();
}
