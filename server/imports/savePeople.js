import { distinct } from '@awaybook/rules/lists';
import { addCalendars } from '../holidays/calendarActions.js';
import { saveMembers } from '../members/save.js';
import { addTeams, setLeads } from '../teams/actions.js';
import { saveBalances } from './balances.js';
import { changesMember } from './planMembers.js';

/** The teams, or the calendars, that people are given and that do not exist yet. */
export const newAmong = (people, place) =>
  distinct(people.map(person => person[place])).filter(each => each && !each.id);

/** Makes the function that gives the id of an existing team or calendar, or of one of these. */
function idFinder(added) {
  const ids = new Map(added.map(({ id, name }) => [name, id]));
  return place => place && (place.id ?? ids.get(place.name));
}

/** Saves what was planned for each person, and gives the requests that this recounted. */
export async function savePeople(ctx, people) {
  const newTeams = newAmong(people, 'team');
  // A lead may be among those still to be added, so leads follow the members.
  const idOfTeam = idFinder(
    await addTeams(
      ctx,
      newTeams.map(({ name }) => ({ name })),
    ),
  );
  const idOfCalendar = idFinder(await addCalendars(ctx, newAmong(people, 'calendar')));
  const toMember = ({ after, team, calendar }) => ({
    ...after,
    // Saying that someone is active would bring back a leaver.
    active: undefined,
    teamId: idOfTeam(team),
    holidayCalendarId: idOfCalendar(calendar),
  });
  const { recounted } = await saveMembers(ctx, {
    added: people.filter(person => !person.before).map(toMember),
    changed: people.filter(person => person.before && changesMember(person)).map(toMember),
  });
  await setLeads(
    ctx,
    newTeams.map(team => ({ id: idOfTeam(team), leadId: team.leadId })),
  );
  await saveBalances(ctx, people);
  return recounted;
}
