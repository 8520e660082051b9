import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The executable in CHROMIUM_PATH, or else the first one on PATH. */
export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const searchPath: string = process.env.PATH ?? '';
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) =>
        searchPath.split(path.delimiter).map((directory) => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
}
