import { STATUS_LABELS } from '@awaybook/rules/requests/wording';
import { Status } from '../ui/Status';

const TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
  cancel_requested: 'warning',
};

export function RequestStatus({ request: { kind, status, endDate } }) {
  // Nobody approves sickness, so the word would mislead.
  if (kind === 'sick' && status === 'approved') {
    return <Status label="Reported" tone={endDate ? 'success' : 'info'} />;
  }
  return <Status label={STATUS_LABELS[status]} tone={TONES[status]} />;
}
