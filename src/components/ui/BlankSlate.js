import { useContext } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { BareGround } from './BareGround';
import { Button } from './Button';
import { Card } from './Card';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export function BlankSlate({ icon = 'inbox', title, message, action, children }) {
  const styles = useStyles();
  const Ground = useContext(BareGround) ? Card : View;
  return (
    <Ground style={styles.empty}>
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
    </Ground>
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
