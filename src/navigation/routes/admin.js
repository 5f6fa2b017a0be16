export const adminRoutes = [
  {
    name: 'LeaveTypes',
    path: 'settings/leave-types',
    title: 'Leave types',
    load: () => import('../../screens/admin/LeaveTypesScreen'),
  },
  {
    name: 'ImportMembers',
    path: 'settings/import',
    title: 'Import a spreadsheet',
    load: () => import('../../screens/admin/ImportMembersScreen'),
  },
  {
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    load: () => import('../../screens/admin/SettingsScreen'),
  },
  {
    name: 'Members',
    path: 'settings/members',
    title: 'Members',
    load: () => import('../../screens/admin/MembersScreen'),
  },
  {
    name: 'Teams',
    path: 'settings/teams',
    title: 'Teams',
    load: () => import('../../screens/admin/TeamsScreen'),
  },
  {
    name: 'Holidays',
    path: 'settings/holidays',
    title: 'Holidays',
    load: () => import('../../screens/admin/HolidaysScreen'),
  },
  {
    name: 'Organization',
    path: 'settings/organization',
    title: 'Organization',
    load: () => import('../../screens/admin/OrganizationScreen'),
  },
].map(route => ({ ...route, access: 'admin' }));
