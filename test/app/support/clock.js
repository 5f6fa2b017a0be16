/* eslint-env jest */

const EVERYTHING_BUT_THE_DATE = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Sets the phone's clock, which runs on from there. Timers stay real, like the network. */
export const setPhoneClock = (now = '2027-01-15T10:00:00Z') =>
  jest.useFakeTimers({
    now: new Date(now),
    advanceTimers: true,
    doNotFake: EVERYTHING_BUT_THE_DATE,
  });
