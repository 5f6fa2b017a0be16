import { formatDate, monthName } from '@awaybook/rules/format';
import { daysOfWorkWeek } from '@awaybook/rules/workPatterns';
import { GeneralSheet } from '../../components/organization/GeneralSheet';
import { LeaveYearSheet } from '../../components/organization/LeaveYearSheet';
import { TimeBankSheet } from '../../components/organization/TimeBankSheet';
import { cityOf } from '../../components/organization/TimeZoneField';
import { WorkWeekSheet } from '../../components/organization/WorkWeekSheet';
import { Columns } from '../../components/ui/Columns';
import { Section } from '../../components/ui/Section';
import { Page } from '../../components/ui/Page';
import { QueryState } from '../../components/ui/QueryState';
import { ListItem } from '../../components/ui/ListItem';
import { PatternTimeline } from '../../components/workPatterns/PatternTimeline';
import { useTakeBack } from '../../components/workPatterns/useTakeBack';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import {
  useDeleteWorkWeekMutation,
  useGetOrganizationQuery,
} from '../../services/organization.service';

const SHEETS = new Map([
  ['general', GeneralSheet],
  ['workWeek', WorkWeekSheet],
  ['leaveYear', LeaveYearSheet],
  ['timeBank', TimeBankSheet],
]);

export default function OrganizationScreen({ navigation, route }) {
  const { today } = useMe();
  const query = useGetOrganizationQuery();
  const OpenSheet = SHEETS.get(route.params?.edit);
  const edit = sheet => () => navigation.setParams({ edit: sheet });

  const remove = useTakeBack(useDeleteWorkWeekMutation());
  const [takeBack] = useAction(from => remove({ from }));

  return (
    <Page back title="Organization" onRefresh={query.refetch}>
      <QueryState query={query}>
        {organization => (
          <>
            <Columns>
              <Section title="General">
                <ListItem title="Name" value={organization.name} onPress={edit('general')} />
                <ListItem
                  title="Time zone"
                  value={cityOf(organization.timeZone)}
                  onPress={edit('general')}
                />
                <ListItem
                  title="Leave year starts"
                  subtitle={organization.leaveYearFixed && 'Fixed, as leave has been booked'}
                  value={`1 ${monthName(organization.leaveYearStartMonth)}`}
                  onPress={organization.leaveYearFixed ? undefined : edit('leaveYear')}
                />
                <ListItem
                  title="Time bank"
                  subtitle="Extra hours become time off"
                  value={
                    organization.timeBankFrom
                      ? `From ${formatDate(organization.timeBankFrom, today)}`
                      : 'Off'
                  }
                  onPress={edit('timeBank')}
                />
              </Section>
              <PatternTimeline
                title="Work week"
                note="For everyone who has no work pattern of their own."
                action={{ label: 'Change work week', onPress: edit('workWeek') }}
                periods={organization.workWeeks.map(week => ({
                  from: week.from,
                  days: daysOfWorkWeek(week),
                }))}
                onTakeBack={takeBack}
              />
            </Columns>
            {OpenSheet && <OpenSheet organization={organization} onClose={edit(undefined)} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
