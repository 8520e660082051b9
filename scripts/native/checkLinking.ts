import { existsSync, readFileSync } from 'node:fs';
import { z } from 'zod';
import { runCommand } from './runCommand';

const packageSchema = z.object({ dependencies: z.record(z.string(), z.string()) });
const reactNativeConfigSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });
const expoConfigSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(
    runCommand('npx', ['expo-modules-autolinking', command, '--platform', platform, '--json']),
  );
}

/** The dependencies that contain native code for `platform` but would not be linked. */
export function findUnlinkedPackages(platform: string): string[] {
  const reactNativeConfig = reactNativeConfigSchema.parse(
    runAutolinking('react-native-config', platform),
  );
  const expoConfig = expoConfigSchema.parse(
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  );
  const linkedPackages = new Set([
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(({ packageName }) => packageName),
  ]);

  const { dependencies } = packageSchema.parse(JSON.parse(readFileSync('package.json', 'utf8')));
  return Object.keys(dependencies).filter(
    (name) => existsSync(`node_modules/${name}/${platform}`) && !linkedPackages.has(name),
  );
}

/** Generates the New Architecture bindings of every linked library. Throws on an invalid spec. */
export function runCodegen(platform: string, outputDirectory: string): void {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
}
