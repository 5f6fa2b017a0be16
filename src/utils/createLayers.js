import { useEffect, useState } from 'react';
import { createSignal } from './createSignal';

/** A pile of layers, such as open sheets. The one mounted last lies on top. */
export function createLayers() {
  const open = createSignal([]);
  let lastId = 0;
  return {
    useIsEmpty: () => open.useValue().length === 0,

    /** Joins the pile while mounted, and says whether this layer is the top one. */
    useIsTop() {
      const [id] = useState(() => ++lastId);
      useEffect(() => {
        open.set([...open.get(), id]);
        return () => open.set(open.get().filter(other => other !== id));
      }, [id]);
      return open.useValue().every(other => other <= id);
    },
  };
}
