import { formatWithPart } from '@awaybook/rules/format';
import { StyleSheet } from 'react-native';
import { Monogram } from '../ui/Monogram';
import { Dot } from '../ui/Dot';
import { FeatherIcon } from '../ui/FeatherIcon';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function AbsenceRow({ item: { name, label, part, color, working } }) {
  return (
    <ListItem left={<Monogram name={name} />} title={name}>
      <Stack row gap={6}>
        {working ? <FeatherIcon name="home" size={12} /> : <Dot color={color} size={8} />}
        <Text variant="small" style={styles.label}>
          {formatWithPart(label, part)}
        </Text>
      </Stack>
    </ListItem>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
