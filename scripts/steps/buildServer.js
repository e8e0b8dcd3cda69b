// Bundles the command line with its libraries, so that an installed copy runs the versions that were tested.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildIfStale } from './freshness.js';
import { root } from './shell.js';

/** Bundled CommonJS libraries still expect these. */
const COMMONJS_SCOPE = [
  "import { createRequire as createBundleRequire } from 'node:module';",
  'const require = createBundleRequire(import.meta.url), __dirname = import.meta.dirname;',
].join('');

function licencesOf(bundledFiles) {
  const folders = bundledFiles.flatMap((path) => path.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? []);
  return [...new Set(folders)].sort().flatMap((folder) =>
    readdirSync(join(root, folder))
      .filter((name) => /^(licen[cs]e|notice)/i.test(name))
      .map(
        (name) => `# ${folder.split('node_modules/').at(-1)}\n\n${readFileSync(join(root, folder, name))}`,
      ),
  );
}

export async function bundleServer(outdir) {
  const { build } = await import('esbuild');
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: {
      main: 'server/main.ts',
      embeddedWorker: 'server/core/database/embeddedWorker.ts',
      embeddedInit: 'server/core/database/embeddedInit.ts',
    },
    outdir,
    bundle: true,
    // Keeps the stand-ins in a file that only `demo` loads.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.20',
    // PGlite and the lock read their compiled code from their own folders.
    external: ['@electric-sql/pglite', 'fs-native-extensions', 'pg-native'],
    banner: { js: COMMONJS_SCOPE },
    metafile: true,
    logLevel: 'error',
  });
  writeFileSync(join(outdir, 'LICENSES.txt'), licencesOf(Object.keys(metafile.inputs)).join('\n\n'));
}

export function buildServer() {
  const sources = ['contract', 'server', 'standins', 'package.json'];
  return buildIfStale({ name: 'server', sources }, (outdir) => {
    console.error('Building the server');
    return bundleServer(outdir);
  });
}
