import { nanoid } from 'nanoid/non-secure';
import type { Image } from 'react-native-nitro-image';
import type { Extent, Rect } from '../../types/geometry';
import type { Photo } from '../../types/photos';
import type { PrivateFolder } from '../files/privateFolder';

const JPEG_QUALITY = 88;

type Edit = (image: Image) => Promise<Image>;

export function cropped(
  image: Image,
  { x, y, width, height }: Rect,
): Promise<Image> {
  return image.cropAsync(x, y, x + width, y + height);
}

export function resized(
  image: Image,
  { width, height }: Extent,
): Promise<Image> {
  return image.resizeAsync(Math.round(width), Math.round(height));
}

export function uriIn(folder: PrivateFolder, name: string): string {
  return `file://${encodeURI(folder.pathOf(name))}`;
}

/**
 * Edits `source` in memory, writes the result's pixels alone as a new JPEG in
 * `folder`, and frees every image, `source` too.
 */
export async function savePhoto(
  folder: PrivateFolder,
  source: Image,
  edits: Edit[],
): Promise<Photo> {
  const name = `${nanoid()}.jpg`;
  const images = [source];
  try {
    let image = source;
    for (const edit of edits) {
      image = await edit(image);
      images.push(image);
    }
    await folder.ensure();
    await image.saveToFileAsync(folder.pathOf(name), 'jpg', JPEG_QUALITY);
    return {
      uri: uriIn(folder, name),
      width: image.width,
      height: image.height,
    };
  } catch (error) {
    await folder.remove(name);
    throw error;
  } finally {
    // No sooner: on Android, an edit that changes nothing shares its bitmap.
    images.forEach(image => image.dispose());
  }
}
