import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../hooks/useMe';
import { useGetAwayTodayQuery } from '../../services/calendar.service';
import { yearMonthOf } from '../../utils/months';
import { AbsenceRow } from '../calendar/AbsenceRow';
import { keyOfItem } from '../calendar/calendarDays';
import { Section } from '../ui/Section';
import { IconDisc } from '../ui/IconDisc';
import { QueryState } from '../ui/QueryState';
import { ListItem } from '../ui/ListItem';

const MOST_SHOWN = 4;
// A large organization has hundreds away each day, which Home does not count.
const MOST_READ = 10;

function namesOf(items, more) {
  const names = items
    .slice(0, MOST_SHOWN)
    .map(item => item.name)
    .join(', ');
  if (more) return `${names} and others`;
  return items.length > MOST_SHOWN ? `${names} and ${items.length - MOST_SHOWN} more` : names;
}

/** Who in one's team is away. For someone with no team, the server says who their colleagues are. */
export function AwayToday() {
  const navigation = useNavigation();
  const { member, today, alone } = useMe();
  const query = useGetAwayTodayQuery(
    { from: today, to: today, scope: 'colleagues', limit: MOST_READ },
    { skip: alone },
  );
  if (alone || query.isLoading) return null;

  const openCalendar = () => navigation.navigate('Calendar', { month: yearMonthOf(today) });

  function list({ items, more }) {
    const colleagues = items.filter(item => item.memberId !== member.id);
    const away = colleagues.filter(item => !item.working);
    const atHome = colleagues.filter(item => item.working);
    return (
      <Section title="Away today" action={{ label: 'Open calendar', onPress: openCalendar }}>
        {away.length === 0 && (
          <ListItem
            icon="users"
            title={member.teamId ? 'Nobody else in your team is away' : 'No colleagues are away'}
          />
        )}
        {away.slice(0, MOST_SHOWN).map(item => (
          <AbsenceRow key={keyOfItem(item)} item={item} />
        ))}
        {away.length > MOST_SHOWN && (
          <ListItem
            left={<IconDisc icon="users" />}
            title={more ? 'See everyone who is away' : `${away.length - MOST_SHOWN} more`}
            onPress={openCalendar}
          />
        )}
        {atHome.length > 0 && (
          <ListItem
            left={<IconDisc icon="home" />}
            title="Working at home"
            subtitle={namesOf(atHome, more)}
          />
        )}
      </Section>
    );
  }

  if (!query.currentData && query.error?.offline) {
    return (
      <Section title="Away today">
        <ListItem icon="wifi-off" title="Shown when you are back online" />
      </Section>
    );
  }
  const content = <QueryState query={query}>{list}</QueryState>;
  return query.currentData ? content : <Section title="Away today">{content}</Section>;
}
