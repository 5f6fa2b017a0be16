import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PLACE_LOOKS } from './Presence';

/** Today's figures. Pressing one narrows the list to those people, and pressing it again undoes that. */
export function TeamCounts({ summary, show, onChange }) {
  const styles = useStyles();
  const { wide } = useLayout();

  const count = (key, label, style) => (
    <Touchable
      key={key}
      role="checkbox"
      aria-checked={show === key}
      label={`${label}: ${summary?.[key] ?? 'not known'}`}
      onPress={() => onChange(show === key ? undefined : key)}
      style={[styles.count, style, show === key && styles.chosen]}
      activeStyle={show === key ? styles.chosen : undefined}
    >
      <Text variant={style === styles.line ? 'heading' : 'figure'}>{summary?.[key] ?? '–'}</Text>
      <Text variant="small" tone={show === key ? 'accent' : undefined} align="center">
        {label}
      </Text>
      {show === key && <View style={styles.marker} />}
    </Touchable>
  );

  return (
    <Card role="group" aria-label="Show only">
      <View style={styles.strip}>
        {Object.entries(PLACE_LOOKS).map(([place, { label }]) => count(place, label))}
        {(wide || summary?.unsubmitted > 0 || show === 'unsubmitted') &&
          count('unsubmitted', 'Last week not submitted', wide ? styles.broad : styles.line)}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: colors.line },
  count: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    outlineOffset: -3,
  },
  broad: { flexGrow: 1.5 },
  line: { flexBasis: '100%', flexDirection: 'row', gap: space.sm },
  chosen: { backgroundColor: colors.accentSoft },
  marker: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
