import { formatAs, formatNumber } from '@awaybook/rules/format';
import { ROLE_NAMES } from '@awaybook/rules/roles';
import { useLayout } from '../../hooks/useLayout';
import { InPages } from '../ui/InPages';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { Status } from '../ui/Status';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';

const OUTCOMES = {
  added: { label: 'New', tone: 'success' },
  updated: { label: 'Updated', tone: 'info' },
  unchanged: { label: 'No change', tone: 'neutral' },
  problem: { label: 'Problem', tone: 'danger' },
};

const notesOf = ({ notes }) =>
  notes.length > 0 && (
    <Text variant="caption" tone="info">
      {notes.join(' ')}
    </Text>
  );

const outcomeOf = ({ outcome }) => <Status {...OUTCOMES[outcome]} />;

const personOf = row => (
  <>
    <Text variant="strong">{row.name ?? '–'}</Text>
    {row.email ? (
      <Text variant="small" lines={1}>
        {row.email}
      </Text>
    ) : null}
    {notesOf(row)}
  </>
);

const DETAILS = {
  team: { flex: 3, show: String },
  role: { width: 90, show: role => ROLE_NAMES[role] },
  approver: { flex: 3, show: String },
  holidayCalendar: { flex: 2.5, show: String },
  startDate: { width: 108, show: date => formatAs(date, 'd MMM yyyy') },
};
const AMOUNT = { width: 84, align: 'right', show: formatNumber };

/** A table column for each field that the file has, name and e-mail aside. */
const detailsOf = ({ columns, fields }) =>
  fields
    .filter(({ key, sets }) => (sets || DETAILS[key]) && columns.some(({ field }) => field === key))
    .map(({ key, label }) => {
      const { show, ...size } = DETAILS[key] ?? AMOUNT;
      return { key, title: label, ...size, render: row => (key in row ? show(row[key]) : '–') };
    });

function PeopleTable({ rows, details }) {
  const columns = [
    { key: 'row', title: 'Row', width: 56 },
    { key: 'name', title: 'Person', flex: 6, render: personOf },
    ...details,
    { key: 'outcome', title: 'Result', width: 104, align: 'right', render: outcomeOf },
  ];
  return (
    <Table
      label="People"
      columns={columns}
      rows={rows}
      keyOf={row => row.row}
      minWidth={columns.length * 104}
    />
  );
}

function PeopleList({ rows, details }) {
  return (
    <Section>
      {rows.map(row => (
        <ListItem
          key={row.row}
          title={row.name ?? `Row ${row.row}`}
          subtitle={row.email}
          right={outcomeOf(row)}
        >
          <Text variant="caption">
            {details
              .filter(({ key }) => key in row)
              .map(({ title, render }) => `${title}: ${render(row)}`)
              .join('\n')}
          </Text>
          {notesOf(row)}
        </ListItem>
      ))}
    </Section>
  );
}

export function PeoplePreview({ preview }) {
  const People = useLayout().roomForTables ? PeopleTable : PeopleList;
  return (
    <InPages title="People" items={preview.rows} size={25}>
      {rows => <People rows={rows} details={detailsOf(preview)} />}
    </InPages>
  );
}
