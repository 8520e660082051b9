import { existsSync, mkdirSync, rmSync, watch, writeFileSync } from 'node:fs';
import path from 'node:path';
import waitOn from 'wait-on';
import { prepareBackend, ROOT_DIRECTORY } from '../emulators/prepareBackend';
import { startEmulators } from '../emulators/startEmulators';
import { PREVIEW_PORT } from '../preview/address';
import { PREVIEW_DIRECTORY, runExpo, runSeed } from './processes';
import { runCommand } from './runCommand';

const METRO_PORT = 8081;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');
const EXPORT_DIRECTORY = path.join(DATA_DIRECTORY, 'emulators');
const SEED_MARKER_PATH = path.join(DATA_DIRECTORY, 'seeded');
const BACKEND_SOURCE_DIRECTORIES = ['functions', 'domain'];
const REBUILD_DELAY_MS = 300;

const READY_MESSAGE = `
Garaa is ready.

  Preview     ${PREVIEW_URL}
  As student  ${PREVIEW_URL}/?account=student
  Phone       npm run android, or npm run ios (Metro is at http://localhost:${METRO_PORT})

Ctrl-C saves the data to dev/.data and stops everything.
`;

/** The emulators reload the functions and rules when the build output changes. */
function rebuildBackendOnChange(): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const rebuildBackend = (): Promise<void> =>
    prepareBackend().catch(() => console.error('The backend did not build; see the output above.'));
  for (const directory of BACKEND_SOURCE_DIRECTORIES) {
    watch(path.join(ROOT_DIRECTORY, directory), { recursive: true }, (_event, fileName) => {
      if (fileName?.startsWith('dist')) return;
      clearTimeout(timer);
      timer = setTimeout(rebuildBackend, REBUILD_DELAY_MS);
    });
  }
}

/** Builds the preview's bundle now, so that the first visit does not wait for it. */
async function bundlePreview(): Promise<void> {
  await waitOn({ resources: [`tcp:localhost:${PREVIEW_PORT}`] });
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`Another program is serving ${PREVIEW_URL}`);
  // Unlike fetch, wait-on has no timeout, and a first build can take minutes.
  const resources = [`${PREVIEW_URL}${bundlePath}`.replace('http:', 'http-get:')];
  await waitOn({ resources, simultaneous: 1, validateStatus: () => true });
}

/** A first run that was interrupted before its seed finished or its export was written restarts. */
function discardIncompleteData(): void {
  const exportMetadataPath = path.join(EXPORT_DIRECTORY, 'firebase-export-metadata.json');
  if (existsSync(SEED_MARKER_PATH) && existsSync(exportMetadataPath)) return;
  rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  mkdirSync(DATA_DIRECTORY);
}

async function seedOnce(signal: AbortSignal): Promise<void> {
  if (existsSync(SEED_MARKER_PATH)) return;
  await runSeed([], signal);
  writeFileSync(SEED_MARKER_PATH, '');
}

runCommand(async (interruption) => {
  const shutdown = new AbortController();
  const signal = AbortSignal.any([interruption, shutdown.signal]);
  const runMetro = (cwd: string, port: number): Promise<void> =>
    runExpo(['start', '--localhost', `--port=${port}`], { cwd, signal });

  console.log('Starting the emulators and Metro. The first run takes a few minutes.');
  discardIncompleteData();
  const emulators = startEmulators({ dataDirectory: EXPORT_DIRECTORY, signal });

  async function announceWhenReady(): Promise<void> {
    await Promise.all([emulators.then(() => seedOnce(signal)), bundlePreview()]);
    rebuildBackendOnChange();
    console.log(READY_MESSAGE);
  }

  const emulatorsExit = emulators.then(({ exited }) => exited);
  try {
    // The first process to end, or Ctrl-C, ends the others.
    await Promise.race([
      emulatorsExit,
      runMetro(ROOT_DIRECTORY, METRO_PORT),
      runMetro(PREVIEW_DIRECTORY, PREVIEW_PORT),
      announceWhenReady().then(() => emulatorsExit),
    ]);
  } catch (error) {
    if (!interruption.aborted) throw error;
  } finally {
    console.log('Stopping…');
    shutdown.abort();
    await Promise.allSettled([emulatorsExit]);
  }
});
