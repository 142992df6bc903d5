import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright launch options for the Chromium in `CHROMIUM_PATH` or on `PATH`. */
export function getChromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      (path) => path !== null,
    );
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-sync'] };
}
