import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeImages, type Picture } from './fakeImage';

/** A phone's files and images, which outlast each launch of the app. */
export function createFakePhone() {
  const { library, ...disk } = createFakeFileSystem();
  const images = createFakeImages(library.writeFile);

  async function pictureAt(uri: string): Promise<Picture> {
    return JSON.parse(await library.readFile(decodeURI(new URL(uri).pathname)));
  }

  /** Loads the services afresh, on this phone in place of the native libraries. */
  function launch() {
    jest.resetModules();
    jest.doMock('@dr.pogodin/react-native-fs', () => library);
    jest.doMock('react-native-nitro-image', () => ({
      Images: {
        loadFromFileAsync: async (uri: string) =>
          images.imageOf(await pictureAt(uri)),
      },
    }));
    return {
      ...require('../../services/camera/takePhoto'),
      ...require('../../services/files/folders'),
      ...require('../../services/photos/photoFiles'),
      ...require('../../services/storage/recoveryFolder'),
    };
  }

  return { ...disk, ...images, pictureAt, launch };
}
