import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Presence } from './Presence';

/** One of my people, on a phone. */
export function TeamRow({ person }) {
  const navigation = useNavigation();
  return (
    <Row
      left={<Avatar name={person.name} />}
      title={person.name}
      onPress={() => navigation.navigate('Person', { memberId: person.id })}
    >
      <Stack gap="xs">
        <Presence presence={person.today} />
        {person.unsubmitted && <Tag tone="warning" icon="clock" label="Last week not submitted" />}
      </Stack>
    </Row>
  );
}
