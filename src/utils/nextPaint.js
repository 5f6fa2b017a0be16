// An app that is out of sight paints nothing.
const LONGEST_WAIT_MS = 250;

/** Resolves once what has been rendered so far is on the screen. */
export const nextPaint = () =>
  new Promise(resolve => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, LONGEST_WAIT_MS);
  });
