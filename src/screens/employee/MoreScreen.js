import { ROLE_NAMES } from '@awaybook/rules/roles';
import { useSignOut } from '../../components/session/useSignOut';
import { useBadgeCounts } from '../../components/shell/useBadgeCounts';
import { Monogram } from '../../components/ui/Monogram';
import { CountBadge } from '../../components/ui/CountBadge';
import { Section } from '../../components/ui/Section';
import { Page } from '../../components/ui/Page';
import { ListItem } from '../../components/ui/ListItem';
import { useMe } from '../../hooks/useMe';
import { sectionsFor } from '../../navigation/destinations';

export default function MoreScreen({ navigation }) {
  const me = useMe();
  const counts = useBadgeCounts();
  const [signOut] = useSignOut();

  return (
    <Page title="More" width="narrow">
      <Section>
        <ListItem
          left={<Monogram name={me.member.name} size={48} />}
          title={me.member.name}
          subtitle={`${ROLE_NAMES[me.member.role]} at ${me.organization.name}`}
        />
      </Section>
      {sectionsFor(me).map(({ title, places }) => (
        <Section key={title} title={title}>
          {places.map(({ name, label, icon }) => (
            <ListItem
              key={name}
              icon={icon}
              title={label}
              right={<CountBadge count={counts[name]} />}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </Section>
      ))}
      <Section>
        <ListItem danger icon="log-out" title="Sign out" chevron={false} onPress={signOut} />
      </Section>
    </Page>
  );
}
