import { useSyncExternalStore } from 'react';

/** A value outside React that components can follow, for what Redux cannot hold (callbacks). */
export function createSignal(initial) {
  let value = initial;
  const listeners = new Set();
  const get = () => value;
  const subscribe = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return {
    get,
    set(next) {
      value = next;
      listeners.forEach(listener => listener());
    },
    useValue: () => useSyncExternalStore(subscribe, get),
  };
}
