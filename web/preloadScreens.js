import { SCREENS } from '../src/navigation/ScreenFrame';

const EVERYDAY = ['Timesheet', 'LogHours', 'Requests', 'RequestLeave', 'Calendar'];

// The browser also counts as idle while Home waits for its answers.
const HOME_FIRST_MS = 2000;

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));
// Safari has no requestIdleCallback.
const idle = () => (window.requestIdleCallback ? new Promise(requestIdleCallback) : pause(200));

/**
 * Readies the everyday screens while nothing else is going on. It does so only where the service
 * worker has their files already, so that it adds nothing to a first visit's download.
 */
export async function preloadScreens() {
  if (!navigator.serviceWorker?.controller) return;
  await pause(HOME_FIRST_MS);
  for (const name of EVERYDAY) {
    await idle();
    // The screen reports its own failure when it is opened.
    await SCREENS[name].preload().catch(() => {});
  }
}
