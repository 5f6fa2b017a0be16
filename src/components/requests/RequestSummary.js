import { isLive } from '@awaybook/rules/coverage';
import { formatDate } from '@awaybook/rules/format';
import { isOpenSickness } from '@awaybook/rules/requests/states';
import { describeDates } from '@awaybook/rules/requests/wording';
import { useMe } from '../../hooks/useMe';
import { makeStyles } from '../../theme/makeStyles';
import { NO_END_LABEL } from '../sickness/expectedEnd';
import { Facts } from '../ui/Facts';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeLength } from './describeLength';
import { KindBadge } from './KindBadge';
import { RequestStatus } from './RequestStatus';

function factsOf(request, { member, today }) {
  const { kind, memberId, memberName, expectedEndDate, reason, replaces } = request;
  const lastSickDay = expectedEndDate
    ? `Expected ${formatDate(expectedEndDate, today)}`
    : NO_END_LABEL;
  return [
    memberId !== member.id && { label: 'Person', value: memberName },
    replaces && { label: 'In place of', value: describeDates(replaces, today) },
    isOpenSickness(request) && { label: 'Last sick day', value: lastSickDay },
    reason && { label: kind === 'sick' ? 'Note' : 'Reason', value: reason },
  ].filter(Boolean);
}

export function RequestSummary({ request }) {
  const styles = useStyles();
  const me = useMe();
  const facts = factsOf(request, me);
  return (
    <Section>
      <Stack row style={styles.head}>
        <KindBadge size={24} kind={request.kind} color={isLive(request) && request.color} />
        <Stack gap="xs" style={styles.words}>
          <Text variant="title">{describeDates(request, me.today)}</Text>
          <Stack row wrap gap="md">
            <Text tone="soft">{describeLength(request)}</Text>
            <RequestStatus request={request} />
          </Stack>
        </Stack>
      </Stack>
      {facts.length > 0 && <Facts items={facts} />}
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({ head: { padding: space.lg }, words: { flex: 1 } }));
