import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { BareGround } from './BareGround';
import { ButtonBar } from './ButtonBar';
import { TitleBar } from './TitleBar';
import { Scroller } from './Scroller';

const WIDTHS = { narrow: 720, wide: 1120 };

/** The frame of a screen. Its main button, `footer`, is pinned on a phone and heads a desktop. */
export function Page({
  title,
  subtitle,
  back,
  actions,
  footer,
  onRefresh,
  width = 'wide',
  scroll = true,
  children,
}) {
  const styles = useStyles();
  const { space } = useTheme();
  const { wide, sideNavigation } = useLayout();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined && !sideNavigation;
  const homeBar = useKeyboardShown() || aboveTabs ? 0 : insets.bottom;
  const [scrolled, setScrolled] = useState(false);
  const pinned = Boolean(footer) && !wide;

  const gutter = Math.max(wide ? space.xxl : space.lg, insets.left, insets.right);
  const column = [styles.column, { maxWidth: WIDTHS.wide + 2 * gutter, paddingHorizontal: gutter }];
  // A narrow page starts at the same edge as a wide one.
  const measure = sideNavigation && { maxWidth: WIDTHS[width] };
  const end = (scroll || wide ? space.xl : 0) + (pinned ? 0 : homeBar);
  const body = [column, { paddingTop: space.xs, paddingBottom: end }];

  const content = (
    <View style={[measure, scroll ? styles.sections : styles.filling]}>
      <BareGround value>{children}</BareGround>
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <View style={[column, wide ? styles.wideHeader : styles.header]}>
        <TitleBar title={title} subtitle={subtitle} back={back} style={measure}>
          {actions}
          {wide && footer}
        </TitleBar>
      </View>
      {scroll ? (
        <Scroller
          onRefresh={onRefresh}
          onScroll={event => setScrolled(event.nativeEvent.contentOffset.y > 0)}
          scrollEventThrottle={100}
          style={[styles.underHeader, scrolled && styles.scrolled]}
          contentContainerStyle={body}
        >
          {content}
        </Scroller>
      ) : (
        <View style={[body, styles.underHeader, styles.filling]}>{content}</View>
      )}
      {pinned && <ButtonBar style={{ paddingBottom: space.md + homeBar }}>{footer}</ButtonBar>}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  header: { paddingTop: space.sm, paddingBottom: space.sm },
  wideHeader: { paddingTop: space.xl, paddingBottom: space.lg },
  underHeader: { borderTopWidth: 1, borderColor: 'transparent' },
  scrolled: { borderColor: colors.line },
  sections: { gap: 20 },
  filling: { flex: 1, gap: space.md },
}));
