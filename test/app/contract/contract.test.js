/* eslint-env jest */
// One suite for the real server and for the fake that the screen tests use, so they can't drift.
import { createOrganization } from '../../support/people';
import { axiosCaller } from '../support/axiosCaller';
import { createFakeApi } from '../support/fakeApi';
import { sharedRealServer } from '../support/realServer';
import { entriesContract } from './entries';
import { requestsContract } from './requests';
import { signInContract } from './signIn';
import { weeksContract } from './weeks';

function holdsToTheContract(createApi) {
  const given = {};
  beforeEach(async () => {
    const api = await createApi();
    const callerFor = person => axiosCaller(api, person);
    Object.assign(given, {
      callerFor,
      admin: callerFor(api.admin),
      ben: callerFor(api.ben),
      types: api.types,
    });
  });
  describe('sign-in', () => signInContract(given));
  describe('entries', () => entriesContract(given));
  describe('weeks', () => weeksContract(given));
  describe('requests', () => requestsContract(given));
}

describe('the fake API', () => holdsToTheContract(createFakeApi));

describe('the real server', () => {
  const server = sharedRealServer();

  holdsToTheContract(async () => {
    const { admin, types, join } = await createOrganization(server, { allowance: 20 });
    return { serverUrl: server.url, admin, types, ben: await join('Ben Miller') };
  });
});
