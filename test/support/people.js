import { randomBytes } from 'node:crypto';
import { apiClient } from '../../dev/apiClient.js';

export const TEST_PASSWORD = 'rye flour at dawn';

export const addressFor = name =>
  `${name
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .slice(0, 12)}.${randomBytes(3).toString('hex')}@example.com`;

/** A new account with no organization: an API client with its name, email and password. */
export async function signUp(server, { name = 'Nora Newcomer', email = addressFor(name) } = {}) {
  const account = { name, email, password: TEST_PASSWORD };
  const { token } = await server.anonymous.post('/auth/sign-up', account);
  return { ...apiClient(server.url, token), ...account };
}

/** The same where signing up is not the point. A server in this process skips the slow hash. */
async function newAccount(server, name) {
  if (!server.addAccount) return signUp(server, { name });
  const account = { name, email: addressFor(name), password: TEST_PASSWORD };
  const { token } = await server.addAccount(account);
  return { ...apiClient(server.url, token), ...account };
}

const TYPE_NAMES = {
  annual: 'Annual leave',
  sick: 'Sick leave',
  home: 'Work from home',
  unpaid: 'Unpaid leave',
  lieu: 'Time off in lieu',
};

export async function typeIdsOf(member) {
  const { items } = await member.get('/leave-types');
  const idOf = name => items.find(type => type.name === name).id;
  return Object.fromEntries(Object.entries(TYPE_NAMES).map(([key, name]) => [key, idOf(name)]));
}

/**
 * An organization made through the API: { admin, types, join }. Each person is an API client whose
 * `id` is their member id, and `types` holds the ids of the starting leave types.
 */
export async function createOrganization(
  server,
  { allowance, adminName = 'Ada Baker', ...settings } = {},
) {
  const founder = await newAccount(server, adminName);
  const organization = await founder.post('/organizations', {
    name: 'Bakery',
    timeZone: 'Europe/Berlin',
    workDays: [1, 2, 3, 4, 5],
    dailyHours: 8,
    ...settings,
  });
  const [me, types] = await Promise.all([founder.get('/me'), typeIdsOf(founder)]);
  const admin = { ...founder, id: me.member.id };
  if (allowance)
    await admin.patch(`/leave-types/${types.annual}`, { yearlyAllowanceDays: allowance });

  /** Invites someone and has them accept. `details` are further fields of their member record. */
  async function join(name, { role = 'employee', ...details } = {}) {
    const person = await newAccount(server, name);
    const { code } = await admin.post('/invites', { email: person.email, role });
    const { id } = await person.post('/invites/accept', { code });
    if (Object.keys(details).length > 0) await admin.patch(`/members/${id}`, details);
    return { ...person, id };
  }

  return { organization, admin, types, join };
}
