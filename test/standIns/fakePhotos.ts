import type { Box } from '../../types/geometry';
import type { Photo, PhotoFiles } from '../../types/photos';

/** Photo files in memory. A file's content is the box that it was cut from. */
export function createFakePhotos() {
  const scratch = new Map<string, Box | 'whole'>();
  const kept = new Map<string, Box | 'whole'>();
  let count = 0;

  function write(content: Box | 'whole'): Photo {
    const uri = `file:///scratch/${++count}.jpg`;
    scratch.set(uri, content);
    return { uri, width: 800, height: 600 };
  }

  function read({ uri }: Photo) {
    const content = scratch.get(uri);
    if (!content) {
      throw new Error(`No such file: ${uri}`);
    }
    return content;
  }

  const files: PhotoFiles = {
    crop: async (photo, box) => read(photo) && write(box),
    async discard({ uri }) {
      scratch.delete(uri);
    },
    clearScratch: async () => scratch.clear(),
    async keep(photo) {
      const name = `${++count}.jpg`;
      kept.set(name, read(photo));
      return name;
    },
    locate: async name => (kept.has(name) ? `file:///kept/${name}` : null),
    listKept: async () => [...kept.keys()],
    async remove(name) {
      kept.delete(name);
    },
  };
  return { ...files, scratch, kept, shoot: async () => write('whole') };
}
