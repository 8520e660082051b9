// Checks as much of a release build as is possible without the Android SDK and Xcode.
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildBundle } from './native/buildBundle';
import { findBundleViolations, formatMegabytes } from './native/bundleRules';
import { findUnlinkedPackages, runCodegen } from './native/checkLinking';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.resolve('.cache/native');

function checkPlatform(platform: string): string[] {
  console.log(`${platform}: checking autolinking and codegen`);
  const unlinkedPackages = findUnlinkedPackages(platform);
  runCodegen(platform, path.join(OUTPUT_DIRECTORY, 'codegen'));

  console.log(`${platform}: building the release bundle`);
  const bundle = buildBundle(platform, OUTPUT_DIRECTORY);
  const bytecodeSize = formatMegabytes(bundle.bytecodeBytes);
  console.log(`${platform}: ${bundle.modulePaths.length} modules, ${bytecodeSize} of bytecode`);

  return [
    ...unlinkedPackages.map((name) => `Native package is not linked: ${name}`),
    ...findBundleViolations(bundle),
  ].map((violation) => `${platform}: ${violation}`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const violations = PLATFORMS.flatMap(checkPlatform);
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
