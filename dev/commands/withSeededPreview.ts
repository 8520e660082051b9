import { once } from 'node:events';
import { createServer } from 'node:http';
import serveStaticFiles from 'serve-handler';
import { EMULATOR_HOST } from '../emulators/addresses';
import { areEmulatorsDisposable, markEmulatorsDisposable } from '../emulators/disposableMarker';
import { prepareBackend } from '../emulators/prepareBackend';
import { startEmulators } from '../emulators/startEmulators';
import { TEST_PREVIEW_PORT } from '../preview/address';
import { EXPORT_DIRECTORY, exportPreview } from './exportPreview';
import { findChromium } from './findChromium';
import { runSeed } from './processes';

interface SeededPreviewOptions {
  signal: AbortSignal;
  /** Skips resetting emulators that are already running. */
  shouldKeepData?: boolean;
}

async function servePreview(): Promise<void> {
  const rewrites = [{ source: '**', destination: '/index.html' }];
  const server = createServer((request, response) =>
    serveStaticFiles(request, response, { public: EXPORT_DIRECTORY, rewrites }),
  );
  await once(server.listen(TEST_PREVIEW_PORT, EMULATOR_HOST), 'listening');
}

/** Runs `operation` with the exported preview served and disposable emulators holding the seed. */
export async function withSeededPreview<Result>(
  { signal, shouldKeepData }: SeededPreviewOptions,
  operation: () => Promise<Result>,
): Promise<Result> {
  // Fails before the slow steps if Chromium is missing.
  findChromium();
  await exportPreview(signal);
  await servePreview();

  if (await areEmulatorsDisposable()) {
    await prepareBackend();
    if (!shouldKeepData) await runSeed(['--reset'], signal);
    return operation();
  }

  const emulators = await startEmulators({ signal });
  try {
    await markEmulatorsDisposable();
    await runSeed([], signal);
    return await operation();
  } finally {
    await emulators.stop();
  }
}
