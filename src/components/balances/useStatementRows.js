import { formatAmount, formatChange } from '@awaybook/rules/format';
import { useNavigation } from '@react-navigation/native';
import { useColleagueId } from '../../hooks/useColleagueId';
import { useMe } from '../../hooks/useMe';
import { timesheetRoute } from '../weeks/timesheetRoute';
import { wordsFor } from './statementWords';

/** A balance's statement as rows to show, each with its words and what pressing it opens. */
export function useStatementRows(balance) {
  const navigation = useNavigation();
  const { organization, today, isAdmin } = useMe();
  const { unit, statement } = balance;
  const memberId = useColleagueId(balance.memberId);
  const context = { balance, today, startMonth: organization.leaveYearStartMonth };
  const reversed = new Set(statement.map(line => line.reversesId));

  function openerOf({ requestId, isoWeek }) {
    if (requestId) return () => navigation.navigate('Request', { id: requestId });
    return isoWeek && (() => navigation.navigate(...timesheetRoute(isoWeek, memberId)));
  }

  return statement.map(line => ({
    id: line.requestId ?? line.adjustmentId ?? line.isoWeek ?? line.kind,
    line,
    ...wordsFor(line, context),
    change: formatChange(line.amount, unit),
    total: formatAmount(line.balance, unit),
    open: openerOf(line),
    reversible:
      isAdmin && line.kind === 'adjusted' && !line.reversesId && !reversed.has(line.adjustmentId),
  }));
}
