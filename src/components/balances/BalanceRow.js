import { formatAmount, formatNumber } from '@awaybook/rules/format';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { joinFacts } from '../../utils/joinFacts';
import { Dot } from '../ui/Dot';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BalanceBar } from './BalanceBar';
import { balanceName, headlineOf, isTimeBank } from './balanceWords';

function summaryOf(balance) {
  const { remaining, used, pending, unit, allowance, released } = balance;
  if (isTimeBank(balance)) {
    if (pending) return `After ${formatAmount(pending, unit)} of time off that is waiting`;
    return remaining < 0 ? 'Hours to make up' : 'Extra hours to take as time off';
  }
  const total = remaining + used + pending;
  if (!total && !used && !pending) return 'No allowance yet';
  return joinFacts(
    `${formatNumber(total)} in all`,
    released < allowance && `${formatNumber(allowance - released)} still to build up`,
    used && `${formatNumber(used)} approved`,
    pending && `${formatNumber(pending)} waiting`,
  );
}

/** A balance that leads to its statement: by default one's own, for this leave year. */
export function BalanceRow({ balance, memberId, year }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const open = () =>
    isTimeBank(balance)
      ? navigation.navigate('TimeBank', { memberId })
      : navigation.navigate('Balance', {
          leaveTypeId: balance.leaveTypeId,
          memberId,
          year: year?.toString(),
        });

  return (
    <Touchable onPress={open} style={styles.row}>
      <View style={styles.body}>
        <Stack row gap="sm">
          <Dot color={balance.color} />
          <Text variant="strong" style={styles.name}>
            {balanceName(balance)}
          </Text>
          <Text variant="heading" tone={balance.remaining < 0 ? 'danger' : undefined}>
            {headlineOf(balance)}
          </Text>
        </Stack>
        {!isTimeBank(balance) && <BalanceBar balance={balance} />}
        <Text variant="small">{summaryOf(balance)}</Text>
      </View>
      <FeatherIcon name="chevron-right" tone="faint" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    padding: space.md,
    outlineOffset: -3,
  },
  body: { flex: 1, gap: space.xs },
  name: { flex: 1 },
}));
