import { Linking } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { useGetAdminsQuery } from '../../services/account.service';
import { Monogram } from '../ui/Monogram';
import { Section } from '../ui/Section';
import { FeatherIcon } from '../ui/FeatherIcon';
import { QueryState } from '../ui/QueryState';
import { ListItem } from '../ui/ListItem';
import { showToast } from '../ui/toast';

export function AdminContacts({ empty }) {
  const { copyText } = usePlatform();
  const admins = useGetAdminsQuery();

  async function writeTo(email) {
    try {
      await Linking.openURL(`mailto:${encodeURIComponent(email).replace('%40', '@')}`);
    } catch {
      await copyText(email);
      showToast('No mail app was found, so the address was copied.', { tone: 'info' });
    }
  }

  return (
    <QueryState query={admins}>
      {({ items }) =>
        items.length === 0 ? (
          empty
        ) : (
          <Section
            title="Write to an admin"
            note="Admins can correct your allowance, working days, approver, hours and leave."
          >
            {items.map(({ id, name, email }) => (
              <ListItem
                key={id}
                left={<Monogram name={name} />}
                title={name}
                subtitle={email}
                right={<FeatherIcon name="mail" tone="accent" />}
                chevron={false}
                onPress={() => writeTo(email)}
              />
            ))}
          </Section>
        )
      }
    </QueryState>
  );
}
