import { execSync } from 'node:child_process';

export const ROOT = new URL('../..', import.meta.url);

export default function build() {
  execSync('npm run build', { cwd: ROOT, stdio: ['ignore', 'ignore', 'inherit'] });
}
