const measure = (key, title, unit) => ({ key, title, unit, of: figures => figures[key] });

/** What a report counts, in the order that its charts, its table and its CSV all follow. */
export const measuresOf = leaveTypes => [
  ...leaveTypes.map(({ id, name, color }) => ({
    key: id,
    title: name,
    unit: 'days',
    color,
    of: figures => figures.leaveDays[id],
  })),
  measure('sickDays', 'Sick', 'days'),
  measure('homeDays', 'At home', 'days'),
  measure('hours', 'Worked', 'hours'),
  measure('overtimeHours', 'Overtime', 'hours'),
  measure('unapprovedHours', 'Not yet approved', 'hours'),
];
