import { SCREENS } from '../src/navigation/ScreenFrame';

const EVERYDAY = ['Timesheet', 'LogHours', 'Requests', 'RequestLeave', 'Calendar'];

// Safari has no requestIdleCallback.
const idle = () => new Promise(window.requestIdleCallback ?? (done => setTimeout(done, 500)));

/**
 * Readies the everyday screens while nothing else is going on. It does so only where the service
 * worker has their files already, so that it adds nothing to a first visit's download.
 */
export async function preloadScreens() {
  if (!navigator.serviceWorker?.controller) return;
  for (const name of EVERYDAY) {
    await idle();
    // The screen reports its own failure when it is opened.
    await SCREENS[name].preload().catch(() => {});
  }
}
