import { leaveYearName, leaveYearOf } from '@awaybook/rules/balances/leaveYears';
import { formatAmount, formatDays, formatHours } from '@awaybook/rules/format';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../../hooks/useMe';
import { useGetBalancesQuery } from '../../../services/balances.service';
import { Figures } from '../../ui/Figures';

const left = (label, remaining, unit, note) => ({
  label,
  note,
  value: formatAmount(remaining, unit),
  tone: remaining < 0 ? 'danger' : undefined,
});

function figuresOf(preview, { today, organization: { leaveYearStartMonth: startMonth } }) {
  const { days, hours, unit } = preview;
  const { remaining, years } = preview.onceApproved ?? preview;
  const cost = { label: 'This request', value: formatDays(days) };
  if (remaining === null) return [{ ...cost, note: 'Not taken from a balance' }];
  if (unit === 'hours') {
    return [
      { ...cost, value: formatHours(hours), note: formatDays(days) },
      left('Left afterwards', remaining, unit, 'in the time bank'),
    ];
  }
  if (years.length === 1 && years[0].year === leaveYearOf(today, startMonth)) {
    return [cost, left('Left afterwards', remaining, unit)];
  }
  const inYear = each =>
    left(
      `Left in ${leaveYearName(each.year, startMonth)}`,
      each.remaining,
      unit,
      `after ${formatDays(each.days)}`,
    );
  return [cost, ...years.map(inYear)];
}

/** What the range costs and what that leaves, in each year that it touches. */
export function Cost({ preview, isCounting, values: { memberId, leaveTypeId } }) {
  const me = useMe();
  const balances = useGetBalancesQuery({ memberId }).data?.items;
  const balance = balances?.find(each => each.leaveTypeId === leaveTypeId);
  const uncounted = [
    { label: 'This request', value: null },
    balance && left('Left now', balance.remaining, balance.unit),
  ];
  return (
    <View aria-live="polite" aria-busy={isCounting} style={isCounting && styles.counting}>
      <Figures items={preview ? figuresOf(preview, me) : uncounted} />
    </View>
  );
}

const styles = StyleSheet.create({ counting: { opacity: 0.6 } });
