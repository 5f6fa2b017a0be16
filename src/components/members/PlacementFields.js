import { useGetHolidayCalendarsQuery } from '../../services/holidays.service';
import { useGetTeamsQuery } from '../../services/teams.service';
import { optionOf } from '../../utils/options';
import { DateField } from '../form/DateField';
import { OptionField } from '../form/OptionField';
import { MemberField } from './MemberField';

export const PLACEMENT_FIELDS = ['teamId', 'approverId', 'holidayCalendarId', 'startDate'];

/** Where a member belongs. Teams and calendars are asked about only where there is a choice. */
export function PlacementFields({ memberId, teamId }) {
  const teams = useGetTeamsQuery().data?.items ?? [];
  const calendars = useGetHolidayCalendarsQuery().data?.items ?? [];
  const team = teams.find(({ id }) => id === teamId);
  const hasLead = team?.leadApproves && team.leadId !== memberId;
  return (
    <>
      {teams.length > 0 && (
        <OptionField
          name="teamId"
          label="Team"
          options={[{ value: null, label: 'No team' }, ...teams.map(optionOf)]}
        />
      )}
      <MemberField
        name="approverId"
        label="Approver"
        role="approver"
        excludeId={memberId}
        noneLabel={hasLead ? `The team’s lead (${team.leadName})` : 'The admins'}
      />
      {calendars.length > 1 && (
        <OptionField
          name="holidayCalendarId"
          label="Holidays"
          options={calendars.map(optionOf)}
          hint={memberId && 'A move to another calendar applies from today.'}
        />
      )}
      <DateField
        clearable
        name="startDate"
        label="Start date"
        placeholder="Not set"
        hint="Someone who starts during a leave year gets a share of its allowance."
      />
    </>
  );
}
