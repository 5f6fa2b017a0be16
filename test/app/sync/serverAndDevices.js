/* eslint-env jest */
import { sharedRealServer } from '../support/realServer';
import { startDevice } from './device';

/** One real server for a test file. Its `device(person)`s are stopped after each test. */
export function serverAndDevices() {
  const devices = [];
  const server = sharedRealServer();
  server.device = async (person, parts) => {
    devices.push(await startDevice(server, person, parts));
    return devices.at(-1);
  };
  afterEach(() => devices.splice(0).forEach(device => device.stop()));
  return server;
}

export const entriesOnServer = async (person, isoWeek = '2027-W02') =>
  (await person.get(`/weeks/${isoWeek}`)).entries;
