export const requestsRoutes = [
  {
    name: 'Requests',
    path: 'requests',
    title: 'My requests',
    load: () => import('../../screens/employee/RequestsScreen'),
  },
  {
    name: 'Request',
    path: 'requests/:id',
    title: 'Request',
    load: () => import('../../screens/employee/RequestScreen'),
  },
  {
    name: 'RequestLeave',
    path: 'request-leave',
    title: 'Request leave',
    form: true,
    load: () => import('../../screens/employee/RequestLeaveScreen'),
  },
  {
    name: 'ReportSick',
    path: 'report-sick',
    title: 'Report sick',
    form: true,
    load: () => import('../../screens/employee/ReportSickScreen'),
  },
];
