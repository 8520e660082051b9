import { FUNCTIONS_REGION } from '@garaa/domain/common/callable';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const app = initializeApp();

export const firestore = getFirestore(app);
export const auth = getAuth(app);

/**
 * Triggers are delivered at least once and in any order, so every handler is idempotent. One that
 * throws is retried, so a handler whose subject has been deleted returns.
 */
export const TRIGGER_OPTIONS = { region: FUNCTIONS_REGION, retry: true } as const;
