// Where a notice about a week leads.

export const ownWeekPath = isoWeek => `/timesheet?week=${isoWeek}`;

export const memberWeekPath = (memberId, isoWeek) => `/people/${memberId}${ownWeekPath(isoWeek)}`;
