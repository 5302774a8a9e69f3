import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import type { Preview } from './startPreview';

export const newPhone = (
  { browser }: Preview,
  options: BrowserContextOptions = {},
): Promise<Page> =>
  browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-TH',
    ...options,
  });

/** Uses the preview as a person would, by what is on screen, and counts taps. */
export class Shopper {
  taps = 0;

  constructor(readonly page: Page) {}

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async sees(text: string | RegExp): Promise<void> {
    await this.page
      .getByText(text)
      .filter({ visible: true })
      .first()
      .waitFor({ timeout: 60_000 });
  }

  async open(address: string): Promise<void> {
    await this.page.goto(address, { timeout: 90_000 });
    await this.button('Add price').waitFor();
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.button(name).click();
      this.taps += 1;
    }
  }

  async type(fields: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(fields)) {
      await this.field(name).fill(text);
    }
  }

  /** Presses one of the buttons beside the phone. */
  async useTool(name: string): Promise<void> {
    await this.page.evaluate('location.hash = "tools"');
    await this.button(name).click();
    await this.button(name).click({ trial: true });
    await this.page.getByRole('link', { name: 'Show the app' }).click();
  }

  /** From Home to just after the shutter. */
  async scan(subject: string, buffer: Buffer): Promise<void> {
    await this.tap('Add price', `Scan ${subject}`);
    await this.page
      .locator('input[type=file]')
      .setInputFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    await this.tap('Take photo');
  }
}
