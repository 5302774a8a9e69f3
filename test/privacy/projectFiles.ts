import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { globSync } from 'fast-glob';

export type ReadFile = (path: string) => string;

export const readAsIs: ReadFile = path => readFileSync(path, 'utf8');

/** Reads the project as if `text` had been replaced in the file named. */
export function planting(
  file: string,
  text: string | RegExp,
  replacement: string,
): ReadFile {
  return path =>
    path.endsWith(file)
      ? readAsIs(path).replace(text, replacement)
      : readAsIs(path);
}

/** The matching files of React Native and of every package that it links. */
export function linkedFiles(pattern: string): string[] {
  const { reactNativePath, dependencies } = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      { encoding: 'utf8' },
    ),
  );
  const roots = Object.values<{ root: string }>(dependencies).map(
    ({ root }) => root,
  );
  return [reactNativePath, ...roots].flatMap(cwd =>
    globSync(pattern, { cwd, absolute: true }),
  );
}
