import { hasRole, ROLES } from '@awaybook/rules/roles';
import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { CrashGuard } from '../components/shell/CrashGuard';
import { DeadEnd } from '../components/shell/DeadEnd';
import { useMe } from '../hooks/useMe';
import HomeScreen from '../screens/employee/HomeScreen';
import { lazyScreen } from './lazyScreen';
import { routeNamed, ROUTES } from './routes';
import { ScreenLayer } from './ScreenLayer';

// A browser's trail of screens grows all day, so only the last few keep their state.
const SCREENS_KEPT = 4;

export const SCREENS = Object.fromEntries(
  ROUTES.map(({ name, load }) => [name, name === 'Home' ? HomeScreen : lazyScreen(load)]),
);

/** How many screens cover this one. A form only lies over it. */
function depthOf(route, { type, routes, index }) {
  const position = routes.findIndex(other => other.key === route.key);
  if (type === 'tab') return position === index ? 0 : 1;
  if (position < 0) return 0;
  return routes.slice(position + 1).filter(above => !routeNamed(above.name)?.form).length;
}

/** Surrounds every screen: loads it when first seen, guards its role, and catches its crashes. */
export function ScreenFrame({ route, navigation, children }) {
  const { member } = useMe();
  const depth = useNavigationState(state => depthOf(route, state));
  const onTop = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  const [seen, setSeen] = useState(false);
  if (depth === 0 && !seen) setSeen(true);
  if (!seen || depth >= SCREENS_KEPT) return null;

  const access = routeNamed(route.name)?.access;
  if (ROLES.includes(access) && !hasRole(member, access)) {
    return (
      <DeadEnd
        heading={routeNamed(route.name).title}
        icon="lock"
        title={`This page is for ${access}s`}
        message="Ask one of your organization’s admins if you need it."
      />
    );
  }

  return (
    <CrashGuard onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
      <ScreenLayer hidden={depth > 0} underForm={depth === 0 && !onTop}>
        {children}
      </ScreenLayer>
    </CrashGuard>
  );
}

export const inScreenFrame = props => <ScreenFrame {...props} />;
