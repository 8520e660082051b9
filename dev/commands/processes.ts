import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../emulators/prepareBackend';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Node with `nodeArguments`. Rejects unless it exits with 0. */
export async function runNode(nodeArguments: string[], options: SpawnOptions): Promise<void> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(`Command failed with exitCode=${child.exitCode}: ${nodeArguments.join(' ')}`);
  }
}

export function runExpo(expoArguments: string[], options: SpawnOptions): Promise<void> {
  return runNode([require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    // Expo reports failures on stderr; stdout has progress and lists of assets.
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  });
}

export function runSeed(seedArguments: string[], signal: AbortSignal): Promise<void> {
  return runNode(['--import=tsx', 'dev/commands/seed.ts', ...seedArguments], { signal });
}
