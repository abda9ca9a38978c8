// Runs every step of a release build that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const MAX_BYTECODE_MB = 7.5;
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const inPackage = (name, ...file) =>
  path.join(path.dirname(require.resolve(`${name}/package.json`)), ...file);

const appDir = path.resolve(import.meta.dirname, '..');
const cli = inPackage('react-native', 'cli.js');
const serverUrl = process.env.RIGSEAT_SERVER_URL ?? 'https://rigseat.example';

function run(program, args) {
  return execFileSync(program, args, {
    cwd: appDir,
    env: { ...process.env, RIGSEAT_SERVER_URL: serverUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}

function checkAutolinking(platform) {
  const { project, dependencies } = JSON.parse(run('node', [cli, 'config']));
  assert(project[platform], `Autolinking found no ${platform} project.`);

  const libraries = Object.values(dependencies);
  for (const { name, platforms } of libraries) {
    assert(platforms[platform], `${name} is not linked on ${platform}.`);
  }
  return libraries.length;
}

function runCodegen(platform, outDir) {
  const script = inPackage('react-native', 'scripts/generate-codegen-artifacts.js');
  const output = path.join(outDir, 'codegen');
  run('node', [
    script,
    `--path=${appDir}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${output}`,
    '--forceOutputPath',
  ]);
  assert(existsSync(output), `Codegen wrote nothing for ${platform}.`);
}

function makeBundle(platform, outDir) {
  const bundle = path.join(outDir, 'index.bundle');
  run('node', [
    cli,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${outDir}`,
  ]);
  return bundle;
}

function checkContents(bundle) {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const unshippable = sources
    .map((source) => path.relative(appDir, source).replaceAll(path.sep, '/'))
    .filter((file) => !file.includes('node_modules/') && /(^|\/)(dev|test|__tests__)\//.test(file));
  assert(unshippable.length === 0, `${bundle} holds ${unshippable.join(', ')}.`);
  assert(readFileSync(bundle, 'utf8').includes(serverUrl), `${bundle} lacks the server's address.`);
}

function compileToBytecode(bundle) {
  const hermesc = inPackage('hermes-compiler', 'hermesc', HERMESC[process.platform]);
  const bytecode = `${bundle}.hbc`;
  run(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, bundle]);

  const megabytes = statSync(bytecode).size / 1e6;
  assert(megabytes <= MAX_BYTECODE_MB, `${bytecode} is ${megabytes} MB, over ${MAX_BYTECODE_MB}.`);
  return megabytes;
}

for (const platform of ['android', 'ios']) {
  const outDir = path.join(appDir, 'dist', platform);
  rmSync(outDir, { recursive: true, force: true });
  mkdirSync(outDir, { recursive: true });

  const libraryCount = checkAutolinking(platform);
  runCodegen(platform, outDir);
  const bundle = makeBundle(platform, outDir);
  checkContents(bundle);
  const megabytes = compileToBytecode(bundle);

  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of bytecode, ${libraryCount} native libraries`,
  );
}
