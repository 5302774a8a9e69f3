import { Images } from 'react-native-nitro-image';
import type { Photo, PhotoFiles } from '../../types/photos';
import { FOLDERS } from '../files/folders';
import { cropRegion } from './cropRegion';
import { levelledRegion, uprightRegion } from './levelling';
import { cropped, resized, savePhoto, uriIn } from './savePhoto';
import { shrinkToPixels } from './shrinkToPixels';

/** Enough to read a tag on a phone's screen. Thousands of these are kept. */
const PIXELS_TO_KEEP = 900 * 600;

const { scratch, photos: kept } = FOLDERS;

const load = (photo: Photo) => Images.loadFromFileAsync(photo.uri);
const nameOf = ({ uri }: Photo) => uri.slice(uri.lastIndexOf('/') + 1);

export const photoFiles: PhotoFiles = {
  async crop(photo, box) {
    const region = cropRegion(box, photo);
    const upright = uprightRegion(region, photo);
    const tilt = ((box.angle ?? 0) * 180) / Math.PI;
    return savePhoto(scratch, await load(photo), [
      image => cropped(image, upright),
      image => image.rotateAsync(-tilt),
      // Around a tilted row lie other rows, which can hold card digits.
      image => cropped(image, levelledRegion(region, upright, image)),
    ]);
  },

  discard: photo => scratch.remove(nameOf(photo)),

  async clearScratch() {
    await Promise.all((await scratch.list()).map(scratch.remove));
  },

  async keep(photo) {
    const copy = await savePhoto(kept, await load(photo), [
      image => resized(image, shrinkToPixels(image, PIXELS_TO_KEEP)),
    ]);
    return nameOf(copy);
  },

  locate: async name => ((await kept.has(name)) ? uriIn(kept, name) : null),
  listKept: kept.list,
  remove: kept.remove,
};
