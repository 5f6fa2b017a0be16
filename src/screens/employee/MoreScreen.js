import { ROLE_NAMES } from '@awaybook/rules/roles';
import { useSignOut } from '../../components/session/useSignOut';
import { useBadgeCounts } from '../../components/shell/useBadgeCounts';
import { Avatar } from '../../components/ui/Avatar';
import { CountBadge } from '../../components/ui/CountBadge';
import { Group } from '../../components/ui/Group';
import { Page } from '../../components/ui/Page';
import { Row } from '../../components/ui/Row';
import { useMe } from '../../hooks/useMe';
import { sectionsFor } from '../../navigation/destinations';

export default function MoreScreen({ navigation }) {
  const me = useMe();
  const counts = useBadgeCounts();
  const [signOut] = useSignOut();

  return (
    <Page title="More" width="narrow">
      <Group>
        <Row
          left={<Avatar name={me.member.name} size={48} />}
          title={me.member.name}
          subtitle={`${ROLE_NAMES[me.member.role]} at ${me.organization.name}`}
        />
      </Group>
      {sectionsFor(me).map(({ title, places }) => (
        <Group key={title} title={title}>
          {places.map(({ name, label, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={label}
              right={<CountBadge count={counts[name]} />}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </Group>
      ))}
      <Group>
        <Row danger icon="log-out" title="Sign out" chevron={false} onPress={signOut} />
      </Group>
    </Page>
  );
}
