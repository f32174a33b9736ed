import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { LOOPBACK_HOST } from '@dev/emulators/ports';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `Chromium was not found (tried ${candidates.join(', ')}). Add it to PATH, or set CHROMIUM_PATH to its executable.`,
  );
}

/** Launches the installed Chromium with no access to any host other than loopback. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      // A proxy would resolve host names itself and bypass the resolver rules.
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}, EXCLUDE localhost`,
    ],
  };
}
