const timesheet = {
  title: 'Timesheet',
  load: () => import('../../screens/employee/TimesheetScreen'),
};

export const hoursRoutes = [
  { ...timesheet, name: 'Timesheet', path: 'timesheet' },
  { ...timesheet, name: 'MemberTimesheet', path: 'people/:memberId/timesheet', access: 'approver' },
  {
    name: 'LogHours',
    path: 'log-hours',
    title: 'Log hours',
    form: true,
    load: () => import('../../screens/employee/LogHoursScreen'),
  },
];
