export const approvalsRoutes = [
  {
    name: 'Approvals',
    path: 'approvals',
    title: 'Approvals',
    access: 'approver',
    load: () => import('../../screens/approver/ApprovalsScreen'),
  },
  {
    name: 'Deputies',
    path: 'deputies',
    title: 'Deputies',
    access: 'approver',
    load: () => import('../../screens/approver/DeputiesScreen'),
  },
  {
    name: 'MyTeam',
    path: 'team',
    title: 'My team',
    access: 'approver',
    load: () => import('../../screens/approver/MyTeamScreen'),
  },
  {
    name: 'Person',
    path: 'people/:memberId',
    title: 'Person',
    access: 'approver',
    load: () => import('../../screens/approver/PersonScreen'),
  },
  {
    name: 'Inbox',
    path: 'inbox',
    title: 'Inbox',
    load: () => import('../../screens/employee/InboxScreen'),
  },
];
