import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { startMailServer } from '../mail/startMailServer';
import { EMULATOR_PROJECT_ID } from './addresses';
import { assertPrerequisites } from './assertPrerequisites';
import { EMULATOR_ENVIRONMENT } from './environment';
import { isProblemLine } from './isProblemLine';
import { prepareBackend, ROOT_DIRECTORY } from './prepareBackend';

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: EMULATOR_ENVIRONMENT.METADATA_SERVER_DETECTION,
  NO_UPDATE_NOTIFIER: '1',
  // The CLI otherwise waits for the registry to name the newest firebase-functions.
  npm_config_offline: 'true',
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

export interface EmulatorOptions {
  /** Imported at start-up if it holds an export, and written by `stop`. Omit it to start empty. */
  dataDirectory?: string;
  /** Aborting stops the emulators, during start-up too. */
  signal?: AbortSignal;
}

export interface RunningEmulators {
  /** Resolves when the emulators have exited, for any reason. */
  exited: Promise<void>;
  stop(): Promise<void>;
}

/** Ends the function workers that the CLI leaves behind when it stops during a reload. */
function terminateProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGTERM');
  } catch {
    // The group is already empty.
  }
}

/**
 * Builds the functions, starts the mail server and the Auth, Firestore and Functions emulators, and
 * resolves when they accept requests. Prints problems only; firebase-debug.log has the rest.
 */
export async function startEmulators({
  dataDirectory,
  signal,
}: EmulatorOptions = {}): Promise<RunningEmulators> {
  assertPrerequisites();
  await prepareBackend();
  const mailServer = await startMailServer();

  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_PROJECT_ID}`,
      ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...CLI_ENVIRONMENT },
      stdio: ['ignore', 'pipe', 'inherit'],
      // Keeps a terminal's Ctrl-C from the CLI: a second SIGINT makes it quit without exporting.
      detached: true,
    },
  );
  const exited = once(cli, 'exit').then(() => {
    if (cli.pid) terminateProcessGroup(cli.pid);
    return mailServer.stop();
  });
  const stop = (): Promise<void> => {
    if (!cli.killed) cli.kill('SIGINT');
    return exited;
  };
  signal?.addEventListener('abort', stop);
  if (signal?.aborted) void stop();

  const isReady = await new Promise<boolean>((resolve) => {
    void exited.then(() => resolve(false));
    createInterface({ input: cli.stdout }).on('line', (coloredLine) => {
      const line = stripVTControlCharacters(coloredLine);
      if (isProblemLine(line)) console.error(line);
      // The CLI goes on to report readiness even when it has loaded no function.
      if (line.includes('Failed to load function definition')) resolve(false);
      if (line.includes('All emulators ready')) resolve(true);
    });
  });
  if (!isReady) {
    await stop();
    throw new Error('The emulators did not start. See the output above.');
  }
  return { exited, stop };
}
