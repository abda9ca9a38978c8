import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from './serverProcess';

const { scripts } = JSON.parse(readFileSync(path.join(ROOT, 'package.json'), 'utf8'));

/** What `npm start` gives to Node. */
export const START_ARGS: string[] = scripts.start.replace('exec node ', '').split(' ');

export function buildProduction(): void {
  // Under Vitest's NODE_ENV, Vite would bundle React's development build.
  const env = { ...process.env, NODE_ENV: 'production' };
  execSync('npm run build', { cwd: ROOT, env, stdio: 'pipe', encoding: 'utf8' });
}
