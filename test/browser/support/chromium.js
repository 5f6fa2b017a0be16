import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const found = process.env.PATH.split(delimiter)
    .flatMap(folder => PROGRAM_NAMES.map(name => join(folder, name)))
    .find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

// Chromium heeds only its last --disable-features, so this repeats what matters of Playwright's.
const FEATURES_OFF = [
  // The address bar's unseen pop-ups would cost every test a second of processor time.
  ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  // These reach for the network.
  ['AimEnabled', 'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying'],
  ['OptimizationHints', 'PreconnectToSearch'],
  // These get in the way of driving the browser.
  ['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose'],
  ['HttpsUpgrades', 'PaintHolding'],
].flat();

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH || findChromium(),
  args: ['--disable-background-networking', `--disable-features=${FEATURES_OFF}`],
};

export const CONTEXT_OPTIONS = {
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
  // It would fetch the whole app again for every test. Those about starting offline allow it.
  serviceWorkers: 'block',
};
