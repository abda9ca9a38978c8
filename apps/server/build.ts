import { build } from 'esbuild';
import { rm } from 'node:fs/promises';

import manifest from './package.json';

const NOT_SHIPPED = /(^|\/)(dev|test|bench|soak|__tests__|node_modules)\//;

await rm('dist', { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: ['src/main.ts', 'src/createDepartment.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  metafile: true,
  // The domain package is TypeScript, so it alone is bundled. Any other that gets in is undeclared.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@rigseat/domain'),
});

const strays = Object.keys(metafile.inputs).filter((path) => NOT_SHIPPED.test(path));
if (strays.length > 0) {
  await rm('dist', { recursive: true });
  throw new Error(`These modules must not be in the server's bundle:\n${strays.join('\n')}`);
}
