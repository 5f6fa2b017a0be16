import { hasRole } from '@awaybook/rules/roles';
import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';
import { selectMe } from '../store/session/slice';

// Nearly everything follows this, so an answer with no news must give the very same object. The
// day's end moves by a few milliseconds with each answer.
const selectMeWithRoles = createSelector(
  selectMe,
  me => ({
    ...me,
    todayEndsAt: undefined,
    isApprover: hasRole(me?.member, 'approver'),
    isAdmin: hasRole(me?.member, 'admin'),
  }),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

/**
 * Who is signed in, as last known: `{user, member, organization, today, supportUrl, alone,
 * needsReviewer, isApprover, isAdmin}`. `member` and `organization` are null until they have one.
 */
export const useMe = () => useSelector(selectMeWithRoles);
