import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { useGetWaitingCountQuery } from '../../services/approvals.service';
import { TeamFilter } from '../teams/TeamFilter';
import { ChipStrip } from '../ui/ChipStrip';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Select } from '../ui/Select';
import { Stack } from '../ui/Stack';

const KINDS = [
  { value: undefined, label: 'All kinds' },
  { value: 'leave', label: 'Requests' },
  { value: 'week', label: 'Weeks' },
  { value: 'cancellation', label: 'Cancellations' },
  { value: 'giveBack', label: 'Sick during leave' },
];

const SCOPES = [
  { value: undefined, label: 'Mine', note: 'What comes to you' },
  { value: 'everyone', label: 'Everyone’s', note: 'Also what goes to other approvers' },
];

export function ApprovalsToolbar({ view, filters, onChange }) {
  const { wide } = useLayout();
  const { isAdmin } = useMe();
  const { data: waiting } = useGetWaitingCountQuery(filters);
  const filter = name => ({
    value: filters[name],
    onChange: value => onChange({ [name]: value }),
  });

  return (
    <Stack row={wide} wrap={wide} gap="md" justify="space-between">
      <SegmentedControl
        label="Show"
        value={view}
        onChange={chosen => onChange({ view: chosen })}
        options={[
          { value: 'waiting', label: 'Waiting', count: waiting?.count },
          { value: 'decided', label: 'Decided' },
        ]}
        style={wide && styles.views}
      />
      <ChipStrip>
        {isAdmin && <Select compact label="Whose" options={SCOPES} {...filter('scope')} />}
        <Select compact label="Kind" options={KINDS} {...filter('kind')} />
        {isAdmin && <TeamFilter {...filter('teamId')} />}
      </ChipStrip>
    </Stack>
  );
}

const styles = StyleSheet.create({ views: { minWidth: 260 } });
