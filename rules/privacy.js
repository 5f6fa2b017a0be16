/** How anyone else's private absence appears: one label, one colour and one shape. */
const ABSENT = Object.freeze({
  label: 'Absent',
  color: '#667085',
  leaveTypeId: null,
  working: false,
});

/**
 * What a viewer sees of a record's type in the calendar, on Home and in overlap lists.
 * Filter on the result, never on the type, so that no filter gives a private type away.
 */
export const appearanceOf = (type, isOwn) =>
  type.private && !isOwn
    ? ABSENT
    : { label: type.name, color: type.color, leaveTypeId: type.id, working: type.kind === 'wfh' };
