import { wrongSignIn } from '@awaybook/rules/errors/account';
import { signInSchema } from '@awaybook/rules/schemas/account';
import { parseOrRefuse } from '@awaybook/rules/schemas/parse';
import { randomUUID } from 'node:crypto';
import { hasReviewer, TODAY } from './bakery';

const ORGANIZATION = {
  id: randomUUID(),
  name: 'Bakery',
  timeZone: 'Europe/Berlin',
  workDays: [1, 2, 3, 4, 5],
  dailyHours: 8,
  leaveYearStartMonth: 1,
  timeBankFrom: null,
};

export const signInRoutes = {
  'POST /auth/sign-in'({ members, sessions }, { body }) {
    const { email, password } = parseOrRefuse(signInSchema, body);
    const member = members.find(each => each.email === email && each.password === password);
    if (!member) throw wrongSignIn();
    const token = randomUUID();
    sessions.set(token, member);
    return { token };
  },

  'POST /auth/sign-out'({ sessions, token }) {
    sessions.delete(token);
  },

  'GET /me': ({ caller: { id, name, email, role } }) => ({
    user: { id, name, email },
    member: { id, name, email, role, active: true },
    organization: ORGANIZATION,
    alone: false,
    needsReviewer: hasReviewer({ role }),
    today: TODAY,
    secondsLeftToday: 13 * 60 * 60,
    supportUrl: null,
  }),
};
