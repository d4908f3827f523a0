import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import type { BrowserContext, Locator, Page } from '@playwright/test';
import type { Rows } from '../../support/rows';
import { kill, launch } from './launch';
import type { Device } from './launch';
import { SITE_URL } from './site';
import { seed, startApp } from './storage';

type Name = string | RegExp;

export function startingWith(text: string) {
  return new RegExp(`^${text.replace(/[^\p{L}\p{N} ]/gu, '\\$&')}`);
}

/** The app in a real browser, found by roles and names as a screen reader would. */
export class App {
  context: BrowserContext;
  page: Page;
  /** Console errors, uncaught errors and requests that leave the machine. Any left at the end fails the flow. */
  complaints: string[] = [];
  readonly profile = mkdtempSync(join(tmpdir(), 'materials-profile-'));

  constructor(private readonly device: Device) {}

  async start() {
    this.context = await launch(this.profile, this.device);
    this.context.setDefaultTimeout(20_000);
    this.context.on(
      'console',
      (message) => message.type() === 'error' && this.complaints.push(message.text()),
    );
    this.context.on('weberror', (error) =>
      this.complaints.push(error.error().stack ?? String(error.error())),
    );
    this.context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(SITE_URL) && !/^(blob|data):/.test(url)) this.complaints.push(`Request to ${url}`);
    });
    this.page = this.context.pages()[0];
    await startApp(this.page);
  }

  async finish() {
    await this.context.close();
    rmSync(this.profile, { recursive: true, force: true, maxRetries: 3 });
    expect(this.complaints).toEqual([]);
  }

  async restart() {
    await this.context.close();
    await this.start();
  }

  /** Ends the browser with no chance to finish what it is writing, and starts it again. */
  async killAndRestart() {
    await kill(this.context);
    await this.start();
  }

  /** Drops the complaints so far that the flow has provoked on purpose. */
  excuse(provoked: RegExp) {
    this.complaints = this.complaints.filter((complaint) => !provoked.test(complaint));
  }

  seed(rows: Rows) {
    return seed(this.page, rows);
  }

  role(role: Parameters<Page['getByRole']>[0], name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  button = (name: Name) => this.role('button', name);
  field = (name: Name) => this.role('textbox', name);
  checkbox = (name: Name) => this.role('checkbox', name);

  /** A button whose name starts with this text, as a card's does. */
  card = (start: string) => this.button(startingWith(start));

  /** Text on a screen that is in sight. */
  text = (text: Name) => this.page.getByText(text, { exact: true }).filter({ visible: true });

  press = (name: Name) => this.button(name).click();
  openTab = (name: string) => this.role('tab', name).click();
}

export const test = base.extend<{ device: Device; app: App }>({
  device: [{}, { option: true }],
  app: async ({ device }, run) => {
    const app = new App(device);
    await app.start();
    await run(app);
    await app.finish();
  },
});

export { expect };
