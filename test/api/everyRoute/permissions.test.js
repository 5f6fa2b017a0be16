// Every route against every kind of caller. Who may make each call is listed in test/routes.
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { apiClient } from '../../../dev/apiClient.js';
import { startSession } from '../../../server/auth/sessions.js';
import { sql } from '../../../server/db/sql.js';
import { ACCOUNTS, EVERYONE, MEMBERS } from '../../routes/callers.js';
import { stageWithEveryKindOfCaller } from '../../routes/cast.js';
import { examples } from '../../routes/examples.js';
import { serverForThisFile } from '../../support/api.js';

const server = serverForThisFile();

const succeeded = ({ status }) => status < 300;
const idsIn = value => JSON.stringify(value).match(/[0-9a-f]{8}-[0-9a-f-]{27}/g) ?? [];

function assertAnswer(caller, answer, isRight) {
  assert.ok(isRight, `${caller} got ${answer.status} ${JSON.stringify(answer.body).slice(0, 300)}`);
}

/** A 404, or where several are decided at once, a 404 for each. */
const isNotFound = ({ status, body }) =>
  status === 404 || body.results?.every(({ error }) => error?.status === 404);

describe('within an organization', () => {
  let stage;
  let foreign;
  before(async () => {
    stage = await stageWithEveryKindOfCaller(server);
    foreign = await stageWithEveryKindOfCaller(server);
  });

  async function assertOthersAreRefused({ allowed, prepare, send }) {
    const call = await prepare(stage);
    for (const caller of ['signedOut', 'newcomer', 'leaver', ...MEMBERS]) {
      if (allowed.includes(caller)) continue;
      const answer = await send(stage[caller], call);
      assertAnswer(caller, answer, answer.status === (caller === 'signedOut' ? 401 : 403));
    }
    const answer = await send(foreign.admin, call);
    const seesOnlyTheirOwn = succeeded(answer) && !idsIn(answer.body).includes(stage.memberId);
    assertAnswer(
      'the outsider',
      answer,
      idsIn(call).length > 0 ? isNotFound(answer) : seesOnlyTheirOwn,
    );
    await Promise.all([stage.tidy(), foreign.tidy(answer.body)]);
  }

  async function assertForeignIdsAreNotFound({ fields, prepare, send }, foreignCall) {
    const call = await prepare(stage);
    for (const field of fields.filter(
      key => key !== 'id' && idsIn([call.data?.[key]]).length > 0,
    )) {
      const answer = await send(stage.admin, {
        ...call,
        data: { ...call.data, [field]: foreignCall.data[field] },
      });
      assertAnswer(`a foreign ${field}`, answer, isNotFound(answer));
    }
    await stage.tidy();
  }

  for (const example of examples.filter(({ allowed }) => !allowed.includes('newcomer'))) {
    test(`${example.name} is for ${example.allowed.join(', ')}`, async () => {
      const foreignCall = await example.prepare(foreign);
      await assertForeignIdsAreNotFound(example, foreignCall);
      await assertOthersAreRefused(example);

      for (const caller of example.allowed) {
        const answer = await example.send(stage[caller], await example.prepare(stage));
        await stage.tidy(answer.body);
        assertAnswer(caller, answer, succeeded(answer));
      }
    });
  }
});

describe('about one’s own account', () => {
  let stage;
  before(async () => {
    const { admin: outsider } = await stageWithEveryKindOfCaller(server);
    stage = { ...(await stageWithEveryKindOfCaller(server)), outsider };
  });

  // Some of these calls end sign-ins, so each is made with a new one.
  async function signInAfresh(caller) {
    const user = await server.db.one(
      sql`select id from users where email = ${stage[caller].email}`,
    );
    const { token } = await startSession({ db: server.db, now: server.clock.now() }, user.id);
    return Object.assign(stage[caller], apiClient(server.url, token));
  }

  for (const { name, allowed, prepare, send } of examples.filter(each =>
    each.allowed.includes('newcomer'),
  )) {
    test(`${name} is for ${allowed === EVERYONE ? 'everyone' : 'anyone signed in'}`, async () => {
      await server.db.run(sql`delete from rate_limits`);
      const call = await prepare(stage);
      const signedOut = await send(stage.signedOut, call);
      assertAnswer(
        'signedOut',
        signedOut,
        allowed === EVERYONE ? succeeded(signedOut) : signedOut.status === 401,
      );
      if (allowed === ACCOUNTS) {
        const answer = await send(call.as ?? (await signInAfresh('owner')), call);
        assertAnswer('the account', answer, succeeded(answer));
      }

      // With nothing in the body, everyone else gets as far as being asked for it.
      for (const caller of ACCOUNTS) {
        const answer = await send(await signInAfresh(caller), {});
        assertAnswer(caller, answer, succeeded(answer) || answer.body.error.code === 'invalid');
      }
      await signInAfresh('admin');
    });
  }
});
