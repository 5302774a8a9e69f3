import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  fitForReading,
  refuseOversized,
} from '../../services/camera/photoLimit';
import { cropRegion } from '../../services/photos/cropRegion';
import type { Box } from '../../types/geometry';
import type { Photo, PhotoFiles } from '../../types/photos';

const scratch = new Map<string, Blob>();
const kept = createAsyncStorage('jamraka-photos');

/** Loading reads only the header; the pixels are decoded when it is drawn. */
export async function loadPicture(uri: string): Promise<HTMLImageElement> {
  const picture = new Image();
  await new Promise((resolve, reject) => {
    Object.assign(picture, { onload: resolve, onerror: reject, src: uri });
  });
  refuseOversized(picture);
  return picture;
}

/** Copies part of a picture to a new scratch photo, which drops its metadata. */
export async function cutOut(
  source: CanvasImageSource,
  region: Box,
): Promise<Photo> {
  const { width, height } = fitForReading(region);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.rotate(-(region.angle ?? 0));
  context.scale(width / region.width, height / region.height);
  context.drawImage(
    source,
    -region.x - region.width / 2,
    -region.y - region.height / 2,
  );

  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: 0.95,
  });
  const uri = URL.createObjectURL(jpeg);
  scratch.set(uri, jpeg);
  return { uri, width, height };
}

function forget(uri: string) {
  URL.revokeObjectURL(uri);
  scratch.delete(uri);
}

const asDataUri = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });

export const browserPhotos: PhotoFiles = {
  async crop(photo, box) {
    const pixels = await createImageBitmap(scratch.get(photo.uri)!);
    return cutOut(pixels, cropRegion(box, photo));
  },
  discard: async ({ uri }) => forget(uri),
  clearScratch: async () => [...scratch.keys()].forEach(forget),
  async keep({ uri }) {
    const name = `${crypto.randomUUID()}.jpg`;
    await kept.setItem(name, await asDataUri(scratch.get(uri)!));
    return name;
  },
  locate: name => kept.getItem(name),
  listKept: () => kept.getAllKeys(),
  remove: name => kept.removeItem(name),
};
