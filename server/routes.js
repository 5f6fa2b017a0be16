import { routes as account } from './account/routes.js';
import { routes as approvals } from './approvals/routes.js';
import { routes as auth } from './auth/routes.js';
import { routes as balances } from './balances/routes.js';
import { routes as calendar } from './calendar/routes.js';
import { routes as deputies } from './deputies/routes.js';
import { routes as entries } from './entries/routes.js';
import { routes as health } from './health/routes.js';
import { routes as holidays } from './holidays/routes.js';
import { routes as imports } from './imports/routes.js';
import { routes as invites } from './invites/routes.js';
import { routes as leaveTypes } from './leaveTypes/routes.js';
import { routes as members } from './members/routes.js';
import { routes as myTeam } from './myTeam/routes.js';
import { routes as notices } from './notices/routes.js';
import { routes as organizations } from './organizations/routes.js';
import { routes as reports } from './reports/routes.js';
import { routes as requests } from './requests/routes.js';
import { routes as teams } from './teams/routes.js';
import { routes as twoFactor } from './twoFactor/routes.js';
import { routes as weeks } from './weeks/routes.js';
import { routes as workPatterns } from './workPatterns/routes.js';

export const routes = [
  health,
  auth,
  twoFactor,
  account,
  organizations,
  invites,
  imports,
  members,
  teams,
  workPatterns,
  holidays,
  deputies,
  leaveTypes,
  balances,
  requests,
  entries,
  weeks,
  approvals,
  myTeam,
  notices,
  calendar,
  reports,
].flat();
