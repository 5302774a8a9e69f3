import { devDependencies } from '../../package.json';

const FOR_DEVELOPMENT = /^(dev|test)\/|\.test\.\w+$/;

/** Babel's helpers are the one development package that compiled code imports. */
const TOOL_FOLDERS = Object.keys(devDependencies)
  .filter(name => name !== '@babel/runtime')
  .map(name => `node_modules/${name}/`);

/** Those of a bundle's files, given from the project's root, that must not ship. */
export function unshippable(files: string[]): string[] {
  return files.filter(
    file =>
      FOR_DEVELOPMENT.test(file) ||
      TOOL_FOLDERS.some(folder => file.includes(folder)),
  );
}
