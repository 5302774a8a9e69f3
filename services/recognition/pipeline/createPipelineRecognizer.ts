import { chunk, maxBy, groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { TextRecognizer, TextLine } from '../../../types/recognition';
import { blobsOf } from './blobs';
import type { TextEngine } from './engine';
import { grown, inPhoto, regionAround, toBox, wholePhoto } from './regions';

export function createPipelineRecognizer(engine: TextEngine): TextRecognizer {
  let keys: string[];
  const prepare = async () => {
    keys ??= ['', ...(await engine.load()).split('\n').filter(Boolean), ' '];
  };
  return {
    prepare,
    async recognize(uri, { subject }) {
      await prepare();
      const photo = await engine.openPhoto(uri);
      const s =
        (subject === 'tag' ? 512 : 1440) / Math.max(photo.width, photo.height);
      const patch = {
        region: wholePhoto(photo),
        width: Math.round((photo.width * s) / 32) * 32,
        height: Math.round((photo.height * s) / 32) * 32,
        ink: 0,
        paper: 255,
      };
      const runs = chunk(await engine.findText(patch, 0.3), 4).map(
        ([row, start, n, score]) => ({ row, start, end: start + n, score }),
      );
      const lines: TextLine[] = [];
      for (const blob of blobsOf(runs)) {
        const area = sumBy(blob, r => r.end - r.start);
        if (area < 12 || sumBy(blob, r => r.score) / area < 0.55) continue;
        const pts = blob.flatMap(r =>
          [r.start, r.end].flatMap(x =>
            [r.row, r.row + 1].map(y => inPhoto(patch, { x, y })),
          ),
        );
        let core = maxBy(
          Array.from({ length: 81 }, (_, i) =>
            regionAround(pts, (i - 40) * 0.007),
          ),
          r => -r.width * r.height,
        )!;
        if (core.width < 2 * core.height) core = regionAround(pts, 0);
        const region = grown(
          core,
          (0.75 * core.width * core.height) / (core.width + core.height),
        );
        const g = (
          await engine.sample({
            region,
            width: 64,
            height: 16,
            ink: 0,
            paper: 255,
          })
        ).sort((a, b) => a - b);
        const lo = g[10],
          hi = g[1000] + 1;
        const lv =
          g[512] > (lo + hi) / 2
            ? { ink: lo, paper: hi }
            : { ink: hi, paper: lo };
        const steps = Object.values(
          groupBy(
            chunk(
              await engine.scoreSteps(
                {
                  region,
                  height: 48,
                  width: Math.max(
                    16,
                    Math.round((6 * region.width) / region.height) * 8,
                  ),
                  ink: Math.max(0, lo - 30),
                  paper: Math.min(255, hi + 20),
                },
                0.01,
              ),
              3,
            ),
            x => x[0],
          ),
        );
        let text = '',
          prev = 0;
        const sc: number[] = [];
        for (const st of steps) {
          const b = maxBy(
            st.filter(x => keys[x[1]] < '\u2100'),
            x => x[2],
          ) ?? [0, 0, 0];
          if (b[1] && b[1] !== prev) {
            text += keys[b[1]];
            if (keys[b[1]] !== ' ') sc.push(b[2]);
          } else if (st.some(x => keys[x[1]] === ' ' && x[2] > 0.05))
            text += ' ';
          prev = b[1];
        }
        let confidence = sumBy(sc, x => x) / (sc.length || 1);
        if (
          subject === 'receipt' &&
          (confidence < 0.9 || sc.length < (1.2 * region.width) / region.height)
        ) {
          const r = grown(region, 0, region.height * 0.1);
          const t = await engine.readLine(
            {
              region: r,
              height: 56,
              width: Math.round((56 * r.width) / r.height),
              ...lv,
            },
            'tha',
          );
          if (
            (t.text.match(/[ก-ฮ]/g) ?? []).length >= 3 &&
            t.confidence > 0.55
          ) {
            text = t.text;
            confidence = t.confidence;
          }
        }
        text = text.replace(/\s+/g, ' ').trim();
        if (text) lines.push({ text, confidence, box: toBox(region) });
      }
      return { lines };
    },
  };
}
