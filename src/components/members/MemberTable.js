import { ROLE_NAMES } from '@awaybook/rules/roles';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { Monogram } from '../ui/Monogram';
import { IconAction } from '../ui/IconAction';
import { Stack } from '../ui/Stack';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { approverOf } from './approverOf';
import { EditMemberSheet } from './EditMemberSheet';
import { MemberStatus } from './MemberStatus';

const nameCell = ({ name, email }) => (
  <Stack row gap="md">
    <Monogram name={name} />
    <View style={styles.words}>
      <Text variant="strong" lines={1}>
        {name}
      </Text>
      {email ? (
        <Text variant="small" lines={1}>
          {email}
        </Text>
      ) : null}
    </View>
  </Stack>
);

const columnsFor = (me, onEdit) => [
  { key: 'name', title: 'Name', flex: 3.4, render: nameCell },
  { key: 'role', title: 'Role', width: 100, render: member => ROLE_NAMES[member.role] },
  {
    key: 'team',
    title: 'Team',
    flex: 2,
    render: member => <Text lines={2}>{member.team ?? '–'}</Text>,
  },
  { key: 'approver', title: 'Approver', flex: 2, render: member => approverOf(member, me) },
  { key: 'status', title: 'Status', flex: 1.7, render: member => <MemberStatus member={member} /> },
  {
    key: 'edit',
    width: 60,
    render: member => (
      <IconAction
        icon="edit-2"
        size={18}
        label={`Edit ${member.name}`}
        onPress={() => onEdit(member)}
      />
    ),
  },
];

export function MemberTable({ members, onOpen }) {
  const me = useMe();
  const [editing, setEditing] = useState(null);
  const columns = useMemo(() => columnsFor(me, setEditing), [me]);
  return (
    <>
      <Table label="Members" columns={columns} rows={members} minWidth={760} onRowPress={onOpen} />
      {editing && <EditMemberSheet member={editing} onClose={() => setEditing(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
