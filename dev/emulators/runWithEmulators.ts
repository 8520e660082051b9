import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { markEmulatorsDisposable } from './disposableMarker';
import { EMULATOR_ENVIRONMENT } from './environment';
import { startEmulators } from './startEmulators';

/**
 * Runs `command` against empty emulators, stops them, and resolves with its exit code. A command
 * without `commandArguments` is interpreted by the shell.
 */
export async function runWithEmulators(
  command: string,
  commandArguments: string[],
): Promise<number> {
  const interruption = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => interruption.abort());

  const emulators = await startEmulators({ signal: interruption.signal });
  try {
    await markEmulatorsDisposable();
    const child = spawn(command, commandArguments, {
      shell: commandArguments.length === 0,
      stdio: 'inherit',
      env: { ...process.env, ...EMULATOR_ENVIRONMENT },
      signal: interruption.signal,
    });
    await once(child, 'exit');
    return child.exitCode ?? 1;
  } finally {
    await emulators.stop();
  }
}
