import { formatCount } from '@awaybook/rules/format';
import { useNavigation } from '@react-navigation/native';
import { useGetSetupQuery } from '../../services/organization.service';
import { useGetTeamsQuery } from '../../services/teams.service';
import { HolidayReminder } from '../holidays/HolidayReminder';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';

/** What a spreadsheet does not bring along, and people would miss on their first day. */
export function NextSteps() {
  const navigation = useNavigation();
  const calendars = useGetSetupQuery().currentData?.calendarsToFill ?? [];
  const leaderless = useGetTeamsQuery().data?.items.filter(team => !team.leadApproves) ?? [];
  return (
    <Section title="Before people sign in">
      {calendars.map(calendar => (
        <HolidayReminder key={calendar.id} calendar={calendar} />
      ))}
      {leaderless.length > 0 && (
        <ListItem
          icon="users"
          title="Choose team leads"
          subtitle={`${formatCount(leaderless.length, 'team has', 'teams have')} none yet.`}
          onPress={() => navigation.navigate('Teams', { team: leaderless[0].id })}
        />
      )}
      <ListItem
        icon="clock"
        title="Give part-timers their days"
        subtitle="Open each one and change their work pattern, so that days off cost no leave."
        onPress={() => navigation.navigate('Members')}
      />
    </Section>
  );
}
