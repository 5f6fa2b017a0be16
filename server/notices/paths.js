// Where notices lead.

export const ownWeekPath = isoWeek => `/timesheet?week=${isoWeek}`;

export const memberWeekPath = (memberId, isoWeek) => `/people/${memberId}${ownWeekPath(isoWeek)}`;

/** `id` is that of a request or a week. */
export const approvalPath = id => `/approvals?item=${id}`;
