import { registerSW } from 'virtual:pwa-register';
import { showToast } from '../src/components/ui/toast';

/**
 * Installs the service worker that lets the app start offline. A new release is fetched in the
 * background and starts at the next page load, or sooner if the person accepts the offer.
 */
export function followReleases() {
  const offerUpdate = () =>
    showToast('A new version of Awaybook is ready', {
      tone: 'info',
      action: { label: 'Update', onPress: () => switchToNewRelease() },
    });

  const switchToNewRelease = registerSW({
    onNeedRefresh: offerUpdate,
    onRegisteredSW(_url, registration) {
      if (!registration) return;
      // Nothing has been typed yet, so a release fetched on an earlier visit can start at once.
      if (registration.waiting) switchToNewRelease();

      // An installed app stays open for weeks, and browsers only look for releases on a page load.
      document.addEventListener('visibilitychange', () => {
        if (document.hidden) return;
        if (registration.waiting) offerUpdate();
        else registration.update().catch(() => {});
      });
    },
  });
}
