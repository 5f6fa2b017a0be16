import { DEFAULT_POLICY } from '@awaybook/rules/balances/policies';

const point = (icon, summary, fields) => ({
  icon,
  summary,
  type: {
    kind: 'leave',
    source: 'allowance',
    requiresApproval: true,
    deductsBalance: Boolean(fields.yearlyAllowanceDays),
    private: false,
    ...DEFAULT_POLICY,
    ...fields,
  },
});

/** Ready-made types to start from. They are suggestions, not any country's law. */
export const STARTING_POINTS = [
  point('smile', 'Private, with no limit', {
    name: 'Parental leave',
    color: '#DD2590',
    private: true,
  }),
  point('feather', 'Private, 5 days a year', {
    name: 'Bereavement leave',
    color: '#9B51E0',
    private: true,
    yearlyAllowanceDays: 5,
  }),
  point('book', '5 days a year', { name: 'Training', color: '#1570EF', yearlyAllowanceDays: 5 }),
  point('activity', 'Private, with no approval', {
    name: 'Medical appointment',
    color: '#FDB022',
    private: true,
    requiresApproval: false,
  }),
  point('heart', 'Private, with no approval', {
    name: 'Caring for family',
    color: '#EF6820',
    private: true,
    requiresApproval: false,
  }),
  point('users', '2 days a year', {
    name: 'Volunteering',
    color: '#85C13B',
    yearlyAllowanceDays: 2,
  }),
  point('edit-3', 'Start from an empty form', { name: '', color: '#1570EF', deductsBalance: true }),
];
