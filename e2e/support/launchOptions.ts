import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find((found) => found !== null);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-background-networking', '--disable-gpu', '--disable-quic'],
};
