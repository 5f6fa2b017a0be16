// Plays the last few weeks of the sample bakery through the API, moving the clock as it goes.
import { randomUUID } from 'node:crypto';
import { addDays, isoWeekOf, mondayOf, weekdayOf } from '@awaybook/rules/dates';
import { dateIn } from '../../server/clock.js';
import { SAMPLE_TIME_ZONE, setUpOrganization } from './organization.js';
import { SAMPLE_TEAMS } from './people.js';

const WEEKS_WORKED = 3;

// Who, type, first and last day counted from this Monday, reason, and a rejection's comment.
const DECIDED = [
  ['lena', 'Annual leave', -14, -12, 'Visiting my sister'],
  ['lena', 'Annual leave', 35, 39, 'Half term'],
  ['lena', 'Unpaid leave', 10, 11, 'Moving house', 'The wedding order is due that Friday.'],
  ['ruth', 'Annual leave', 2, 8, 'Lisbon'],
  ['imogen', 'Annual leave', 14, 18, 'Skiing'],
  ['maya', 'Annual leave', 24, 25, ''],
  ['sofia', 'Work from home', 4, 4, ''],
  ['sofia', 'Work from home', 11, 11, ''],
  ['yuki', 'Annual leave', 10, 12, 'Exams'],
];
const WAITING = [
  ['lena', 'Annual leave', 17, 18, 'Long weekend'],
  ['dev', 'Annual leave', 16, 22, 'My brother’s wedding'],
  ['sofia', 'Annual leave', 28, 32, 'Family trip'],
  ['tomas', 'Annual leave', 42, 46, ''],
];

function reviewerOf(people, person) {
  const lead = people[SAMPLE_TEAMS[person.team]?.lead ?? 'maya'];
  return [lead, people.maya, people.tomas].find(reviewer => reviewer !== person);
}

async function request({ people, types }, monday, [who, type, first, last, reason]) {
  const { status, body } = await people[who].try.post('/requests', {
    leaveTypeId: types[type],
    startDate: addDays(monday, first),
    endDate: addDays(monday, last),
    reason,
  });
  // Dated around today, a short request may fall wholly on public holidays.
  if (status !== 201 && body.error.code !== 'no_working_days') throw new Error(body.error.message);
  return body;
}

async function requestAndDecide(sample, monday, line) {
  const [who, , , , , comment] = line;
  const { id } = await request(sample, monday, line);
  const reviewer = reviewerOf(sample.people, sample.people[who]);
  if (id) await reviewer.post(`/requests/${id}/${comment ? 'reject' : 'approve'}`, { comment });
}

const anHourLater = time =>
  `${String(Number(time.slice(0, 2)) + 1).padStart(2, '0')}${time.slice(2)}`;

/** Logs each day of the week that has a target, up to the day before `until`. */
async function logWeek(person, monday, until) {
  const { days } = await person.get(`/weeks/${isoWeekOf(monday)}`, { memberId: person.id });
  const worked = days.filter(day => day.date < until && day.targetMinutes > 0);
  for (const { date } of worked) {
    const stayedLate = person.team === 'bakehouse' && weekdayOf(date) === 4;
    await person.put(`/entries/${randomUUID()}`, {
      ...person.shift,
      ...(stayedLate && { end: anHourLater(person.shift.end), note: 'Weekend orders' }),
      date,
      location: weekdayOf(date) === person.homeWeekday ? 'home' : 'office',
      memberId: person.id,
    });
  }
  return worked.length > 0;
}

async function workWeek(people, person, monday, { approve }) {
  const path = `/weeks/${isoWeekOf(monday)}`;
  if (!(await logWeek(person, monday, addDays(monday, 7)))) return;
  const { status } = await person.post(`${path}/submit`, { memberId: person.id });
  if (approve && status === 'submitted') {
    await reviewerOf(people, person).post(`${path}/approve`, { memberId: person.id });
  }
}

export async function seedSample(url, clock) {
  const now = clock.now();
  const startedAt = Date.now();
  const today = dateIn(SAMPLE_TIME_ZONE, now);
  const monday = mondayOf(today);
  const firstDay = addDays(monday, -7 * WEEKS_WORKED);

  clock.set(`${firstDay}T09:00:00Z`);
  const sample = await setUpOrganization(url, firstDay);
  const { people, types } = sample;
  const everyone = action => Promise.all(Object.values(people).map(action));
  for (const line of DECIDED) await requestAndDecide(sample, monday, line);

  for (let weeksAgo = WEEKS_WORKED; weeksAgo > 0; weeksAgo--) {
    const weekStart = addDays(monday, -7 * weeksAgo);
    const leftWaiting = weeksAgo === 1 ? [people.dev, people.sofia] : [];
    clock.set(`${addDays(weekStart, 5)}T17:00:00Z`);
    await everyone(person =>
      workWeek(people, person, weekStart, { approve: !leftWaiting.includes(person) }),
    );
  }

  await everyone(person => person.post('/notices/read'));
  clock.set(now.getTime() + Date.now() - startedAt);
  for (const line of WAITING) await request(sample, monday, line);
  await people.callum.post('/requests', {
    leaveTypeId: types['Sick leave'],
    startDate: addDays(today, -1),
  });
  await everyone(person => logWeek(person, monday, today));
}
