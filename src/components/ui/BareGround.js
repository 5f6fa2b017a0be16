import { createContext } from 'react';

/** True directly on a page's grey, and false within a card or a sheet. */
export const BareGround = createContext(false);
