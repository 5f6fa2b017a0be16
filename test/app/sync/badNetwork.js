import { delivered, lost } from './device';

export const FATES = [
  ...Array(6).fill('delivered'),
  'requestLost',
  'answerLost',
  'repeated',
  'repeatedLate',
  'requestLate',
  'answerLate',
];

/** A network on which `nextFate()` decides what becomes of each request. */
export function badNetwork(nextFate) {
  const lateRequests = [];
  const lateAnswers = [];
  const underWay = [];
  let onHold = () => {};
  let mended = false;

  function toServer(config) {
    underWay.push(delivered(config));
    return underWay.at(-1);
  }
  const unheard = config => toServer(config).catch(() => {});

  const hold = () =>
    new Promise(resolve => {
      lateAnswers.push(resolve);
      onHold();
    });

  const ways = {
    delivered: toServer,
    requestLost: lost,
    answerLost: config => unheard(config).then(() => lost(config)),
    repeated: async config => (await Promise.all([toServer(config), unheard(config)]))[0],
    repeatedLate(config) {
      lateRequests.push(config);
      return toServer(config);
    },
    // The device has given up on it long before it arrives.
    requestLate(config) {
      lateRequests.push(config);
      return lost(config);
    },
    // The story waits for its reads, so only the answers to writes can be held.
    answerLate: config =>
      toServer(config).finally(() => mended || config.method === 'get' || hold()),
  };

  /** Lets all that was held up arrive, the newest request first. */
  async function release() {
    lateAnswers.splice(0).forEach(arrive => arrive());
    for (const config of lateRequests.splice(0).reverse()) await unheard(config);
  }

  return {
    carry: config => ways[mended ? 'delivered' : nextFate()](config),
    holdsAnAnswer: () => lateAnswers.length > 0 || new Promise(resolve => (onHold = resolve)),
    release,
    async mend() {
      mended = true;
      await release();
      await Promise.allSettled(underWay);
    },
  };
}
