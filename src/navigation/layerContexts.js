import { createContext } from 'react';

/** Whether nothing but forms lie over the screen. */
export const InFront = createContext(true);

/** The function that takes a finished form out of sight, ahead of the far slower navigators. */
export const StepAside = createContext(null);
