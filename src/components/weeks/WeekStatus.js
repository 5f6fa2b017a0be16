import { Status } from '../ui/Status';

export const WEEK_STATUSES = {
  draft: { label: 'Not submitted', tone: 'neutral' },
  submitted: { label: 'Waiting', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

export const WeekStatus = ({ status }) => <Status {...WEEK_STATUSES[status]} />;
