import { formatChange, formatNumber } from '@awaybook/rules/format';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { Amount } from '../ui/Amount';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { BalanceBar } from './BalanceBar';
import { headlineOf, isTimeBank } from './balanceWords';

function termsOf(balance) {
  const bank = isTimeBank(balance);
  return [
    { label: bank ? 'From weeks' : 'Allowance', amount: balance.allowance },
    { label: 'Carried over', amount: balance.carriedOver },
    { label: 'Adjusted', amount: balance.adjusted },
    { label: 'Expired', amount: -balance.expired },
    { label: bank ? 'Time off' : 'Approved', amount: -balance.used },
    { label: 'Waiting', amount: -balance.pending },
  ].filter(({ amount }, index) => index === 0 || amount !== 0);
}

/** The balance, over the sum that gives it. */
export function BalanceSum({ balance }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const terms = termsOf(balance);
  return (
    <Card padded>
      <Text variant="display" heading={2} tone={balance.remaining < 0 ? 'danger' : undefined}>
        {headlineOf(balance)}
        {isTimeBank(balance) && ' in the bank'}
      </Text>
      {!isTimeBank(balance) && <BalanceBar balance={balance} />}
      {terms.length > 1 && (
        <View style={[styles.terms, wide && styles.roomy]}>
          {terms.map(({ label, amount }, index) => {
            const figure = isTimeBank(balance)
              ? formatChange(amount, 'hours')
              : `${amount > 0 && index > 0 ? '+' : ''}${formatNumber(amount)}`;
            return (
              <View
                key={label}
                accessible
                role="group"
                aria-label={`${label}: ${figure}`}
                style={!wide && styles.third}
              >
                <Text variant="title">
                  <Amount>{figure}</Amount>
                </Text>
                <Text variant="small">{label}</Text>
              </View>
            );
          })}
        </View>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  terms: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  third: { minWidth: '33%', paddingRight: space.sm },
  roomy: { columnGap: space.xxl },
}));
