import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's launch options for the Chromium in `CHROMIUM_PATH` or on `PATH`. */
export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
