import { once } from 'node:events';
import { accessSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  AUTH_EMULATOR_URL,
  EMULATOR_PROJECT_ID,
  FIRESTORE_EMULATOR_URL,
  HUB_URL,
} from '../emulators/addresses';
import { initializeEmulatorAdmin } from '../emulators/initializeEmulatorAdmin';
import { withTriggersDisabled } from '../emulators/withTriggersDisabled';
import { runCommand } from './runCommand';

const PROJECT_PATH = `emulator/v1/projects/${EMULATOR_PROJECT_ID}`;
const DATA_URLS = [
  `${FIRESTORE_EMULATOR_URL}/${PROJECT_PATH}/databases/(default)/documents`,
  `${AUTH_EMULATOR_URL}/${PROJECT_PATH}/accounts`,
];

async function deleteAllData(): Promise<void> {
  for (const url of DATA_URLS) {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok)
      throw new Error(`Cannot delete the data: url=${url} status=${response.status}`);
  }
}

runCommand(async (signal) => {
  const { values } = parseArgs({
    options: { listings: { type: 'string' }, reset: { type: 'boolean' } },
  });
  // npm runs scripts in the repository root, and INIT_CWD is where the path was typed.
  const listingsPath = values.listings && path.resolve(process.env.INIT_CWD ?? '', values.listings);
  if (listingsPath) accessSync(listingsPath);

  initializeEmulatorAdmin();
  // Loaded only now, because the seed's modules use firebase-admin's default app, and before the
  // first request, because loading can block the event loop past the hub's keep-alive timeout.
  const { seedAll } = await import('../seed/seedAll');
  await fetch(HUB_URL).catch(() => {
    throw new Error(`No emulators are running at ${HUB_URL}. Start them with: npm run dev`);
  });

  console.log('Seeding the emulators…');
  await withTriggersDisabled(async () => {
    if (values.reset) await deleteAllData();
    // Ctrl-C abandons the seed but still enables the triggers again.
    await Promise.race([seedAll({ listingsPath }), once(signal, 'abort')]);
    signal.throwIfAborted();
  });
  console.log('Seeded.');
});
