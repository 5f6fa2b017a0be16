const look = (label, icon, tone = 'neutral') => ({ label, icon, tone });

const LOOKS = {
  requested: look('Requested', 'send'),
  reported: look('Reported', 'send'),
  recorded: look('Recorded', 'edit-3', 'success'),
  booked: look('Booked', 'check', 'success'),
  submitted: look('Submitted', 'send'),
  withdrawn: look('Withdrawn', 'corner-up-left'),
  approved: look('Approved', 'check', 'success'),
  rejected: look('Rejected', 'x', 'danger'),
  reopened: look('Reopened', 'unlock', 'warning'),
  cancelled: look('Cancelled', 'slash'),
  cancellationRequested: look('Cancellation requested', 'send'),
  cancellationWithdrawn: look('Cancellation withdrawn', 'corner-up-left'),
  cancellationRejected: look('Cancellation rejected', 'x', 'danger'),
  replaced: look('Replaced with new dates', 'repeat'),
  recovered: look('Marked recovered', 'smile'),
  extended: look('Expected end moved', 'calendar'),
  gaveBack: look('Leave days given back', 'rotate-ccw', 'success'),
  keptAsLeave: look('Days kept as leave', 'x', 'danger'),
  recounted: look('Days recounted', 'refresh-cw'),
  retargeted: look('Target changed', 'refresh-cw'),
  entryAdded: look('Entry added', 'plus'),
  entryChanged: look('Entry changed', 'edit-3'),
  entryDeleted: look('Entry deleted', 'trash-2'),
};

// An app that is older than its server may meet an action that it does not know.
export const lookOfAction = action => LOOKS[action] ?? look('Changed', 'edit-3');
