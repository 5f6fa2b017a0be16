import { leaveYearName, leaveYearOf } from '@awaybook/rules/balances/leaveYears';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { useGetBalancesQuery } from '../../services/balances.service';
import { BalanceRow, isTimeBank } from '../balances/BalanceRow';
import { Section } from '../ui/Section';

/** The balance that a request draws on, in the leave year in which it starts. */
export function RequestBalance({ request: { leaveTypeId, startDate, ...request } }) {
  const navigation = useNavigation();
  const { member, organization } = useMe();
  const memberId = request.memberId === member.id ? undefined : request.memberId;
  const year = leaveYearOf(startDate, organization.leaveYearStartMonth);
  const { currentData } = useGetBalancesQuery({ memberId, year });
  const balance = currentData?.items.find(each => each.leaveTypeId === leaveTypeId);
  if (!balance) return null;

  const [title, ...destination] = isTimeBank(balance)
    ? ['Balance', 'TimeBank', { memberId }]
    : [
        `Balance for ${leaveYearName(year, organization.leaveYearStartMonth)}`,
        'Balance',
        { leaveTypeId, memberId, year: String(year) },
      ];
  return (
    <Section title={title}>
      <BalanceRow balance={balance} onPress={() => navigation.navigate(...destination)} />
    </Section>
  );
}
