export const shellRoutes = [
  { name: 'Home', path: '', title: 'Home' },
  {
    name: 'More',
    path: 'more',
    title: 'More',
    load: () => import('../../screens/employee/MoreScreen'),
  },
  {
    name: 'NeedsAttention',
    path: 'needs-attention',
    title: 'Needs attention',
    load: () => import('../../screens/employee/NeedsAttentionScreen'),
  },
  {
    name: 'SignIn',
    path: 'sign-in',
    title: 'Sign in',
    access: 'signedOut',
    load: () => import('../../screens/auth/SignInScreen'),
  },
  {
    name: 'SignUp',
    path: 'sign-up',
    title: 'Create your account',
    access: 'signedOut',
    load: () => import('../../screens/auth/SignUpScreen'),
  },
  {
    name: 'NotFound',
    path: '*',
    title: 'Page not found',
    access: 'anyone',
    load: () => import('../../screens/NotFoundScreen'),
  },
];
