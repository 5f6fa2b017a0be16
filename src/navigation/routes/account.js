export const accountRoutes = [
  {
    name: 'SecondFactor',
    path: 'sign-in/code',
    title: 'Enter your code',
    access: 'signedOut',
    load: () => import('../../screens/auth/SecondFactorScreen'),
  },
  {
    name: 'ForgottenPassword',
    path: 'forgot-password',
    title: 'Forgotten password',
    access: 'signedOut',
    load: () => import('../../screens/auth/ForgottenPasswordScreen'),
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    title: 'New password',
    access: 'anyone',
    load: () => import('../../screens/auth/ResetPasswordScreen'),
  },
  {
    name: 'Account',
    path: 'account',
    title: 'Account',
    access: 'signedIn',
    load: () => import('../../screens/account/AccountScreen'),
  },
  {
    name: 'Security',
    path: 'security',
    title: 'Security',
    access: 'signedIn',
    load: () => import('../../screens/account/SecurityScreen'),
  },
  {
    name: 'Help',
    path: 'help',
    title: 'Help',
    access: 'signedIn',
    load: () => import('../../screens/account/HelpScreen'),
  },
];
