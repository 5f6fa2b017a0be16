import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { AppFrame } from '../components/shell/AppFrame';
import { useLayout } from '../hooks/useLayout';
import { FIRST_SCREEN } from './addresses';
import { isTab } from './destinations';
import { existsAt, ROUTES } from './routes';
import { inScreenFrame, SCREENS } from './ScreenFrame';
import { tabAwareRouter } from './tabAwareRouter';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const STACK_ROUTES = ROUTES.filter(route => !isTab(route.name));

const OVERLAY = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

const inAppFrame = ({ state, children }) => <AppFrame state={state}>{children}</AppFrame>;

export function StackNavigator({ stage }) {
  // A browser would otherwise hide the screen under a form, and lay it out afresh on return.
  const formsOverlay = useLayout().wide || Platform.OS === 'web';
  return (
    <Stack.Navigator
      initialRouteName={FIRST_SCREEN[stage]}
      UNSTABLE_router={tabAwareRouter}
      layout={inAppFrame}
      screenLayout={inScreenFrame}
      screenOptions={{ headerShown: false }}
    >
      {stage === 'member' && <Stack.Screen name="Tabs" component={TabNavigator} />}
      {STACK_ROUTES.filter(route => existsAt(stage, route)).map(({ name, title, form }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={SCREENS[name]}
          options={{ title, ...(form && formsOverlay && OVERLAY) }}
        />
      ))}
    </Stack.Navigator>
  );
}
