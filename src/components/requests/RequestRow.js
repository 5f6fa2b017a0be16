import { isLive } from '@awaybook/rules/coverage';
import { describeDates } from '@awaybook/rules/requests/wording';
import { useMe } from '../../hooks/useMe';
import { makeStyles } from '../../theme/makeStyles';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeLength } from './describeLength';
import { KindBadge } from './KindBadge';
import { RequestStatus } from './RequestStatus';

export function RequestRow({ request, ...props }) {
  const styles = useStyles();
  const { today } = useMe();
  const { kind, color, status, leaveTypeName, replacesId, reviewComment } = request;
  const facts = [
    replacesId && status === 'pending' ? 'New dates' : leaveTypeName,
    describeLength(request),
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
