export const insightsRoutes = [
  {
    name: 'Calendar',
    path: 'calendar',
    title: 'Calendar',
    load: () => import('../../screens/employee/CalendarScreen'),
  },
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reports',
    access: 'approver',
    load: () => import('../../screens/approver/ReportsScreen'),
  },
];
