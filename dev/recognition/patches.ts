import type { Patch } from '../../services/recognition/pipeline/engine';
import type { Extent } from '../../types/geometry';

export interface GreyImage extends Extent {
  pixels: Uint8ClampedArray;
}

/** Four bytes a pixel: red, green, blue and alpha. */
export interface ColourImage extends Extent {
  data: Uint8Array | Uint8ClampedArray;
}

function toGrey({ data, width, height }: ColourImage): GreyImage {
  const pixels = new Uint8ClampedArray(width * height);
  for (let red = 0; red < data.length; red += 4) {
    pixels[red / 4] =
      0.299 * data[red] + 0.587 * data[red + 1] + 0.114 * data[red + 2];
  }
  return { pixels, width, height };
}

function halve({ pixels, width, height }: GreyImage): GreyImage {
  const half = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const means = new Uint8ClampedArray(half.width * half.height);
  let next = 0;
  for (let y = 0; y < height; y += 2) {
    const top = y * width;
    const bottom = Math.min(y + 1, height - 1) * width;
    for (let left = 0; left < width; left += 2) {
      const right = Math.min(left + 1, width - 1);
      const above = pixels[top + left] + pixels[top + right];
      const below = pixels[bottom + left] + pixels[bottom + right];
      means[next++] = (above + below) / 4;
    }
  }
  return { ...half, pixels: means };
}

const mix = (from: number, to: number, share: number) =>
  from + (to - from) * share;

/** Blends the four nearest pixels. Beyond an edge, the edge goes on. */
function greyAt({ pixels, width, height }: GreyImage, x: number, y: number) {
  const column = Math.max(0, Math.min(x - 0.5, width - 1));
  const row = Math.max(0, Math.min(y - 0.5, height - 1));
  const left = Math.floor(column);
  const right = Math.ceil(column);
  const top = Math.floor(row) * width;
  const bottom = Math.ceil(row) * width;
  return mix(
    mix(pixels[top + left], pixels[top + right], column - left),
    mix(pixels[bottom + left], pixels[bottom + right], column - left),
    row - Math.floor(row),
  );
}

/** Draws patches of a photo in the way that `OpenPhoto.kt` does on Android. */
export function createPainter(photo: ColourImage): (patch: Patch) => GreyImage {
  // Blending four pixels would skip some when shrinking by more than half.
  const halvings = [toGrey(photo)];

  return ({ region, width, height, ink, paper }) => {
    const stepX = region.width / width;
    const stepY = region.height / height;
    const level = Math.max(0, Math.floor(Math.log2(Math.min(stepX, stepY))));
    while (halvings.length <= level) {
      halvings.push(halve(halvings[halvings.length - 1]));
    }
    const source = halvings[level];
    const scale = 2 ** -level;
    const cos = Math.cos(region.angle);
    const sin = Math.sin(region.angle);
    const gain = 255 / (paper - ink);

    const pixels = new Uint8ClampedArray(width * height);
    for (let row = 0; row < height; row++) {
      const down = (row + 0.5 - height / 2) * stepY;
      for (let column = 0; column < width; column++) {
        const along = (column + 0.5 - width / 2) * stepX;
        const x = (region.centreX + along * cos - down * sin) * scale;
        const y = (region.centreY + along * sin + down * cos) * scale;
        pixels[row * width + column] = (greyAt(source, x, y) - ink) * gain;
      }
    }
    return { pixels, width, height };
  };
}
