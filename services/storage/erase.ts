import { without } from 'es-toolkit/array';
import type { KeyValueBackend, RecoveryFolder } from './backends';
import { removeKeys } from './database';
import { ERASING_KEY } from './keys';

/**
 * Removes every key and file, between a mark and its removal. The folder has
 * its own mark, so that losing the database midway brings nothing back.
 */
export async function erase(
  backend: KeyValueBackend,
  folder: RecoveryFolder,
  alongside: () => Promise<void>,
): Promise<void> {
  await backend.setItem(ERASING_KEY, '');
  await folder.write(ERASING_KEY, '');

  await removeKeys(backend, without(await backend.getAllKeys(), ERASING_KEY));
  for (const name of without(await folder.list(), ERASING_KEY)) {
    await folder.remove(name);
  }
  await alongside();

  await folder.remove(ERASING_KEY);
  await removeKeys(backend, [ERASING_KEY]);
}
