import { MOST_APPROVED_AT_ONCE } from '@awaybook/rules/schemas/approvals';
import { useState } from 'react';
import { keyOf } from './asSeen';

/** Which of the items in the list are ticked, to be approved together. */
export function useTicks(items) {
  const [keys, setKeys] = useState([]);
  const has = item => keys.includes(keyOf(item));
  const ticked = items.filter(has);
  const tickOnly = chosen => setKeys(chosen.slice(0, MOST_APPROVED_AT_ONCE).map(keyOf));
  return {
    ticked,
    has,
    all: ticked.length === Math.min(items.length, MOST_APPROVED_AT_ONCE),
    set: (item, on) => tickOnly(on ? [...ticked, item] : ticked.filter(each => each !== item)),
    setAll: on => tickOnly(on ? items : []),
  };
}
