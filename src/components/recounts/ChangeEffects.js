import { formatCount, formatDays, formatNumber, formatRange } from '@awaybook/rules/format';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { joinFacts } from '../../utils/joinFacts';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { Stack } from '../ui/Stack';

const MOST_LISTED = 30;

function Requests({ title, requests, figureOf }) {
  const { today } = useMe();
  if (requests.length === 0) return null;
  const unlisted = requests.length - MOST_LISTED;
  return (
    <Section
      title={`${formatCount(requests.length, 'request')} ${title}`}
      note={unlisted > 0 && `And ${unlisted} more.`}
    >
      {requests.slice(0, MOST_LISTED).map(request => (
        <ListItem
          key={request.id}
          title={request.memberName}
          subtitle={joinFacts(
            request.leaveTypeName,
            formatRange(request.startDate, request.endDate, today),
          )}
          value={figureOf(request)}
        />
      ))}
    </Section>
  );
}

/** The requests that a change would cancel or recount. */
export function ChangeEffects({ cancelled, recounted }) {
  return (
    <Stack style={styles.lists}>
      <Requests
        title="will be cancelled"
        requests={cancelled}
        figureOf={({ days }) => formatDays(days)}
      />
      <Requests
        title="will be recounted"
        requests={recounted}
        figureOf={({ daysBefore, days }) => `${formatNumber(daysBefore)} → ${formatDays(days)}`}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ lists: { marginTop: 8 } });
