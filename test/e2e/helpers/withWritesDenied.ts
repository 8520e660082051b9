import { readFileSync } from 'node:fs';
import { EMULATOR_PROJECT_ID, FIRESTORE_EMULATOR_URL } from '../../../dev/emulators/addresses';

const RULES_URL = `${FIRESTORE_EMULATOR_URL}/emulator/v1/projects/${EMULATOR_PROJECT_ID}:securityRules`;

async function loadRules(content: string) {
  const body = JSON.stringify({ rules: { files: [{ content }] } });
  const response = await fetch(RULES_URL, { method: 'PUT', body });
  if (!response.ok) throw new Error(`Cannot load the rules: status=${response.status}`);
}

/** Runs `operation` while the rules deny every client's creates and updates. */
export async function withWritesDenied(operation: () => Promise<void>) {
  const rules = readFileSync('firestore.rules', 'utf8');
  await loadRules(rules.replace(/(allow (?:create|update)[^:]*): if[^;]+;/g, '$1: if false;'));
  try {
    await operation();
  } finally {
    await loadRules(rules);
  }
}
