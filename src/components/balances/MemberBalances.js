import { formatDays } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { useGetBalancesQuery } from '../../services/balances.service';
import { Dot } from '../ui/Dot';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { BalanceList } from './BalanceList';
import { BalanceTools } from './BalanceTools';

/** One person's balances on their page, with the year's other absence and an admin's tools. */
export function MemberBalances({ memberId }) {
  const { isAdmin } = useMe();
  const { currentData: answer } = useGetBalancesQuery({ memberId });
  return (
    <Stack>
      <BalanceList memberId={memberId} />
      {isAdmin && answer?.items.length > 0 && (
        <BalanceTools member={answer} balances={answer.items} />
      )}
      {answer?.otherAbsence.length > 0 && (
        <Section title="Other absence this year">
          {answer.otherAbsence.map(({ leaveTypeId, name, color, days }) => (
            <ListItem
              key={leaveTypeId}
              left={<Dot color={color} />}
              title={name}
              value={formatDays(days)}
            />
          ))}
        </Section>
      )}
    </Stack>
  );
}
