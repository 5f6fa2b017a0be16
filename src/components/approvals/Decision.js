import { useNavigation } from '@react-navigation/native';
import { useGetPastDecisionsInfiniteQuery } from '../../services/approvals.service';
import { itemsOf } from '../../services/paging';
import { HistoryList } from '../history/HistoryList';
import { BlankSlate } from '../ui/BlankSlate';
import { QueryState } from '../ui/QueryState';
import { ListItem } from '../ui/ListItem';
import { timesheetRoute } from '../weeks/timesheetRoute';
import { ItemFrame } from './ItemFrame';

/** One past decision. Reopening a week or cancelling leave is done on the record's own screen. */
export function Decision({ decision }) {
  const navigation = useNavigation();
  const { id, isoWeek, memberId } = decision;
  const [icon, title, place] = isoWeek
    ? ['clock', 'Open the week', timesheetRoute(isoWeek, memberId)]
    : ['sun', 'Open the request', ['Request', { id }]];
  return (
    <ItemFrame
      item={decision}
      link={<ListItem icon={icon} title={title} onPress={() => navigation.navigate(...place)} />}
    >
      <HistoryList title="Decision" history={[decision]} />
    </ItemFrame>
  );
}

/** For whoever follows a link to an item that waits no more. */
export function LatestDecision({ id }) {
  const query = useGetPastDecisionsInfiniteQuery({ id, limit: 1 });
  const [decision] = itemsOf(query.currentData);
  if (decision) return <Decision decision={decision} />;
  return (
    <QueryState query={query}>
      {() => (
        <BlankSlate
          icon="check-circle"
          title="Nothing for you to do"
          message="This was withdrawn, or is with another approver now."
        />
      )}
    </QueryState>
  );
}
