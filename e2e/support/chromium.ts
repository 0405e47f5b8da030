import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const HEADLESS_SHELL = 'chromium-headless-shell';

function findChromium(names: string[]) {
  const path =
    process.env.CHROMIUM_PATH ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export const CHROMIUM_LAUNCH = {
  executablePath: findChromium([...NAMES, HEADLESS_SHELL]),
  // The tests need loopback only, so the browser's own traffic is turned off.
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};

/**
 * A test's page lives for seconds. Half of its time would go on the browser's own window, which the
 * headless shell lacks, and more on optimising code that is about to be thrown away.
 */
export const CHROMIUM_LAUNCH_FOR_TESTS = {
  executablePath: findChromium([HEADLESS_SHELL, ...NAMES]),
  args: [...CHROMIUM_LAUNCH.args, '--js-flags=--max-opt=1'],
};
