import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { makeStyles } from '../../theme/makeStyles';
import { Wordmark } from '../brand/Wordmark';
import { Scroller } from '../ui/Scroller';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BrandPanel } from './BrandPanel';

/** The frame of the screens that come before Home. */
export function AuthPage({ title, intro, footer, children }) {
  const styles = useStyles();
  const { wide, sideNavigation } = useLayout();
  const besideNavigation = Boolean(useMe().member) && sideNavigation;

  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.half}>
        <Scroller contentContainerStyle={styles.scrolled}>
          {!besideNavigation && <Wordmark />}
          <Stack gap="xl" style={[styles.body, wide && styles.centred]}>
            <Stack gap="sm">
              <Text variant="display" heading={1} style={styles.title}>
                {title}
              </Text>
              {intro ? <Text tone="soft">{intro}</Text> : null}
            </Stack>
            {children}
          </Stack>
          <View style={styles.footer}>{footer}</View>
        </Scroller>
      </KeyboardAvoidingView>
      {sideNavigation && !besideNavigation && <BrandPanel />}
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  half: { flex: 1 },
  scrolled: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 448,
    alignSelf: 'center',
    padding: space.xl,
    paddingTop: space.xxl,
  },
  body: { flexGrow: 1, paddingTop: 40, paddingBottom: space.xl },
  centred: { justifyContent: 'center' },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
}));
