import { leaveYearName } from '@awaybook/rules/balances/leaveYears';
import { useMe } from '../../hooks/useMe';
import { useGetBalancesQuery } from '../../services/balances.service';
import { Section } from '../ui/Section';
import { QueryState } from '../ui/QueryState';
import { BalanceRow } from './BalanceRow';

/** This leave year's balances, each leading to its statement. With no `memberId`, one's own. */
export function BalanceList({ memberId }) {
  const { organization } = useMe();
  const query = useGetBalancesQuery({ memberId });

  return (
    <QueryState query={query}>
      {({ items, year }) =>
        items.length > 0 && (
          <Section title={`Balances for ${leaveYearName(year, organization.leaveYearStartMonth)}`}>
            {items.map(balance => (
              <BalanceRow key={balance.leaveTypeId} balance={balance} memberId={memberId} />
            ))}
          </Section>
        )
      }
    </QueryState>
  );
}
