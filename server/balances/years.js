import { leaveYearOrCurrent } from '@awaybook/rules/balances/leaveYears';

/** The leave year that the caller named at `field`, or else their organization's current one. */
export const chosenLeaveYear = ({ org, today }, year, field = 'year') =>
  leaveYearOrCurrent(year, { field, today, startMonth: org.leaveYearStartMonth });
