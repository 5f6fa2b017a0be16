import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { Platform } from 'react-native';
import { isTab } from './destinations';
import { routeNamed } from './routes';

// A phone returns to its one set of tabs. A browser's Back must retrace every step, so there a tab
// opens on top of the present screen, or in its place when that is a finished form.
function moveFor({ routes, index }, { type, payload }) {
  if (Platform.OS !== 'web') return 'POP_TO';

  const present = routes[index].name;
  const leaving = type !== 'NAVIGATE' || routeNamed(present)?.form;
  if (present === 'Tabs' || !leaving) return 'NAVIGATE';

  const beneath = routes[index - 1];
  const tabBeneath = beneath?.name === 'Tabs' && (getFocusedRouteNameFromRoute(beneath) ?? 'Home');
  return tabBeneath === payload.name ? 'POP_TO' : 'REPLACE';
}

/** Lets any screen go to a tab by its name alone, without knowing how the navigators nest. */
export const tabAwareRouter = stack => ({
  getStateForAction(state, action, options) {
    const { name, params } = action.payload ?? {};
    const translated = isTab(name)
      ? {
          ...action,
          type: moveFor(state, action),
          payload: { name: 'Tabs', params: { screen: name, params } },
        }
      : action;
    return stack.getStateForAction(state, translated, options);
  },
});
