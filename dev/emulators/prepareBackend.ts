import path from 'node:path';
import { buildFunctions, writeFunctionsFile } from '../../scripts/buildFunctions';
import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from './environment';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

function formatDotenv(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');
}

/** Writes every file that the emulators load. Running emulators reload the changed ones. */
export async function prepareBackend(): Promise<void> {
  await buildFunctions();
  writeFunctionsFile('.secret.local', formatDotenv(FUNCTION_SECRETS));
  writeFunctionsFile('.env.local', formatDotenv(FUNCTION_PARAMETERS));
}
