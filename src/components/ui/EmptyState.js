import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export function EmptyState({ icon = 'inbox', title, message, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <IconDisc icon={icon} size={48} />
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

const useStyles = makeStyles(({ space }) => ({
  empty: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  disc: { marginBottom: space.sm },
  message: { maxWidth: 340 },
  next: { marginTop: space.md, gap: space.sm, maxWidth: '100%' },
}));
