import { normalizePath, type Plugin } from 'vite';
import { SAMPLE_DRAWINGS } from '../samples/drawings';
import { photograph } from '../samples/photograph';
import { FONT_FILES } from './fontFiles';

export function bundledFonts(): Plugin {
  const faces = Object.entries(FONT_FILES).map(
    ([family, file]) =>
      `@font-face { font-family: ${family}; src: url("/@fs/${normalizePath(
        file,
      )}"); }`,
  );
  return {
    name: 'bundled-fonts',
    transformIndexHtml: () => [
      { tag: 'style', children: faces.join('\n'), injectTo: 'head' },
    ],
  };
}

export function samplePhotos(): Plugin {
  return {
    name: 'sample-photos',
    configureServer({ middlewares }) {
      for (const [id, { svg }] of Object.entries(SAMPLE_DRAWINGS)) {
        middlewares.use(`/photos/${id}.jpg`, (_, response, fail) =>
          photograph(svg).then(
            jpeg => response.setHeader('Content-Type', 'image/jpeg').end(jpeg),
            fail,
          ),
        );
      }
    },
  };
}
