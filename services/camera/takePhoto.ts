import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import type { Extent, Rect } from '../../types/geometry';
import type { Photo } from '../../types/photos';
import { FOLDERS } from '../files/folders';
import { cropped, resized, savePhoto } from '../photos/savePhoto';
import { guideRegion } from './guideRegion';
import { fitForReading, refuseOversized } from './photoLimit';

async function capture(output: CameraPhotoOutput): Promise<Image> {
  const shot = await output.capturePhoto(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
  try {
    refuseOversized(shot);
    return await shot.toImageAsync();
  } finally {
    shot.dispose();
  }
}

/** Photographs what lies under `guide`. The rest never reaches the disk. */
export async function takePhoto(
  output: CameraPhotoOutput,
  guide: Rect,
  view: Extent,
): Promise<Photo> {
  const whole = await capture(output);
  const region = guideRegion(guide, view, whole);
  const scale = fitForReading(region).width / region.width;
  return savePhoto(FOLDERS.scratch, whole, [
    // First, even at full size: on iOS, only resizing turns the pixels upright.
    image =>
      resized(image, {
        width: image.width * scale,
        height: image.height * scale,
      }),
    image => cropped(image, guideRegion(guide, view, image)),
  ]);
}
