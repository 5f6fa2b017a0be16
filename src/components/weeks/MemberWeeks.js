import { useNavigation } from '@react-navigation/native';
import { itemsOf } from '../../services/paging';
import { useGetWeeksInfiniteQuery } from '../../services/weeks.service';
import { MoreItem } from '../ui/MoreItem';
import { Section } from '../ui/Section';
import { QueryState } from '../ui/QueryState';
import { ListItem } from '../ui/ListItem';
import { timesheetRoute } from './timesheetRoute';
import { WeekRow } from './WeekRow';

/** A person's latest weeks, for their page. */
export function MemberWeeks({ memberId }) {
  const navigation = useNavigation();
  const query = useGetWeeksInfiniteQuery({ memberId, limit: 4 });
  const weeks = itemsOf(query.currentData);
  const open = () => navigation.navigate(...timesheetRoute(undefined, memberId));

  return (
    <Section title="Weeks" action={{ label: 'Open timesheet', onPress: open }}>
      {weeks.length === 0 && (
        <QueryState query={query}>
          {() => <ListItem icon="clock" title="No entries yet" />}
        </QueryState>
      )}
      {weeks.map(week => (
        <WeekRow key={week.id} week={week} memberId={memberId} />
      ))}
      {query.hasNextPage && <MoreItem title="Show earlier weeks" onPress={query.fetchNextPage} />}
    </Section>
  );
}
