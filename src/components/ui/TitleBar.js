import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import { isDestination } from '../../navigation/destinations';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { IconAction } from './IconAction';
import { Text } from './Text';

function BackButton({ onPress }) {
  const styles = useStyles();
  const goBack = useGoBack();
  const { sideNavigation } = useLayout();
  const route = useRoute();
  // The side navigation already leads to and from these.
  if (sideNavigation && !onPress && isDestination(route.name)) return null;
  return (
    <IconAction icon="arrow-left" label="Back" onPress={onPress ?? goBack} style={styles.back} />
  );
}

export function TitleBar({ title, subtitle, back, style, children }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const variant = back && !wide ? 'title' : 'display';
  return (
    <View style={[styles.header, style]}>
      {back ? <BackButton onPress={back === true ? undefined : back} /> : null}
      <View style={[styles.words, styles[variant]]}>
        <Text variant={variant} heading={1} lines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" lines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ space, text }) => ({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  words: { flex: 1 },
  // The title is level with the buttons, so that it stays put between screens.
  title: { paddingTop: (TARGET - text.title.lineHeight) / 2 },
  display: { paddingTop: (TARGET - text.display.lineHeight) / 2 },
  actions: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
