import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { blobsOf, type Run } from './blobs';
import type { Patch, Region } from './engine';
import { aspectOf, inPhoto, regionAround, type Point } from './regions';

const LEAST_SCORE = 0.5;
const FEWEST_PIXELS = 10;
/** A blob that fills less of its rectangle than this is several lines. */
const LEAST_FILL = 0.55;

/** The middle of a line, which is all that the detector marks. */
interface Core {
  outline: Point[];
  /** Along the core's longest axis. */
  region: Region;
}

const lengthOf = ({ start, end }: Run) => end - start;

/** The angle along which a blob's pixels spread the most. */
function axisOf(blob: Run[], patch: Patch) {
  const pixelWidth = aspectOf(patch.region) / aspectOf(patch);
  const mean = (valueOf: (run: Run) => number) =>
    sumBy(blob, run => valueOf(run) * lengthOf(run)) / sumBy(blob, lengthOf);
  const x = (run: Run) => (pixelWidth * (run.start + run.end)) / 2;
  const [meanX, meanY] = [mean(x), mean(run => run.row)];
  const xx = mean(
    run => (x(run) - meanX) ** 2 + (pixelWidth * lengthOf(run)) ** 2 / 12,
  );
  const yy = mean(run => (run.row - meanY) ** 2);
  const xy = mean(run => (x(run) - meanX) * (run.row - meanY));
  return patch.region.angle + Math.atan2(2 * xy, xx - yy) / 2;
}

function coreOf(blob: Run[], patch: Patch): Core {
  const outline = blob.flatMap(({ row, start, end }) => [
    inPhoto(patch, { x: start, y: row }),
    inPhoto(patch, { x: end, y: row + 1 }),
  ]);
  return { outline, region: regionAround(outline, axisOf(blob, patch)) };
}

/** Parts lines that a crease or sideways print has joined, at the bridges. */
function untangled(blob: Run[], patch: Patch): Core[] {
  const whole = coreOf(blob, patch);
  const room =
    (whole.region.width / patch.region.width) *
    patch.width *
    (whole.region.height / patch.region.height) *
    patch.height;
  if (sumBy(blob, lengthOf) >= LEAST_FILL * room) {
    return [whole];
  }
  const longest = Math.max(...blob.map(lengthOf));
  const parts = blobsOf(
    blob.filter(run => lengthOf(run) > longest * 0.2),
  ).filter(part => part.length > 2);
  return parts.length > 1 ? parts.map(part => coreOf(part, patch)) : [whole];
}

/** Turns the result of `findText` into the cores of lines. */
export function coresOf(found: number[], patch: Patch): Core[] {
  const runs = chunk(found, 4).map(([row, start, length, score]) => ({
    row,
    start,
    end: start + length,
    score,
  }));
  return blobsOf(runs)
    .filter(blob => {
      const pixels = sumBy(blob, lengthOf);
      const score = sumBy(blob, run => run.score) / pixels;
      return pixels >= FEWEST_PIXELS && score >= LEAST_SCORE;
    })
    .flatMap(blob => untangled(blob, patch));
}
