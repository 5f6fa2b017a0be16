import { StyleSheet } from 'react-native';
import { Avatar } from '../ui/Avatar';
import { Dot } from '../ui/Dot';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { withPart } from './calendarDays';

export function AbsenceRow({ item: { name, label, part, color, working } }) {
  return (
    <Row left={<Avatar name={name} />} title={name}>
      <Stack row gap={6}>
        {working ? <Icon name="home" size={12} /> : <Dot color={color} size={8} />}
        <Text variant="small" style={styles.label}>
          {withPart(label, part)}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
