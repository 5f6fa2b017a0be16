import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { Section } from '../ui/Section';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';

const IGNORED = { value: 'ignored', label: 'Ignored' };

/** What each of the file's columns was taken to hold, which the admin can overrule. */
export function ColumnChoices({ preview: { columns, fields }, onChange, disabled }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const options = [IGNORED, ...fields.map(({ key, label }) => ({ value: key, label }))];
  const ignored = columns.filter(column => column.ignored).length;
  return (
    <Section padded title={`Columns: ${columns.length - ignored} read, ${ignored} ignored`}>
      <View style={styles.grid}>
        {columns.map(({ index, heading, field, example }) => {
          const title = heading || `Column ${index + 1}`;
          return (
            <View key={index} style={[styles.column, wide && styles.beside]}>
              <Text variant="label" lines={1}>
                {title}
                <Text variant="caption">{`  ${example ?? 'empty'}`}</Text>
              </Text>
              <Select
                label={`Read ${title} as`}
                options={options}
                value={field}
                placeholder={IGNORED.label}
                disabled={disabled}
                onChange={chosen => onChange(index, chosen)}
              />
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
  column: { width: '100%', padding: space.sm, gap: space.xs },
  beside: { width: '25%', minWidth: 200 },
}));
