import { formatCount } from '@awaybook/rules/format';

const ableAmong = reviewers => reviewers.filter(reviewer => reviewer.signsIn);

/** The people of whom any one can decide: "Ada Baker or Ben Miller". */
export function namesOf(reviewers) {
  const able = ableAmong(reviewers);
  const names = (able.length > 0 ? able : reviewers).map(reviewer => reviewer.name);
  if (names.length === 0) return 'an approver';
  if (names.length <= 2) return names.join(' or ');
  return `${names[0]} or one of ${formatCount(names.length - 1, 'other')}`;
}

/** Why an item goes to these people, or is stuck with them. Nothing where it is as usual. */
export function whyThem(reviewers) {
  if (reviewers.length === 0) return null;
  if (ableAmong(reviewers).length === 0) {
    const who = reviewers.length === 1 ? 'They have not' : 'None of them has';
    return `${who} signed in yet, and you cannot approve your own. Invite them under Settings.`;
  }
  const absent = reviewers.find(({ manages, signsIn }) => manages && !signsIn);
  if (absent) return `${absent.name}, the usual approver, has not signed in yet.`;
  return reviewers.some(({ manages }) => manages)
    ? null
    : 'There is no other admin, so any approver can decide.';
}
