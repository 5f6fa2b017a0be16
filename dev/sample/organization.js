import { yearOf } from '@awaybook/rules/dates';
import { apiClient } from '../apiClient.js';
import { SAMPLE_PASSWORD, SAMPLE_PEOPLE, SAMPLE_TEAMS } from './people.js';

export const SAMPLE_TIME_ZONE = 'Europe/London';
const ALLOWANCE = 25;

async function signUp(url, { name, email }) {
  const { token } = await apiClient(url).post('/auth/sign-up', {
    name,
    email,
    password: SAMPLE_PASSWORD,
  });
  return apiClient(url, token);
}

async function addPerson(url, admin, person) {
  // The admin keeps the records of someone with no login.
  if (!person.email)
    return { ...person, ...admin, id: (await admin.post('/members', { name: person.name })).id };
  const client = await signUp(url, person);
  const { code } = await admin.post('/invites', {
    email: person.email,
    role: person.role ?? 'employee',
  });
  return { ...person, ...client, id: (await client.post('/invites/accept', { code })).id };
}

async function addHolidays(admin, year) {
  const { items } = await admin.get('/holidays/suggestions', {
    country: 'GB',
    region: 'ENG',
    year,
  });
  for (const { date, name } of items.filter(day => day.selected))
    await admin.post('/holidays', { date, name });
}

async function addTeams(admin, people) {
  for (const [key, { lead, ...team }] of Object.entries(SAMPLE_TEAMS)) {
    const { id: teamId } = await admin.post('/teams', { ...team, leadId: people[lead].id });
    for (const { id } of Object.values(people).filter(person => person.team === key)) {
      await admin.patch(`/members/${id}`, { teamId });
    }
  }
}

async function makePartTime(admin, { id, weekdays }, leaveTypeId, from) {
  const days = weekdays.map(weekday => ({ weekday, hours: 8, part: 'full' }));
  await admin.post(`/members/${id}/work-patterns`, { from, days });
  await admin.put(`/members/${id}/allowances`, {
    leaveTypeId,
    year: yearOf(from),
    days: (ALLOWANCE * weekdays.length) / 5,
  });
}

/** Gives the people as API clients, and the ids of the leave types by name. */
export async function setUpOrganization(url, from) {
  const { maya, ...staff } = SAMPLE_PEOPLE;
  const admin = await signUp(url, maya);
  await admin.post('/organizations', {
    name: 'Crumb & Co.',
    timeZone: SAMPLE_TIME_ZONE,
    workDays: [1, 2, 3, 4, 5],
    dailyHours: 8,
  });
  await admin.patch('/organization', { timeBankFrom: from });
  await addHolidays(admin, yearOf(from));
  await addHolidays(admin, yearOf(from) + 1);

  const { items } = await admin.get('/leave-types');
  const types = Object.fromEntries(items.map(type => [type.name, type.id]));
  await admin.patch(`/leave-types/${types['Annual leave']}`, {
    yearlyAllowanceDays: ALLOWANCE,
    carryOverMaxDays: 5,
    carryOverMonths: 3,
  });

  const people = { maya: { ...maya, ...admin, id: (await admin.get('/me')).member.id } };
  for (const [key, person] of Object.entries(staff)) {
    people[key] = await addPerson(url, admin, person);
    if (person.weekdays) await makePartTime(admin, people[key], types['Annual leave'], from);
  }
  await addTeams(admin, people);
  return { people, types };
}
