// Runs a TypeScript file on Node with the app's own modules, whose migrations import `.sql` files.
import { spawnSync } from 'node:child_process';
import { parse } from 'node:path';

import { buildSync } from 'esbuild';

const [script, ...args] = process.argv.slice(2);
const outfile = `node_modules/.cache/doorbook/${parse(script).name}.cjs`;

buildSync({
  entryPoints: [script],
  outfile,
  bundle: true,
  platform: 'node',
  packages: 'external',
  loader: { '.sql': 'text' },
});

process.exit(
  spawnSync(process.execPath, ['--expose-gc', outfile, ...args], { stdio: 'inherit' }).status ?? 1,
);
