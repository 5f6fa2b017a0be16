import { InPages } from '../ui/InPages';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { Text } from '../ui/Text';

export function ProblemList({ rows, columns }) {
  function describe({ field, message }) {
    const column = field && columns.find(each => each.field === field);
    return column?.heading ? `${column.heading}: ${message}` : message;
  }
  return (
    <InPages title="Problems" items={rows} size={5}>
      {page => (
        <Section>
          {page.map(({ row, name, problems }) => (
            <ListItem key={row} title={name ? `Row ${row}, ${name}` : `Row ${row}`}>
              {problems.map(describe).map(text => (
                <Text key={text} variant="small" tone="danger">
                  {text}
                </Text>
              ))}
            </ListItem>
          ))}
        </Section>
      )}
    </InPages>
  );
}
