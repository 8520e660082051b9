import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID, SMTP_URL } from './addresses';

/** The variables that point firebase-admin and the rules test library at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: EMULATOR_PROJECT_ID }),
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`,
  // Without it, firebase-admin looks for credentials on the cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
};

/** The emulator's values of the functions' `defineSecret` parameters. */
export const FUNCTION_SECRETS = { SMTP_URL, SIGN_IN_CODE_SECRET: 'emulator-only-secret' };

/** The emulator's values of the functions' `defineString` parameters. */
export const FUNCTION_PARAMETERS = { MAIL_FROM: 'no-reply@garaa.test' };
