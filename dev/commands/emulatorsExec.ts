import { runWithEmulators } from '../emulators/runWithEmulators';

async function executeCommand([command, ...commandArguments]: string[]): Promise<number> {
  if (!command) throw new Error('Usage: npm run emulators:exec -- "<command>"');
  return runWithEmulators(command, commandArguments);
}

executeCommand(process.argv.slice(2)).then(
  (exitCode) => process.exit(exitCode),
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  },
);
