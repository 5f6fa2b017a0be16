import { useEffect, useState } from 'react';

/**
 * Like React.lazy, whose fallback would stay for 300 ms even when the module arrives in 10. `name`
 * is the export to draw, and `preload()` on the result fetches it ahead of its first use.
 */
export function lazyComponent(load, { name = 'default', fallback = null } = {}) {
  let loaded;
  const preload = async () => (loaded = await load());

  function Lazy(props) {
    const [{ [name]: Component, failure }, setOutcome] = useState(loaded ?? {});
    useEffect(() => {
      preload().then(setOutcome, error =>
        setOutcome({ failure: Object.assign(error, { notLoaded: true }) }),
      );
    }, []);

    if (failure) throw failure;
    return Component ? <Component {...props} /> : fallback;
  }
  return Object.assign(Lazy, { preload });
}
