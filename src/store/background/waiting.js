import { isAnyOf } from '@reduxjs/toolkit';
import { connectionFound, woke } from '../connection';

const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 15_000;

/** Doubles with each failure. The random part keeps devices from all returning at once. */
const pauseAfter = failures =>
  Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS) * (0.75 + Math.random() / 4);

/** Waits before another try, but no longer than until there is new hope. */
export const backOff = (listener, failures) =>
  listener.take(isAnyOf(woke, connectionFound), pauseAfter(failures));
