import { mailedResetLink, trySignIn } from '../support/signIn.js';
import { addressFor, signUp, TEST_PASSWORD as password } from '../support/people.js';
import { authenticatorCode, setUpTwoFactor } from '../support/twoFactor.js';
import { ACCOUNTS, ADMIN, EVERYONE, MEMBERS } from './callers.js';

const withTwoFactor = async ({ server }) => setUpTwoFactor(server, await signUp(server));

async function challenged(stage) {
  const account = await withTwoFactor(stage);
  const { challenge } = (await trySignIn(stage.server, account)).body;
  return { data: { challenge, code: account.backupCodes[0] } };
}

async function invited({ server, admin, later }) {
  const as = await signUp(server);
  const { code } = await admin.post('/invites', { email: as.email });
  later(member => member?.id && admin.try.patch(`/members/${member.id}`, { active: false }));
  return { as, data: { code } };
}

const byNewAccount =
  dataOf =>
  async ({ server }) => ({ as: await signUp(server), data: dataOf?.() });
const byTwoFactorAccount = async stage => ({ as: await withTwoFactor(stage), data: { password } });

export const accountExamples = {
  'GET /health': [EVERYONE],
  'POST /auth/sign-up': [
    EVERYONE,
    () => ({ data: { name: 'Nia', email: addressFor('Nia'), password } }),
  ],
  'POST /auth/sign-in': [EVERYONE, ({ owner }) => ({ data: { email: owner.email, password } })],
  'POST /auth/2fa': [EVERYONE, challenged],
  'POST /auth/2fa/email': [EVERYONE, challenged],
  'POST /auth/forgot-password': [
    EVERYONE,
    async ({ server }) => ({ data: { email: (await signUp(server)).email } }),
  ],
  'POST /auth/reset-password': [
    EVERYONE,
    async ({ server }) => {
      const account = await signUp(server);
      await server.anonymous.post('/auth/forgot-password', { email: account.email });
      const token = new URL(await mailedResetLink(server, account)).searchParams.get('token');
      return { data: { token, password } };
    },
  ],
  'POST /invites/preview': [EVERYONE, invited],

  'POST /invites/accept': [ACCOUNTS, invited],
  'POST /auth/sign-out': [ACCOUNTS, byNewAccount()],
  'GET /two-factor': [ACCOUNTS],
  'POST /two-factor': [ACCOUNTS, byNewAccount(() => ({ password }))],
  'POST /two-factor/confirm': [
    ACCOUNTS,
    async ({ server }) => {
      const as = await signUp(server);
      const { setupKey } = await as.post('/two-factor', { password });
      return { as, data: { code: authenticatorCode(server, setupKey) } };
    },
  ],
  'POST /two-factor/backup-codes': [ACCOUNTS, byTwoFactorAccount],
  'POST /two-factor/turn-off': [ACCOUNTS, byTwoFactorAccount],
  'GET /me': [ACCOUNTS],
  'GET /account': [ACCOUNTS],
  'PATCH /account': [ACCOUNTS, () => ({ data: { emailNotices: true } })],
  'POST /account/email': [ACCOUNTS, byNewAccount(() => ({ password, email: addressFor('Nia') }))],
  'POST /account/password': [
    ACCOUNTS,
    byNewAccount(() => ({ password, newPassword: `${password}!` })),
  ],
  'POST /account/sign-out-others': [ACCOUNTS, byNewAccount()],
  'GET /account/deletion': [ACCOUNTS],
  'POST /account/deletion': [ACCOUNTS, byNewAccount(() => ({ password }))],
  'GET /time-zones': [ACCOUNTS],
  'GET /organizations/former': [ACCOUNTS],
  'POST /organizations': [
    ACCOUNTS,
    byNewAccount(() => ({
      name: 'Mill',
      timeZone: 'Europe/Oslo',
      workDays: [1, 2],
      dailyHours: 8,
    })),
  ],

  'GET /admins': [MEMBERS],
  'GET /members/:id/two-factor': [ADMIN, ({ memberId }) => ({ id: memberId })],
  'DELETE /members/:id/two-factor': [
    ADMIN,
    async stage => {
      await setUpTwoFactor(stage.server, stage.owner);
      stage.later(() => stage.admin.try.delete(`/members/${stage.memberId}/two-factor`));
      return { id: stage.memberId };
    },
  ],
};
