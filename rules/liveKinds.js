/** The kinds of record that a live update can ask the app to read again. */
export const LIVE_KINDS = [
  'me',
  'members',
  'teams',
  'invites',
  'holidays',
  'leaveTypes',
  'requests',
  'balances',
  'weeks',
  'approvals',
  'calendar',
  'reports',
  'notices',
  'deputies',
];

/** The code with which the live socket closes when its sign-in is no longer valid. */
export const SIGNED_OUT_CLOSE_CODE = 4401;
