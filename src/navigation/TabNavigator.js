import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBadgeCounts } from '../components/shell/useBadgeCounts';
import { FeatherIcon } from '../components/ui/FeatherIcon';
import { useLayout } from '../hooks/useLayout';
import { makeStyles } from '../theme/makeStyles';
import { useTheme } from '../theme/useTheme';
import { TABS } from './destinations';
import { routeNamed } from './routes';
import { inScreenFrame, SCREENS } from './ScreenFrame';

const Tabs = createBottomTabNavigator();

const BAR_HEIGHT = 58;

const noTabBar = () => null;

function optionsFor({ name, label, icon }, count) {
  return {
    title: routeNamed(name).title,
    tabBarLabel: label,
    tabBarIcon: ({ color }) => <FeatherIcon name={icon} size={22} color={color} />,
    tabBarBadge: count > 99 ? '99+' : count || undefined,
    tabBarAccessibilityLabel: count ? `${label}, ${count} waiting` : label,
  };
}

function BottomTabs() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { sideNavigation } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const waiting = useBadgeCounts();
  const counts = { ...waiting, More: waiting.Approvals };

  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={sideNavigation ? noTabBar : undefined}
      screenLayout={inScreenFrame}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.inkFaint,
        // Five larger labels would be cut short on a small phone.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {TABS.map(tab => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={SCREENS[tab.name]}
          options={optionsFor(tab, counts[tab.name])}
        />
      ))}
    </Tabs.Navigator>
  );
}

/** Takes no notice of the stack's props, which would redraw the bar at every move between screens. */
export const TabNavigator = memo(BottomTabs, () => true);

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    elevation: 0,
  },
  // At 320 px "Timesheet" needs its tab's padding too.
  label: { minWidth: 62, fontFamily: 'System', fontSize: 11, lineHeight: 15, fontWeight: '600' },
  badge: {
    end: -8,
    fontFamily: 'System',
    fontSize: 11,
    fontWeight: '600',
    color: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
