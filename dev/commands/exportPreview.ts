import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../emulators/prepareBackend';
import { PREVIEW_DIRECTORY, runExpo } from './processes';

export const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
const HASH_PATH = path.join(EXPORT_DIRECTORY, 'inputs.sha256');

const INPUT_FILES = ['App.tsx', 'package-lock.json'];
const INPUT_DIRECTORIES = ['src', 'domain', 'dev'];
const EXCLUDED_PATH_PATTERN = /^dev\/(\.data|seed|preview\/(dist|\.expo))\/|\.test\.tsx?$/;

function hashInputs(): string {
  const filePaths = INPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(ROOT_DIRECTORY, path.join(entry.parentPath, entry.name)))
    .filter((filePath) => !EXCLUDED_PATH_PATTERN.test(filePath));
  const hash = createHash('sha256');
  for (const filePath of [...INPUT_FILES, ...filePaths.sort()]) {
    hash.update(filePath).update(readFileSync(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex');
}

/** Writes a production build of the preview, unless the last one had the same inputs. */
export async function exportPreview(signal: AbortSignal): Promise<void> {
  const inputsHash = hashInputs();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === inputsHash) return;
  console.log('Exporting the preview…');
  // Unminified code keeps the stack traces of page errors readable.
  await runExpo(['export', '--platform=web', '--no-minify'], { cwd: PREVIEW_DIRECTORY, signal });
  writeFileSync(HASH_PATH, inputsHash);
}
