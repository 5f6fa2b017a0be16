/** A clock that can be moved. It keeps ticking from wherever it was set. */
export function settableClock(start = new Date()) {
  let offset = 0;
  const clock = {
    now: () => new Date(Date.now() + offset),
    set(instant) {
      offset = new Date(instant) - Date.now();
    },
  };
  clock.set(start);
  return clock;
}
