import { accountRoutes } from './account';
import { adminRoutes } from './admin';
import { approverRoutes } from './approver';
import { authRoutes } from './auth';
import { employeeRoutes } from './employee';

/**
 * Every screen, as `{name, path, title, load, access?, form?}`. A `form` opens over the screen
 * beneath it. `access` is a key of STAGES_BY_ACCESS, and 'member' where it is left out. Home, which
 * nearly every visit needs, comes with the app and so has no `load`.
 */
export const ROUTES = [
  ...authRoutes,
  ...accountRoutes,
  ...employeeRoutes,
  ...approverRoutes,
  ...adminRoutes,
  {
    name: 'NotFound',
    path: '*',
    title: 'Page not found',
    access: 'anyone',
    load: () => import('../../screens/NotFoundScreen'),
  },
];

export const routeNamed = name => ROUTES.find(route => route.name === name);

/** A person is signed out, a newcomer who has no organization yet, or a member. */
export function stageOf({ user, member }) {
  if (member) return 'member';
  return user ? 'newcomer' : 'signedOut';
}

const STAGES_BY_ACCESS = {
  anyone: ['signedOut', 'newcomer', 'member'],
  signedOut: ['signedOut'],
  newcomer: ['newcomer'],
  signedIn: ['newcomer', 'member'],
  member: ['member'],
  // Any member may follow such an address, and is then told that the screen is not for them.
  approver: ['member'],
  admin: ['member'],
};

export const existsAt = (stage, { access = 'member' }) => STAGES_BY_ACCESS[access].includes(stage);
