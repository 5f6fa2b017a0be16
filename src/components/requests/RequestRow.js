import { isLive } from '@awaybook/rules/coverage';
import { formatDays } from '@awaybook/rules/format';
import { isGrowing } from '@awaybook/rules/requests/states';
import { describeDates } from '@awaybook/rules/requests/wording';
import { useMe } from '../../hooks/useMe';
import { makeStyles } from '../../theme/makeStyles';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { KindBadge } from './KindBadge';
import { RequestStatus } from './RequestStatus';

export const describeDays = request =>
  formatDays(request.days) + (isGrowing(request) ? ' so far' : '');

export function RequestRow({ request, ...props }) {
  const styles = useStyles();
  const { today } = useMe();
  const { kind, color, status, leaveTypeName, replacesId, reviewComment } = request;
  const facts = [
    replacesId && status === 'pending' ? 'New dates' : leaveTypeName,
    describeDays(request),
  ];
  return (
    <ListItem
      {...props}
      left={<KindBadge kind={kind} color={isLive(request) && color} />}
      title={describeDates(request, today)}
    >
      <Stack row wrap gap={2} justify="space-between" style={styles.facts}>
        <Text variant="small" style={styles.type}>
          {facts.join(' · ')}
        </Text>
        <RequestStatus request={request} />
      </Stack>
      {status === 'rejected' && (
        <Text variant="small" lines={2}>
          “{reviewComment}”
        </Text>
      )}
    </ListItem>
  );
}

const useStyles = makeStyles(({ space }) => ({
  facts: { columnGap: space.md },
  type: { flexShrink: 1 },
}));
