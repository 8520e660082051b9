import { runNode } from './processes';
import { runCommand } from './runCommand';
import { withSeededPreview } from './withSeededPreview';

const KEEP_DATA_FLAG = '--keep-data';
const commandArguments = process.argv.slice(2);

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

runCommand((signal) =>
  withSeededPreview({ signal, shouldKeepData: commandArguments.includes(KEEP_DATA_FLAG) }, () =>
    runPlaywright(signal),
  ),
);
