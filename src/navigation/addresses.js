import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { destinationOf, isTab } from './destinations';
import { existsAt, routeNamed, ROUTES } from './routes';

export const FIRST_SCREEN = { signedOut: 'SignIn', newcomer: 'Start', member: 'Tabs' };

const pathsOf = routes => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const ADDRESSES = {
  screens: {
    Tabs: { screens: pathsOf(ROUTES.filter(route => isTab(route.name))) },
    ...pathsOf(ROUTES.filter(route => !isTab(route.name))),
  },
};

export const addressOf = state => getPathFromState(state, ADDRESSES);

const stateOf = routes => ({ routes, index: routes.length - 1 });

export function screenAt(address) {
  try {
    return findFocusedRoute(getStateFromPath(address, ADDRESSES));
  } catch {
    return { name: 'NotFound' };
  }
}

/** A screen on top of those that lead to it, so that Back has somewhere to go. */
function trailTo(screen, stage) {
  if (isTab(screen.name)) return [{ name: 'Tabs', state: stateOf([screen]) }];
  if (screen.name === FIRST_SCREEN[stage]) return [screen];
  if (stage !== 'member') return [{ name: FIRST_SCREEN[stage] }, screen];

  const destination = destinationOf(screen.name);
  return [...trailTo({ name: destination === screen.name ? 'Home' : destination }, stage), screen];
}

/**
 * The navigation state for an address. Someone who has to sign in first is asked to, with the
 * address kept as `next`; once they have, the sign-in's address leads there.
 */
export function stateAt(address, stage) {
  const screen = screenAt(address);
  if (existsAt(stage, routeNamed(screen.name))) return stateOf(trailTo(screen, stage));

  if (stage === 'signedOut') {
    const next = addressOf(stateOf(trailTo(screen, 'member')));
    // Whoever follows an invitation is most likely new, and must use the address that it names.
    const { email } = screen.params ?? {};
    if (screen.name === 'Join') return stateOf([{ name: 'SignUp', params: { next, email } }]);
    return stateOf([{ name: 'SignIn', params: next === '/' ? undefined : { next } }]);
  }

  const next = screen.params?.next;
  return next ? stateAt(next, stage) : stateOf([{ name: FIRST_SCREEN[stage] }]);
}
