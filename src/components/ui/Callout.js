import { Children, isValidElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { FeatherIcon } from './FeatherIcon';
import { Link } from './Link';
import { Text } from './Text';

export const TONE_ICONS = {
  neutral: 'info',
  accent: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

export function Callout({ tone = 'info', icon = TONE_ICONS[tone], title, action, children }) {
  const styles = useStyles();
  const { fill, dot } = useTheme().tones[tone];
  const parts = Children.toArray(children);
  const isText = parts.length > 0 && !parts.some(isValidElement);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: fill, borderColor: `${dot}40` }]}
    >
      <FeatherIcon name={icon} tone={tone} style={styles.icon} />
      <View style={styles.body}>
        <View style={styles.words}>
          {title ? (
            <Text variant="heading" tone={tone}>
              {title}
            </Text>
          ) : null}
          {isText ? (
            <Text tone={tone} style={styles.message}>
              {children}
            </Text>
          ) : (
            children
          )}
        </View>
        {action ? (
          <Link small title={action.label} onPress={action.onPress} style={styles.action} />
        ) : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  callout: {
    flexDirection: 'row',
    gap: 10,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  icon: { marginTop: 1 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    rowGap: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
  action: { marginVertical: -space.md },
}));
