import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { memoByValue } from '../../utils/memoByValue';
import { Amount } from './Amount';
import { Card } from './Card';
import { Text } from './Text';

/** A quiet strip of numbers. One that could not be loaded is a dash, never a 0. */
export const Figures = memoByValue(function Figures({ items }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const figures = items.filter(Boolean);
  const onPhone = figures.length === 4 ? styles.half : styles.third;
  return (
    <Card>
      <View style={styles.strip}>
        {figures.map(({ label, value, tone, note }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value ?? 'not known'}`}
            style={[styles.figure, !wide && onPhone]}
          >
            <Text variant="figure" tone={tone} align="center">
              <Amount>{value ?? '–'}</Amount>
            </Text>
            <Text variant="small" align="center">
              {label}
            </Text>
            {note ? (
              <Text variant="caption" align="center">
                {note}
              </Text>
            ) : null}
          </View>
        ))}
      </View>
    </Card>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  // The card clips the outer lines, which leaves only those between figures.
  strip: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -1, marginLeft: -1 },
  figure: {
    flexGrow: 1,
    flexBasis: 0,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  half: { flexBasis: '40%' },
  third: { flexBasis: '30%' },
}));
