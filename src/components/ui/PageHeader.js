import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import { isDestination } from '../../navigation/destinations';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

function BackButton({ onPress }) {
  const styles = useStyles();
  const goBack = useGoBack();
  const { wide } = useLayout();
  const route = useRoute();
  // The side navigation already leads to and from these.
  if (wide && !onPress && isDestination(route.name)) return null;
  return (
    <IconButton icon="arrow-left" label="Back" onPress={onPress ?? goBack} style={styles.back} />
  );
}

export function PageHeader({ title, subtitle, back, children }) {
  const styles = useStyles();
  const { wide } = useLayout();
  return (
    <View style={styles.header}>
      {back ? <BackButton onPress={back === true ? undefined : back} /> : null}
      <View style={styles.words}>
        <Text variant={back && !wide ? 'title' : 'display'} heading={1} lines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" lines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  words: { flex: 1 },
}));
