import { newPhone, Shopper } from '../../dev/drive/shopper';
import { startPreview } from '../../dev/drive/startPreview';
import { SAMPLE_DRAWINGS } from '../../dev/samples/drawings';
import { photograph } from '../../dev/samples/photograph';

const STATIC_FILE =
  /^\/(@vite\/client|.*\.(m?js|tsx?|json|css|ttf|jpg|png|wasm|onnx|txt|gz))?$/;
const VITES_OWN_QUERY =
  /^(v=[\da-f]{8}|t=\d{13}|import|url|worker_file|type=module)?$/;

function isOwnStaticFile(request, address) {
  const { origin, pathname, protocol, search } = new URL(request.url());
  return (
    ['blob:', 'data:'].includes(protocol) ||
    (origin === new URL(address).origin &&
      request.method() === 'GET' &&
      STATIC_FILE.test(pathname) &&
      search
        .slice(1)
        .split('&')
        .every(part => VITES_OWN_QUERY.test(part)))
  );
}

/**
 * Serves the preview to a file of tests. Each test fails on an uncaught error,
 * or on any request for more than the preview's own static files.
 */
export function servePreview() {
  let preview;
  const faults = [];

  beforeAll(async () => {
    preview = await startPreview();
  });
  afterAll(() => preview?.stop());
  afterEach(async () => {
    await Promise.all(
      preview.browser.contexts().map(context => context.close()),
    );
    expect(faults.splice(0)).toEqual([]);
  });

  async function openApp(options = {}) {
    const page = await newPhone(preview, options);
    page.on('pageerror', error => faults.push(error.message));
    page.on('websocket', socket => {
      const isVites = socket
        .url()
        .startsWith(preview.address.replace('http', 'ws') + '?token=');
      if (!isVites) {
        faults.push(socket.url());
      }
    });
    page.context().on('request', request => {
      if (!isOwnStaticFile(request, preview.address)) {
        faults.push(request.url());
      }
    });
    const shopper = new Shopper(page);
    await shopper.open(preview.address);
    return shopper;
  }

  return { openApp, faults };
}

export const samplePhoto = id => photograph(SAMPLE_DRAWINGS[id].svg);
