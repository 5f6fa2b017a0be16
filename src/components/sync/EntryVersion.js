import { formatDate } from '@awaybook/rules/format';
import { formatBreak, formatTimes, LOCATION_NAMES } from '@awaybook/rules/hours/wording';
import { View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { makeStyles } from '../../theme/makeStyles';
import { Text } from '../ui/Text';

function Details({ entry }) {
  const { today } = useMe();
  return (
    <>
      <Text variant="heading">{formatTimes(entry)}</Text>
      <Text variant="small">{formatDate(entry.date, today)}</Text>
      <Text variant="small">{formatBreak(entry.breakMinutes)}</Text>
      <Text variant="small">{LOCATION_NAMES[entry.location]}</Text>
      {entry.note ? <Text variant="small">“{entry.note}”</Text> : null}
    </>
  );
}

/** One side of a comparison. `instead` is shown where that side has no entry. */
export function EntryVersion({ label, entry, instead, mine }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.version, mine && styles.mine]}>
      <Text variant="label" tone={mine ? 'accent' : undefined} style={styles.label}>
        {label}
      </Text>
      {entry ? <Details entry={entry} /> : <Text variant="heading">{instead}</Text>}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  version: {
    flex: 1,
    gap: 2,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  mine: { backgroundColor: colors.accentSoft },
  label: { marginBottom: space.xs },
}));
