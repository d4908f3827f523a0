import { chromium } from '@playwright/test';
import type { BrowserContext } from '@playwright/test';
import { chromiumPath } from '@/scripts/chromium';

export type Device = Parameters<typeof chromium.launchPersistentContext>[1];

const PHONE: Device = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
  permissions: ['camera'],
};

/** A browser whose storage lives in `profile`, so that it can be closed and started again like a phone. */
export function launch(profile: string, device: Device = {}): Promise<BrowserContext> {
  return chromium.launchPersistentContext(profile, {
    ...PHONE,
    ...device,
    executablePath: chromiumPath(),
    args: ['--use-fake-device-for-media-stream', ...(device.args ?? [])],
  });
}

/** Kills this browser's own processes, which it lists itself. */
export async function kill(context: BrowserContext): Promise<void> {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  for (const { id } of processInfo) {
    try {
      process.kill(id, 'SIGKILL');
    } catch (error) {
      // A child can be gone already, with its parent.
      if (error.code !== 'ESRCH') throw error;
    }
  }
  await closed;
}
