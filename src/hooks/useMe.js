import { hasRole } from '@awaybook/rules/roles';
import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { selectMe } from '../store/session/slice';

const selectMeWithRoles = createSelector(selectMe, me => ({
  ...me,
  isApprover: hasRole(me?.member, 'approver'),
  isAdmin: hasRole(me?.member, 'admin'),
}));

/**
 * Who is signed in, as last known: `{user, member, organization, today, supportUrl, alone,
 * needsReviewer, isApprover, isAdmin}`. `member` and `organization` are null until they have one.
 */
export const useMe = () => useSelector(selectMeWithRoles);
