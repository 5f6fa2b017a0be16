export const balancesRoutes = [
  {
    name: 'Balance',
    path: 'balances/:leaveTypeId',
    title: 'Balance',
    load: () => import('../../screens/employee/BalanceScreen'),
  },
  {
    name: 'TimeBank',
    path: 'time-bank',
    title: 'Time bank',
    load: () => import('../../screens/employee/TimeBankScreen'),
  },
  {
    name: 'LeaveTypes',
    path: 'settings/leave-types',
    title: 'Leave types',
    access: 'admin',
    load: () => import('../../screens/admin/LeaveTypesScreen'),
  },
  {
    name: 'ImportMembers',
    path: 'settings/import',
    title: 'Import a spreadsheet',
    access: 'admin',
    load: () => import('../../screens/admin/ImportMembersScreen'),
  },
];
