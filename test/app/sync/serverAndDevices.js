/* eslint-env jest */
import { startRealServer } from '../support/realServer';
import { startDevice } from './device';

/** One real server for a test file. Its `device(person)`s are stopped after each test. */
export function serverAndDevices() {
  const devices = [];
  const server = {
    async device(person, parts) {
      devices.push(await startDevice(server, person, parts));
      return devices.at(-1);
    },
  };
  beforeAll(async () => {
    Object.assign(server, await startRealServer());
  });
  afterEach(() => devices.splice(0).forEach(device => device.stop()));
  afterAll(() => server.stop());
  return server;
}

export const entriesOnServer = async (person, isoWeek = '2027-W02') =>
  (await person.get(`/weeks/${isoWeek}`)).entries;
