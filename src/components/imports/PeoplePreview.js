import { formatAs, formatNumber } from '@awaybook/rules/format';
import { ROLE_NAMES } from '@awaybook/rules/roles';
import { Status } from '../ui/Status';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { InPages } from './InPages';

const OUTCOMES = {
  added: { label: 'New', tone: 'success' },
  updated: { label: 'Updated', tone: 'info' },
  unchanged: { label: 'No change', tone: 'neutral' },
  problem: { label: 'Problem', tone: 'danger' },
};

const personOf = ({ name, email, notes }) => (
  <>
    <Text variant="strong">{name ?? '–'}</Text>
    {email ? (
      <Text variant="small" lines={1}>
        {email}
      </Text>
    ) : null}
    {notes.map(note => (
      <Text key={note} variant="caption" tone="info">
        {note}
      </Text>
    ))}
  </>
);

const DETAILS = {
  team: { flex: 3, show: String },
  role: { width: 90, show: role => ROLE_NAMES[role] },
  approver: { flex: 3, show: String },
  startDate: { width: 108, show: date => formatAs(date, 'd MMM yyyy') },
};
const AMOUNT = { width: 84, align: 'right', show: formatNumber };

function tableColumns({ columns, fields }) {
  const details = fields
    .filter(({ key, sets }) => (sets || DETAILS[key]) && columns.some(({ field }) => field === key))
    .map(({ key, label }) => {
      const { show, ...size } = DETAILS[key] ?? AMOUNT;
      return { key, title: label, ...size, render: row => (key in row ? show(row[key]) : '–') };
    });
  return [
    { key: 'row', title: 'Row', width: 56 },
    { key: 'name', title: 'Person', flex: 5, render: personOf },
    ...details,
    {
      key: 'outcome',
      title: 'Result',
      width: 104,
      align: 'right',
      render: row => <Status {...OUTCOMES[row.outcome]} />,
    },
  ];
}

export function PeoplePreview({ preview }) {
  const columns = tableColumns(preview);
  return (
    <InPages title="People" items={preview.rows} size={25}>
      {rows => (
        <Table
          label="People"
          columns={columns}
          rows={rows}
          keyOf={row => row.row}
          minWidth={columns.length * 104}
        />
      )}
    </InPages>
  );
}
