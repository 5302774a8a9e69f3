import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { bundledFonts, samplePhotos } from './preview/vitePlugins';
import { recognitionAssets } from './recognition/vitePlugin';

const { port, host, debug } = parseArgs({
  options: {
    port: { type: 'string' },
    host: { type: 'string', default: 'localhost' },
    debug: { type: 'boolean', default: false },
  },
}).values;

// React's release build unless asked, so that the preview is as quick as the app.
process.env.NODE_ENV = debug ? 'development' : 'production';
const define = { global: 'globalThis', __DEV__: String(debug) };
// The `.web` files are the libraries' own. The app has none.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

createServer({
  root: __dirname,
  configFile: false,
  plugins: [bundledFonts(), samplePhotos(), recognitionAssets()],
  define,
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      transform: { define },
      moduleTypes: { '.js': 'jsx' },
      external: ['expo-font', '@react-native-vector-icons/get-image'],
    },
  },
  server: {
    host,
    port: port ? Number(port) : undefined,
    strictPort: port !== undefined,
    // Isolation lets the recognizer use threads.
    headers: {
      'Cross-Origin-Opener-Policy': 'same-origin',
      'Cross-Origin-Embedder-Policy': 'require-corp',
    },
  },
})
  .then(server => server.listen())
  .then(server => server.printUrls());
