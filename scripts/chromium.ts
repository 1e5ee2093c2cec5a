import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright launch options for the installed Chromium: CHROMIUM_PATH, or the one on PATH. */
export function getChromiumLaunchOptions(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its executable.');
  return { executablePath };
}
