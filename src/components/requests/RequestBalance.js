import { leaveYearName, leaveYearOf } from '@awaybook/rules/balances/leaveYears';
import { useColleagueId } from '../../hooks/useColleagueId';
import { useMe } from '../../hooks/useMe';
import { useGetBalancesQuery } from '../../services/balances.service';
import { BalanceRow } from '../balances/BalanceRow';
import { isTimeBank } from '../balances/balanceWords';
import { Section } from '../ui/Section';

/** The balance that a request draws on, in the leave year in which it starts. */
export function RequestBalance({ request: { leaveTypeId, startDate, ...request } }) {
  const startMonth = useMe().organization.leaveYearStartMonth;
  const memberId = useColleagueId(request.memberId);
  const year = leaveYearOf(startDate, startMonth);
  const { currentData } = useGetBalancesQuery({ memberId, year });
  const balance = currentData?.items.find(each => each.leaveTypeId === leaveTypeId);
  if (!balance) return null;

  const title = isTimeBank(balance) ? 'Balance' : `Balance for ${leaveYearName(year, startMonth)}`;
  return (
    <Section title={title}>
      <BalanceRow balance={balance} memberId={memberId} year={year} />
    </Section>
  );
}
