const isShown = element => element.getClientRects().length > 0 && !element.closest('[inert]');

/**
 * A browser moves the focus when it loads a page, but not when the app changes its screen. The
 * function made here does: back to where it was on a screen returned to, or else to the title.
 */
export function createScreenFocus() {
  let visited = [];
  const untilLoaded = new MutationObserver(moveFocus);

  document.addEventListener('focusin', ({ target }) => {
    if (!target.closest('main')) return;
    visited = [...visited.filter(other => other.isConnected && other !== target), target];
  });

  function moveFocus() {
    if (document.querySelector('[aria-modal]')) return untilLoaded.disconnect();
    const titles = [...document.querySelectorAll('h1')];
    for (const title of titles) title.tabIndex = -1;
    const place = [...titles, ...visited].findLast(isShown);
    if (!place) return untilLoaded.observe(document.body, { childList: true, subtree: true });
    untilLoaded.disconnect();
    place.focus({ preventScroll: true });
  }

  return () => requestAnimationFrame(moveFocus);
}
