export const approverRoutes = [
  {
    name: 'MemberTimesheet',
    path: 'people/:memberId/timesheet',
    title: 'Timesheet',
    load: () => import('../../screens/employee/TimesheetScreen'),
  },
  {
    name: 'Approvals',
    path: 'approvals',
    title: 'Approvals',
    load: () => import('../../screens/approver/ApprovalsScreen'),
  },
  {
    name: 'Deputies',
    path: 'deputies',
    title: 'Deputies',
    load: () => import('../../screens/approver/DeputiesScreen'),
  },
  {
    name: 'MyTeam',
    path: 'team',
    title: 'My team',
    load: () => import('../../screens/approver/MyTeamScreen'),
  },
  {
    name: 'Person',
    path: 'people/:memberId',
    title: 'Person',
    load: () => import('../../screens/approver/PersonScreen'),
  },
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reports',
    load: () => import('../../screens/approver/ReportsScreen'),
  },
].map(route => ({ ...route, access: 'approver' }));
