import type { Extent, Rect } from '../../types/geometry';

/** Stands for pixels: which part of the first photo they show, and how turned. */
export interface Picture extends Extent {
  /** Exact until the picture is turned. */
  shows: Rect;
  degrees: number;
}

export function wholePicture({ width, height }: Extent): Picture {
  return { width, height, shows: { x: 0, y: 0, width, height }, degrees: 0 };
}

/** Makes nitro-image's images, refusing what either platform gets wrong. */
export function createFakeImages(
  writeFile: (path: string, text: string) => Promise<void>,
) {
  const undisposed = new Set<object>();

  function imageOf(picture: Picture, { upright = true } = {}) {
    const { width, height, shows, degrees } = picture;
    const image = {
      width,
      height,
      dispose: () => undisposed.delete(image),
      saveToFileAsync: (path: string) =>
        writeFile(path, JSON.stringify(picture)),
      resizeAsync: async (toWidth: number, toHeight: number) =>
        imageOf({ ...picture, width: toWidth, height: toHeight }),
      async rotateAsync(by: number) {
        const cos = Math.abs(Math.cos((by * Math.PI) / 180));
        const sin = Math.abs(Math.sin((by * Math.PI) / 180));
        return imageOf({
          shows,
          width: Math.round(width * cos + height * sin),
          height: Math.round(width * sin + height * cos),
          degrees: degrees + by,
        });
      },
      async cropAsync(
        left: number,
        top: number,
        right: number,
        bottom: number,
      ) {
        if (!upright) {
          throw new Error("iOS would crop the sensor's sideways pixels.");
        }
        if (left < 0 || top < 0 || right > width || bottom > height) {
          throw new Error('Android refuses a crop outside the bitmap.');
        }
        const unscaled = (pixels: number) =>
          Math.round((pixels * shows.width) / width);
        return imageOf({
          degrees,
          width: right - left,
          height: bottom - top,
          shows: {
            x: shows.x + unscaled(left),
            y: shows.y + unscaled(top),
            width: unscaled(right - left),
            height: unscaled(bottom - top),
          },
        });
      },
    };
    undisposed.add(image);
    return image;
  }

  return { imageOf, undisposed };
}
