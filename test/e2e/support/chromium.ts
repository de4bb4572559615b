import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const commands = CHROMIUM_PATH ? [CHROMIUM_PATH] : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  console.error(`Chromium was not found (tried ${commands.join(', ')}): install it or set CHROMIUM_PATH.`);
  process.exit(1);
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
    ],
  };
}
