import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** When iOS lets files be read. They inherit this from their folder. */
const PROTECTION = {
  whileUnlocked: 'NSFileProtectionComplete',
  afterFirstUnlock: 'NSFileProtectionCompleteUntilFirstUserAuthentication',
};
type Readable = keyof typeof PROTECTION;

const FILE_NAME = /^[\w-][\w.-]*$/;

/** A flat folder of the app's own. No name can lead outside it. */
export interface PrivateFolder {
  /** Makes the folder if it is missing, and marks it as not for backup. */
  ensure(): Promise<void>;
  /** Throws when `name` is not a plain file name. */
  pathOf(name: string): string;
  has(name: string): Promise<boolean>;
  list(): Promise<string[]>;
  /** Removing what is not there succeeds. */
  remove(name: string): Promise<void>;
}

/** Android ignores both options: its manifest turns backup off for the app. */
export function ensurePrivate(path: string, readable: Readable): Promise<void> {
  return mkdir(path, {
    NSURLIsExcludedFromBackupKey: true,
    NSFileProtectionKey: PROTECTION[readable],
  });
}

export function privateFolder(
  folderName: string,
  readable: Readable,
): PrivateFolder {
  const root = `${DocumentDirectoryPath}/${folderName}`;
  const has = async (name: string) =>
    FILE_NAME.test(name) && exists(pathOf(name));

  function pathOf(name: string) {
    if (!FILE_NAME.test(name)) {
      throw new Error('Expected a plain file name.');
    }
    return `${root}/${name}`;
  }

  return {
    ensure: () => ensurePrivate(root, readable),
    pathOf,
    has,
    list: async () => ((await exists(root)) ? readdir(root) : []),
    async remove(name) {
      try {
        await unlink(pathOf(name));
      } catch (error) {
        if (await has(name)) {
          throw error;
        }
      }
    },
  };
}
