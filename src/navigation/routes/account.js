export const accountRoutes = [
  {
    name: 'Account',
    path: 'account',
    title: 'Account',
    load: () => import('../../screens/account/AccountScreen'),
  },
  {
    name: 'Security',
    path: 'security',
    title: 'Security',
    load: () => import('../../screens/account/SecurityScreen'),
  },
  {
    name: 'Help',
    path: 'help',
    title: 'Help',
    load: () => import('../../screens/account/HelpScreen'),
  },
].map(route => ({ ...route, access: 'signedIn' }));
