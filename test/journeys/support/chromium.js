import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-sync',
  '--no-pings',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

// This list replaces Playwright's own `--disable-features`, so it repeats the entries needed here.
const DISABLED_FEATURES = [
  // Background networking.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Drops input just after a navigation.
  'PaintHolding',
  // Each new context would load the address bar's pop-ups, which costs nearly as much CPU as the app.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH "${CHROMIUM_PATH}" does not exist.`);
    }
    return CHROMIUM_PATH;
  }
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    PATH.split(path.delimiter).map(directory => path.join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

/** Returns the options that launch the installed Chromium, which can then reach only 127.0.0.1. */
export function getLaunchOptions(extraFlags = []) {
  return {
    executablePath: findChromium(),
    args: [
      ...OFFLINE_FLAGS,
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ...extraFlags,
    ],
  };
}
