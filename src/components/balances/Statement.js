import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { Section } from '../ui/Section';
import { Link } from '../ui/Link';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { ReverseButton } from './ReverseButton';

function Change({ row }) {
  const styles = useStyles();
  return (
    <Text variant="strong" tone={row.line.amount > 0 ? 'success' : undefined} style={styles.figure}>
      {row.change}
    </Text>
  );
}

function PhoneLine({ row }) {
  const styles = useStyles();
  const figures = (
    <View style={styles.figures}>
      {row.change ? <Change row={row} /> : null}
      <Text variant="small" style={styles.figure}>
        = {row.total}
      </Text>
    </View>
  );
  return (
    <ListItem
      title={row.title}
      subtitle={row.when}
      right={figures}
      onPress={row.open}
      chevron={false}
    >
      {row.note ? <Text variant="small">{row.note}</Text> : null}
      {row.reversible && <ReverseButton row={row} style={styles.inlineLink} />}
    </ListItem>
  );
}

function WhatCell({ row }) {
  const styles = useStyles();
  return (
    <Stack row gap="md">
      <View style={styles.words}>
        {row.open ? (
          <Link title={row.title} onPress={row.open} style={styles.inlineLink} />
        ) : (
          <Text variant="strong">{row.title}</Text>
        )}
        {row.note ? <Text variant="small">{row.note}</Text> : null}
      </View>
      {row.reversible && <ReverseButton row={row} />}
    </Stack>
  );
}

const COLUMNS = [
  { key: 'when', title: 'Date', width: 112 },
  { key: 'title', title: 'What', render: row => <WhatCell row={row} /> },
  {
    key: 'change',
    title: 'Change',
    width: 116,
    align: 'right',
    render: row => <Change row={row} />,
  },
  { key: 'total', title: 'Balance', width: 108, align: 'right' },
];

/** The dated lines of a balance, each with the running total. Rows come from useStatementRows. */
export function Statement({ rows }) {
  const { wide } = useLayout();
  if (wide) return <Table label="Statement" columns={COLUMNS} rows={rows} minWidth={560} />;
  return (
    <Section title="Statement">
      {rows.map(row => (
        <PhoneLine key={row.id} row={row} />
      ))}
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  words: { flex: 1 },
  figures: { alignItems: 'flex-end', alignSelf: 'flex-start', gap: 2 },
  figure: { fontVariant: ['tabular-nums'] },
  // Full height for the thumb, without making its line taller.
  inlineLink: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -space.md },
}));
