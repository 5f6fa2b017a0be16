import { useNavigation } from '@react-navigation/native';
import { Monogram } from '../ui/Monogram';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { Lozenge } from '../ui/Lozenge';
import { Presence } from './Presence';

/** One of my people, on a phone. */
export function TeamRow({ person }) {
  const navigation = useNavigation();
  return (
    <ListItem
      left={<Monogram name={person.name} />}
      title={person.name}
      onPress={() => navigation.navigate('Person', { memberId: person.id })}
    >
      <Stack gap="xs">
        <Presence presence={person.today} />
        {person.unsubmitted && (
          <Lozenge tone="warning" icon="clock" label="Last week not submitted" />
        )}
      </Stack>
    </ListItem>
  );
}
