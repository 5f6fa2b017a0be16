import { addDays, periodOn } from '@awaybook/rules/dates';
import { formatDate, formatRange } from '@awaybook/rules/format';
import { describePattern } from '@awaybook/rules/workPatterns';
import { useMe } from '../../hooks/useMe';
import { makeStyles } from '../../theme/makeStyles';
import { Section } from '../ui/Section';
import { IconAction } from '../ui/IconAction';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { Lozenge } from '../ui/Lozenge';
import { Text } from '../ui/Text';
import { WeekStrip } from './WeekStrip';

function describeSpan(periods, index, today) {
  const { from } = periods[index];
  if (index === periods.length - 1) return `From ${formatDate(from, today)}`;
  const to = addDays(periods[index + 1].from, -1);
  return index === 0 ? `Until ${formatDate(to, today)}` : formatRange(from, to, today);
}

/**
 * The days worked now and, once they have changed, each period: [{ from, days, name? }]. The first
 * has held from the beginning.
 */
export function PatternTimeline({ periods, onTakeBack, ...group }) {
  const styles = useStyles();
  const { today } = useMe();
  const current = periodOn(periods.slice(1), today) ?? periods[0];
  return (
    <Section {...group}>
      <Stack gap="md" style={styles.now}>
        <Stack gap={2}>
          <Text variant="strong">{describePattern(current.days)}</Text>
          {current.name ? <Text variant="small">{current.name}</Text> : null}
        </Stack>
        <WeekStrip days={current.days} />
      </Stack>
      {periods.length > 1 &&
        periods.map((period, index) => (
          <ListItem
            key={period.from ?? 'first'}
            title={describeSpan(periods, index, today)}
            subtitle={period.name ?? describePattern(period.days)}
            right={
              period === current && (
                <Stack>
                  <Lozenge label="Now" tone="accent" />
                </Stack>
              )
            }
            actions={
              index > 0 &&
              onTakeBack && (
                <IconAction
                  icon="trash-2"
                  label={`Take back the change of ${formatDate(period.from, today)}`}
                  onPress={() => onTakeBack(period.from)}
                />
              )
            }
          />
        ))}
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({ now: { padding: space.lg } }));
