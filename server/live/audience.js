import { LIVE_KINDS, SIGNED_OUT_CLOSE_CODE } from '@awaybook/rules/liveKinds';
import { identify } from '../access/caller.js';

const TRY_AGAIN_CLOSE_CODE = 1013;

/** This process's open sockets, found by the id of their user, member or organization. */
export function createAudience({ db, clock }) {
  const listeners = new Set();
  const listenersById = new Map();

  function file(listener, caller) {
    for (const id of listener.ids) {
      listenersById.get(id).delete(listener);
      if (listenersById.get(id).size === 0) listenersById.delete(id);
    }
    listener.ids = [caller?.user, caller?.member, caller?.org].filter(Boolean).map(({ id }) => id);
    for (const id of listener.ids) {
      listenersById.set(id, (listenersById.get(id) ?? new Set()).add(listener));
    }
  }

  async function recheck(listener) {
    try {
      const caller = await identify(db, listener.token, clock.now());
      if (listeners.has(listener)) file(listener, caller);
      if (!caller.user) listener.socket.close(SIGNED_OUT_CLOSE_CODE);
    } catch {
      listener.socket.close(TRY_AGAIN_CLOSE_CODE);
    }
  }

  async function flush(listener) {
    const kinds = [...listener.unsent];
    listener.unsent.clear();
    // A change to who someone is may have ended their sign-in or their membership.
    if (kinds.includes('me')) await recheck(listener);
    listener.socket.send(JSON.stringify({ kinds }));
  }

  // One action makes several announcements, which leave as one message.
  function tell(listener, kinds) {
    if (listener.unsent.size === 0) setImmediate(flush, listener);
    for (const kind of kinds) listener.unsent.add(kind);
  }

  return {
    add(socket, token, caller) {
      const listener = { socket, token, ids: [], unsent: new Set() };
      listeners.add(listener);
      file(listener, caller);
      socket.once('close', () => {
        listeners.delete(listener);
        file(listener, null);
      });
    },
    deliver: ({ to, kinds }) => listenersById.get(to)?.forEach(listener => tell(listener, kinds)),
    refreshAll: () => listeners.forEach(listener => tell(listener, LIVE_KINDS)),
    /** Sign-ins expire and leaving dates pass with no announcement. */
    async recheckAll() {
      for (const listener of [...listeners]) await recheck(listener);
    },
  };
}
