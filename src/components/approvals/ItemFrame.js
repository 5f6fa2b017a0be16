import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { Dot } from '../ui/Dot';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { whatOf, whenOf } from './itemWords';

/** Heads an item's details with what it is, and ends them with the ways on from it. */
export function ItemFrame({ item, link, children }) {
  const navigation = useNavigation();
  const { today } = useMe();
  const { memberId, memberName, team, request } = item;
  return (
    <>
      <Stack gap="xs">
        <Stack row gap="sm">
          {request && <Dot color={request.color} />}
          <Text variant="strong" tone="soft">
            {whatOf(item)}
          </Text>
        </Stack>
        <Text variant="title">{whenOf(item, today)}</Text>
      </Stack>
      {children}
      {item.manages && (
        <Section>
          {link}
          <ListItem
            icon="user"
            title={`More about ${memberName}`}
            subtitle={team}
            onPress={() => navigation.navigate('Person', { memberId })}
          />
        </Section>
      )}
    </>
  );
}
