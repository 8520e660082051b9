import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { BundleSummary } from './bundleRules';
import { runCommand } from './runCommand';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

function readModulePaths(sourceMapPath: string): string[] {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return sources.map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}

/** Bundles and compiles with the options that Gradle and Xcode use for a release. */
export function buildBundle(platform: string, outputDirectory: string): BundleSummary {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  runCommand('npx', [
    'expo',
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return {
    modulePaths: readModulePaths(sourceMapPath),
    bytecodeBytes: statSync(bytecodePath).size,
  };
}
