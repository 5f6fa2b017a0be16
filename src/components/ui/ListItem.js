import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { memoByValue } from '../../utils/memoByValue';
import { FeatherIcon } from './FeatherIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A line of a list. `leading` and `actions` hold controls, so they stay outside its button. */
export const ListItem = memoByValue(function ListItem({
  title,
  titleLines = 2,
  subtitle,
  icon,
  left,
  value,
  right,
  leading,
  actions,
  children,
  onPress,
  chevron = Boolean(onPress),
  selected,
  danger,
  ...props
}) {
  const styles = useStyles();
  const tone = danger ? 'danger' : undefined;
  const style = [styles.main, leading && styles.afterControl, actions && styles.beforeControl];
  const content = (
    <>
      {left ?? (icon ? <FeatherIcon name={icon} size={20} tone={tone} /> : null)}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text variant="strong" tone={tone} lines={titleLines || undefined}>
            {title}
          </Text>
          {subtitle ? <Text variant="small">{subtitle}</Text> : null}
          {children}
        </View>
        {value || value === 0 ? (
          <Text tone="soft" style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {right}
      {chevron ? <FeatherIcon name="chevron-right" tone="faint" style={styles.chevron} /> : null}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      {onPress ? (
        <Touchable
          aria-current={selected || undefined}
          onPress={() => onPress()}
          {...props}
          style={style}
        >
          {content}
        </Touchable>
      ) : (
        <View {...props} style={style}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: colors.accentSoft },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
  afterControl: { paddingLeft: space.xs },
  beforeControl: { paddingRight: space.sm },
  // A value too long to stand beside the title drops under it.
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  words: { flexGrow: 1, flexBasis: '45%', gap: 2 },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
  chevron: { marginHorizontal: -space.xs },
  leading: { justifyContent: 'center', paddingLeft: space.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.sm },
}));
