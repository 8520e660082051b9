import { once } from 'node:events';
import { createServer } from 'node:http';
import serveStaticFiles from 'serve-handler';
import { EMULATOR_HOST } from '../emulators/addresses';
import { areEmulatorsDisposable, markEmulatorsDisposable } from '../emulators/disposableMarker';
import { prepareBackend } from '../emulators/prepareBackend';
import { startEmulators } from '../emulators/startEmulators';
import { TEST_PREVIEW_PORT } from '../preview/address';
import { findChromium } from './findChromium';
import { EXPORT_DIRECTORY, exportPreview } from './exportPreview';
import { runNode, runSeed } from './processes';
import { runCommand } from './runCommand';

const KEEP_DATA_FLAG = '--keep-data';
const commandArguments = process.argv.slice(2);

async function servePreview(): Promise<void> {
  const rewrites = [{ source: '**', destination: '/index.html' }];
  const server = createServer((request, response) =>
    serveStaticFiles(request, response, { public: EXPORT_DIRECTORY, rewrites }),
  );
  await once(server.listen(TEST_PREVIEW_PORT, EMULATOR_HOST), 'listening');
}

function runPlaywright(signal: AbortSignal): Promise<void> {
  // `--project` is variadic: placed last, it cannot take a file filter for a project name.
  const projectFlags = commandArguments.filter((argument) => argument.startsWith('--project='));
  const otherArguments = commandArguments.filter(
    (argument) => argument !== KEEP_DATA_FLAG && !projectFlags.includes(argument),
  );
  const cliPath = require.resolve('@playwright/test/cli');
  return runNode([cliPath, 'test', ...otherArguments, ...projectFlags], {
    signal,
    killSignal: 'SIGINT',
  });
}

runCommand(async (signal) => {
  // Fails before the slow steps if Chromium is missing.
  findChromium();
  await exportPreview(signal);
  await servePreview();

  if (await areEmulatorsDisposable()) {
    await prepareBackend();
    if (!commandArguments.includes(KEEP_DATA_FLAG)) await runSeed(['--reset'], signal);
    return runPlaywright(signal);
  }

  const emulators = await startEmulators({ signal });
  try {
    await markEmulatorsDisposable();
    await runSeed([], signal);
    await runPlaywright(signal);
  } finally {
    await emulators.stop();
  }
});
