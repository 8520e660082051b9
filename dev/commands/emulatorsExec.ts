import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { markEmulatorsDisposable } from '../emulators/disposableMarker';
import { EMULATOR_ENVIRONMENT } from '../emulators/environment';
import { startEmulators } from '../emulators/startEmulators';
import { runCommand } from './runCommand';

// Runs a command against empty emulators. A single argument is interpreted by the shell.
runCommand(async (signal) => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) throw new Error('Usage: npm run emulators:exec -- "<command>"');

  const emulators = await startEmulators({ signal });
  try {
    await markEmulatorsDisposable();
    const child = spawn(command, commandArguments, {
      shell: commandArguments.length === 0,
      stdio: 'inherit',
      env: { ...process.env, ...EMULATOR_ENVIRONMENT },
      signal,
    });
    await once(child, 'exit');
    if (child.exitCode !== 0) throw new Error(`${command} failed: exitCode=${child.exitCode}`);
  } finally {
    await emulators.stop();
  }
});
