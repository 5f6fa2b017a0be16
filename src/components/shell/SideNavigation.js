import { ROLE_NAMES } from '@awaybook/rules/roles';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SIDE_NAVIGATION_WIDTH } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { destinationOf, sectionsFor, TABS } from '../../navigation/destinations';
import { routeNamed } from '../../navigation/routes';
import { makeStyles } from '../../theme/makeStyles';
import { Wordmark } from '../brand/Wordmark';
import { useSignOut } from '../session/useSignOut';
import { Monogram } from '../ui/Monogram';
import { IconAction } from '../ui/IconAction';
import { Text } from '../ui/Text';
import { SideLink } from './SideLink';
import { useBadgeCounts } from './useBadgeCounts';

const EVERYDAY = { title: '', places: TABS.filter(tab => tab.name !== 'More') };

function currentDestination({ routes }) {
  const route = routes.findLast(({ name }) => !routeNamed(name)?.form);
  if (route.name !== 'Tabs') return destinationOf(route.name);
  return getFocusedRouteNameFromRoute(route) ?? 'Home';
}

export function SideNavigation({ state }) {
  const styles = useStyles();
  const me = useMe();
  const counts = useBadgeCounts();
  const [signOut] = useSignOut();
  const current = currentDestination(state);

  return (
    <SafeAreaView role="navigation" aria-label="Main" edges={['top', 'bottom']} style={styles.side}>
      <View style={styles.brand}>
        <Wordmark caption={me.organization.name} />
      </View>
      <ScrollView contentContainerStyle={styles.sections}>
        {[EVERYDAY, ...sectionsFor(me)].map(({ title, places }) => (
          <View key={title} style={title ? styles.laterSection : null}>
            {places.map(place => (
              <SideLink
                key={place.name}
                place={place}
                current={place.name === current}
                count={counts[place.name]}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={styles.person}>
        <Monogram name={me.member.name} size={32} />
        <View style={styles.name}>
          <Text variant="label" lines={1}>
            {me.member.name}
          </Text>
          <Text variant="caption">{ROLE_NAMES[me.member.role]}</Text>
        </View>
        <IconAction icon="log-out" size={18} label="Sign out" onPress={signOut} />
      </View>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  side: {
    width: SIDE_NAVIGATION_WIDTH,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  brand: { paddingHorizontal: 20, paddingTop: 28, paddingBottom: space.md },
  sections: { padding: space.md },
  laterSection: { marginTop: 10, paddingTop: 10, borderTopWidth: 1, borderColor: colors.line },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.sm,
    paddingLeft: space.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  name: { flex: 1 },
}));
