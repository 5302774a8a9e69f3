import { execFileSync } from 'node:child_process';

const HERMES_BUILDS: Record<string, string | undefined> = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

/** Throws, with what the program wrote to stderr, when it fails. */
function run(program: string, args: string[]) {
  execFileSync(program, args, { stdio: 'pipe' });
}

export function reactNative(
  command: string,
  options: Record<string, string>,
): void {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...flags,
  ]);
}

export function compileWithHermes(bundle: string): void {
  const host = `${process.platform} ${process.arch}`;
  const build = HERMES_BUILDS[host];
  if (!build) {
    console.warn(`Not compiled: Hermes publishes no compiler for ${host}.`);
    return;
  }
  run(`node_modules/hermes-compiler/hermesc/${build}`, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
}
