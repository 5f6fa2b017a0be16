import isEqual from 'fast-deep-equal/es6/react';
import { memo, useInsertionEffect, useRef, useState } from 'react';

const isHandler = (name, value) => typeof value === 'function' && /^on[A-Z]/.test(name);

/**
 * Like `memo`, for a costly component whose props are made anew at every render. They are compared
 * by value, and each `onSomething` is replaced by a lasting function that calls the latest one.
 */
export function memoByValue(Component) {
  const Memoized = memo(Component, isEqual);

  return function ByValue(props) {
    const latest = useRef(props);
    const [handlers] = useState({});
    // Before the component's own layout effects, which may call a handler.
    useInsertionEffect(() => {
      latest.current = props;
    });

    const lasting = { ...props };
    for (const name in props) {
      if (!isHandler(name, props[name])) continue;
      lasting[name] = handlers[name] ??= (...args) => latest.current[name]?.(...args);
    }
    return <Memoized {...lasting} />;
  };
}
