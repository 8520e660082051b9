import { FUNCTIONS_REGION } from '@garaa/domain/common/callable';
import { MEDIA_FUNCTION_NAME } from '@garaa/domain/media/media';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real resource. */
export const EMULATOR_PROJECT_ID = 'demo-garaa';
export const EMULATOR_HOST = '127.0.0.1';

/** The Auth, Firestore and Functions ports match firebase.json; the hub's is the CLI's default. */
export const EMULATOR_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  smtp: 2525,
  inbox: 8025,
} as const;

export const AUTH_EMULATOR_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`;
export const FIRESTORE_EMULATOR_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`;
export const HUB_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.hub}`;
export const FUNCTIONS_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;
export const MEDIA_URL = `${FUNCTIONS_URL}/${MEDIA_FUNCTION_NAME}`;
export const SMTP_URL = `smtp://${EMULATOR_HOST}:${EMULATOR_PORTS.smtp}`;
export const INBOX_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.inbox}`;

/** The argument of `initializeApp`. The emulators accept any API key. */
export const EMULATOR_FIREBASE_OPTIONS = { projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-api-key' };
