import { registerSW } from 'virtual:pwa-register';
import { showToast } from '../src/components/ui/toast';

/**
 * Installs the service worker that lets the app start offline. A new release is fetched in the
 * background and starts once every tab has closed, or sooner if the person accepts the offer.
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
      // An installed app stays open for weeks, and browsers only look for releases on a page load.
      document.addEventListener('visibilitychange', () => {
        if (document.hidden) return;
        if (registration.waiting) offerUpdate();
        else registration.update().catch(() => {});
      });
    },
  });
}
