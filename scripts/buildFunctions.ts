import { build } from 'esbuild';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import functionsPackage from '../functions/package.json';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../functions');
const OUTPUT_DIRECTORY = path.join(SOURCE_DIRECTORY, 'dist');
const NODE_VERSION = '22';

// firebase-admin accepts later versions of these, which need a newer Node than the runtime has.
const OVERRIDES = { '@firebase/database-compat': '2.1.7', '@firebase/database-types': '1.0.22' };

/** Leaves an unchanged file untouched, because a running emulator reloads on every write. */
export function writeFunctionsFile(fileName: string, content: string): void {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === content) return;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(filePath, content);
}

/**
 * Writes the deployable package to functions/dist. Cloud Build cannot install a workspace, so the
 * domain code and its dependencies are bundled and only the functions' own dependencies remain.
 */
export async function buildFunctions(): Promise<void> {
  const dependencies = Object.fromEntries(
    Object.entries(functionsPackage.dependencies).filter(([name]) => !name.startsWith('@garaa/')),
  );
  const { outputFiles } = await build({
    entryPoints: [path.join(SOURCE_DIRECTORY, 'index.ts')],
    outdir: OUTPUT_DIRECTORY,
    absWorkingDir: SOURCE_DIRECTORY,
    bundle: true,
    platform: 'node',
    target: `node${NODE_VERSION}`,
    external: Object.keys(dependencies),
    write: false,
  });
  for (const file of outputFiles) writeFunctionsFile(path.basename(file.path), file.text);

  const manifest = {
    name: 'garaa-functions',
    private: true,
    main: 'index.js',
    engines: { node: NODE_VERSION },
    dependencies,
    overrides: OVERRIDES,
  };
  writeFunctionsFile('package.json', JSON.stringify(manifest, null, 2));
}

if (require.main === module) void buildFunctions();
