import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { compileWithHermes, reactNative } from './tools';
import { unshippable } from './unshippable';

/** Makes a release bundle in `folder`, compiles it, and lists what is wrong in it. */
export function bundleProblems(
  platform: 'android' | 'ios',
  folder: string,
): string[] {
  const bundle = join(folder, `${platform}.js`);
  const sourceMap = `${bundle}.map`;
  reactNative('bundle', {
    platform,
    dev: 'false',
    // As in the native builds, which leave this to Hermes.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': sourceMap,
  });
  compileWithHermes(bundle);

  const sources: string[] = JSON.parse(readFileSync(sourceMap, 'utf8')).sources;
  const files = sources.map(path => relative('.', path).replaceAll(sep, '/'));
  if (!files.includes('App.tsx')) {
    return ["The source map does not list the app's files."];
  }
  return unshippable(files).map(file => `${file} must not ship.`);
}
