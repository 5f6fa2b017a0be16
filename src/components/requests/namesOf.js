import { formatCount } from '@awaybook/rules/format';

/** The people of whom any one can decide: "Ada Baker or Ben Miller". */
export function namesOf(reviewers) {
  const names = reviewers.map(reviewer => reviewer.name);
  if (names.length === 0) return 'an approver';
  if (names.length <= 2) return names.join(' or ');
  return `${names[0]} or one of ${formatCount(names.length - 1, 'other')}`;
}
