import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './stack/environment';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.stack', 'bundles');
const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Bundles as the Gradle and Xcode builds do, which leave minification to Hermes. Returns the path. */
function buildBundle(entryFile: string, platform: string, name: string): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${name}.${platform}.js`);
  runCommand(process.execPath, [
    path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'),
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  return bundlePath;
}

function listDevModules(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source => source.startsWith(`dev${path.sep}`));
}

/** Returns the size of the bytecode in bytes. */
function compileBundle(bundlePath: string): number {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  if (!compilerPath) {
    throw new Error(`hermes-compiler has no binary for process.platform ${process.platform}`);
  }
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  runCommand(path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', compilerPath), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

function checkPlatform(platform: string): void {
  const releasePath = buildBundle('index.js', platform, 'release');
  const devModules = listDevModules(releasePath);
  if (devModules.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${devModules.join(', ')}`);
  }
  const megabytes = (compileBundle(releasePath) / 1e6).toFixed(2);
  console.log(`${platform} release: ${megabytes} MB of Hermes bytecode, no module from dev/`);

  // The debug entry is in dev/, so its bundle also proves that listDevModules detects such modules.
  const devModuleCount = listDevModules(
    buildBundle('dev/phone/index.tsx', platform, 'debug'),
  ).length;
  if (devModuleCount === 0) {
    throw new Error(`listDevModules found no module from dev/ in the ${platform} debug bundle`);
  }
  console.log(`${platform} debug entry: bundled with ${devModuleCount} modules from dev/`);
}

try {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  PLATFORMS.forEach(checkPlatform);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
