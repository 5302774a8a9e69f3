import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export interface Preview {
  address: string;
  browser: Browser;
  stop(): Promise<void>;
}

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.',
    );
  }
  return found;
}

/** Runs what `npm run dev` runs, on a free port, with a Chromium to look at it. */
export async function startPreview(): Promise<Preview> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
    ],
  });
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/serve.ts'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  async function stop() {
    server.kill();
    await browser.close();
  }

  for await (const line of createInterface(server.stdout)) {
    const address = /http:\S+/.exec(stripVTControlCharacters(line))?.[0];
    if (address) {
      return { address, browser, stop };
    }
  }
  await stop();
  throw new Error('The preview server did not start.');
}
