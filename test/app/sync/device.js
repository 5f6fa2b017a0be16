import axios, { AxiosError } from 'axios';
import { readOrRecall } from '../../../src/services/lastKnown';
import { woke } from '../../../src/store/connection';
import { deleteEntry, saveEntry, sendEntriesNow } from '../../../src/store/queue/actions';
import { withChanges } from '../../../src/store/queue/changes';
import { selectChanges, selectRefusedChanges } from '../../../src/store/queue/slice';
import { startStore } from '../../../src/store/startStore';
import { standInPhone } from '../support/standInPhone';

const never = () => new Promise(() => {});

/** Ways for a network to treat a request. */
export const delivered = axios.getAdapter('fetch');
export const lost = config => Promise.reject(new AxiosError('Lost', 'ERR_NETWORK', config));
export const unanswered = config =>
  delivered(config)
    .catch(() => {})
    .then(() => lost(config));

const USUAL_DAY = {
  date: '2027-01-11',
  start: '08:00',
  end: '16:30',
  breakMinutes: 30,
  location: 'office',
};

/** The app's real store on a stand-in phone, with no screens. Set `network` to disturb it. */
export async function startDevice(server, { token }, parts) {
  const phone = standInPhone({ serverUrl: server.url, token, ...parts });
  let running;

  const device = {
    phone,
    network: delivered,
    dispatch: action => running.store.dispatch(action),
    select: selector => selector(running.store.getState()),

    save: (values, entry) =>
      device.dispatch(saveEntry({ values: { ...USUAL_DAY, ...entry, ...values }, entry })),
    delete: entry => device.dispatch(deleteEntry(entry)),
    send: () => device.dispatch(sendEntriesNow()),
    refused: () => device.select(selectRefusedChanges),

    /** What its timesheet would show. */
    async entries(isoWeek = '2027-W02') {
      const { data } = await device.dispatch(readOrRecall({ url: `/weeks/${isoWeek}` }));
      return withChanges(data ?? {}, device.select(selectChanges));
    },

    reconnect() {
      device.network = delivered;
      device.dispatch(woke());
      return device.send();
    },

    /** Like a killed process, it gets no further with the network or the storage. */
    stop() {
      running?.stop();
      running = null;
    },

    async restart() {
      device.stop();
      let alive = true;
      const whileAlive =
        call =>
        async (...args) =>
          alive ? call(...args).finally(() => alive || never()) : never();
      const storage = Object.fromEntries(
        Object.entries(phone.storage).map(([name, call]) => [name, whileAlive(call)]),
      );
      const { store, started, stop } = startStore({
        ...phone,
        storage,
        httpAdapter: whileAlive(config => device.network(config)),
      });
      running = {
        store,
        stop() {
          alive = false;
          stop();
        },
      };
      await started;
    },
  };

  await device.restart();
  return device;
}
