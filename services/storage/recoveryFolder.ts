import { readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { FOLDERS } from '../files/folders';
import type { RecoveryFolder } from './backends';

const { ensure, list, pathOf, remove } = FOLDERS.recovery;

export const recoveryFolder: RecoveryFolder = {
  list,
  remove,
  read: async name => readFile(pathOf(name), 'utf8'),
  async write(name, text) {
    await ensure();
    await writeFile(pathOf(name), text, 'utf8');
  },
};
