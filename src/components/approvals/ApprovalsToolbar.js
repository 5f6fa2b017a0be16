import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { useGetWaitingCountQuery } from '../../services/approvals.service';
import { makeStyles } from '../../theme/makeStyles';
import { TeamFilter } from '../teams/TeamFilter';
import { Scroller } from '../ui/Scroller';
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
  const styles = useStyles();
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
      <Scroller horizontal showsHorizontalScrollIndicator={false} style={styles.filters}>
        <Stack row gap="sm" style={styles.chips}>
          {isAdmin && <Select compact label="Whose" options={SCOPES} {...filter('scope')} />}
          <Select compact label="Kind" options={KINDS} {...filter('kind')} />
          {isAdmin && <TeamFilter {...filter('teamId')} />}
        </Stack>
      </Scroller>
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  views: { minWidth: 260 },
  // Filters that do not fit slide under the screen's edge, not under the page's margin.
  filters: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  chips: { paddingHorizontal: space.lg, paddingVertical: space.xs },
}));
