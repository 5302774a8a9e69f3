import { basename, dirname, normalize } from 'node:path/posix';

/** What the services use of react-native-fs, in memory and just as strict. */
export function createFakeFileSystem() {
  let home = '/apps/first';
  // Both are keyed by the path inside the app's folder.
  const files = new Map<string, string>();
  const folders = new Map<string, object>();
  const faults = { full: false, cannotDelete: false };

  function inside(path: string) {
    if (!path.startsWith(`${home}/`)) {
      throw new Error(`EACCES: ${path}`);
    }
    return normalize(path).slice(home.length + 1);
  }

  function existing(entries: Map<string, unknown>, path: string) {
    if (!entries.has(inside(path))) {
      throw new Error(`ENOENT: ${path}`);
    }
    return inside(path);
  }

  const library = {
    get DocumentDirectoryPath() {
      return `${home}/Documents`;
    },
    get LibraryDirectoryPath() {
      return `${home}/Library`;
    },
    exists: async (path: string) =>
      files.has(inside(path)) || folders.has(inside(path)),
    readFile: async (path: string) => files.get(existing(files, path))!,
    async mkdir(path: string, options: object) {
      folders.set(inside(path), options);
    },
    async readdir(path: string) {
      const folder = existing(folders, path);
      return [...files.keys()]
        .filter(file => dirname(file) === folder)
        .map(file => basename(file));
    },
    async writeFile(path: string, text: string) {
      existing(folders, dirname(path));
      files.set(inside(path), faults.full ? '' : text);
      if (faults.full) {
        throw new Error('ENOSPC');
      }
    },
    async unlink(path: string) {
      if (faults.cannotDelete) {
        throw new Error('EPERM');
      }
      files.delete(existing(files, path));
    },
  };

  function moveAppFolder() {
    home = '/apps/after update';
  }

  return { library, files, folders, faults, moveAppFolder };
}
