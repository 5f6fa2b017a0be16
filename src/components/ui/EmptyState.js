import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon = 'inbox', title, message, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={22} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action || children ? (
        <View style={styles.next}>
          {action ? (
            <Button variant="secondary" title={action.label} onPress={action.onPress} />
          ) : null}
          {children}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  empty: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  disc: {
    padding: 13,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  message: { maxWidth: 340 },
  next: { marginTop: space.md, gap: space.sm, maxWidth: '100%' },
}));
