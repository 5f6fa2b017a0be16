import { formatAs } from '@awaybook/rules/format';
import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { Text } from '../ui/Text';

export const DateBlock = memo(function DateBlock({ date, isToday, muted }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.column}>
      <View style={[styles.block, isToday && styles.today]}>
        <Text variant="caption" tone={isToday ? 'accent' : undefined}>
          {formatAs(date, 'EEE')}
        </Text>
        <Text variant="title" tone={(isToday && 'accent') || (muted && 'faint') || undefined}>
          {formatAs(date, 'd')}
        </Text>
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors, space, radius }) => ({
  column: { paddingLeft: space.sm, paddingVertical: space.sm },
  block: { minWidth: 44, alignItems: 'center', paddingTop: space.xs, borderRadius: radius.md },
  today: { backgroundColor: colors.accentSoft },
}));
