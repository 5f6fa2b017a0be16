import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { memoByValue } from '../../utils/memoByValue';
import { Button } from './Button';
import { IconAction } from './IconAction';
import { Text } from './Text';

/** Steps through weeks, months or years. The arrows stay put, so they can be tapped repeatedly. */
export const Stepper = memoByValue(function Stepper({
  title,
  caption,
  unit,
  onPrevious,
  onNext,
  onReset,
  resetLabel = 'Today',
}) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <View aria-live="polite" style={styles.words}>
        <Text variant="title">{title}</Text>
        {caption ? <Text variant="small">{caption}</Text> : null}
      </View>
      {onReset ? <Button small variant="quiet" title={resetLabel} onPress={onReset} /> : null}
      <IconAction
        icon="chevron-left"
        label={`Previous ${unit}`}
        onPress={onPrevious}
        disabled={!onPrevious}
        style={styles.arrow}
      />
      <IconAction
        icon="chevron-right"
        label={`Next ${unit}`}
        onPress={onNext}
        disabled={!onNext}
        style={styles.arrow}
      />
    </View>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
  arrow: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
}));
