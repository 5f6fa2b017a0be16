/** The screen and params that show a week: one's own, unless `memberId` is given. */
export const timesheetRoute = (week, memberId) =>
  memberId ? ['MemberTimesheet', { memberId, week }] : ['Timesheet', { week }];
