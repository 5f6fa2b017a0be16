import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { IconAction } from './IconAction';
import { Text } from './Text';

export function SheetHeader({ title, subtitle, level = 2, onClose }) {
  const styles = useStyles();
  const { wide } = useLayout();
  return (
    <View style={[styles.header, wide && styles.roomy]}>
      <View style={styles.words}>
        <Text variant="title" heading={level} lines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
      </View>
      {onClose && <IconAction icon="x" label="Close" onPress={onClose} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  roomy: { paddingLeft: space.xl, paddingRight: space.md, paddingVertical: space.sm },
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center', paddingVertical: space.xs },
}));
