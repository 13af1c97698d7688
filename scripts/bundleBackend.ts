import { isBuiltin } from 'node:module';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

/** Bundles our own code into one program, and returns the names of the packages that it imports. */
export function bundleBackend(entry: string, outfile: string): string[] {
  const { metafile } = buildSync({
    absWorkingDir: join(__dirname, '..'),
    entryPoints: [entry],
    outfile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    charset: 'utf8',
    banner: { js: '#!/usr/bin/env node' },
    metafile: true,
  });
  const names = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map(({ path }) => path))
    .filter((path) => !isBuiltin(path))
    .map((path) => path.split('/', path.startsWith('@') ? 2 : 1).join('/'));
  return [...new Set(names)].sort();
}
