import { oneAtATime } from '../../utils/oneAtATime';

const channel = new BroadcastChannel('awaybook');

/** Lets the tabs of one browser, which share a storage and a sign-in, work together. */
export const tabs = {
  tell: message => channel.postMessage(message),

  listen(listener) {
    const onMessage = event => listener(event.data);
    channel.addEventListener('message', onMessage);
    return () => channel.removeEventListener('message', onMessage);
  },

  // Browsers offer locks only over HTTPS. Without one a change may be sent twice, which is safe.
  takeTurn: navigator.locks ? task => navigator.locks.request('awaybook', task) : oneAtATime(),
};
