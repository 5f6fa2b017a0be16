import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertRefused } from '../../support/assertions.js';
import { createBakery } from '../../support/bakery.js';
import { createOrganization } from '../../support/people.js';

const server = serverForThisFile();

const daysNow = ({ recounted }) => recounted.map(request => request.days);

test('adding, halving, moving and deleting a holiday each recount the leave that it touches', async () => {
  const { admin, book, daysLeft } = await createBakery(server);
  await book('2027-06-14', '2027-06-18');
  const fair = { date: '2027-06-14', name: 'Town fair' };

  assert.deepEqual(daysNow(await admin.post('/holidays?dryRun=true', fair)), [4]);
  assert.equal(await daysLeft(), 15);
  const path = `/holidays/${(await admin.post('/holidays', fair)).id}`;
  assertRefused(await admin.try.post('/holidays', fair), 422, /holiday already: Town fair/);

  assert.deepEqual(daysNow(await admin.patch(path, { part: 'afternoon' })), [4.5]);
  assert.deepEqual(daysNow(await admin.patch(path, { date: '2027-06-15' })), []);
  assert.deepEqual(daysNow(await admin.delete(path)), [5]);
});

test('a move to another calendar applies from today, and a new member’s from the start', async () => {
  const { admin, ben, book, read } = await createBakery(server);
  const { id: calendarId } = await admin.post('/holiday-calendars', { name: 'Spain' });
  await admin.post('/holidays/batch', {
    calendarId,
    holidays: [
      { date: '2027-01-06', name: 'Epiphany' },
      { date: '2027-10-12', name: 'National Day' },
    ],
  });
  const past = await book('2027-01-04', '2027-01-08');
  await book('2027-10-11', '2027-10-15');

  assert.deepEqual(
    daysNow(await admin.patch(`/members/${ben.id}`, { holidayCalendarId: calendarId })),
    [4],
  );
  assert.equal((await read(past)).days, 5);
  assert.deepEqual(
    daysNow(await admin.post('/holidays', { date: '2027-10-13', name: 'Not in Spain' })),
    [],
  );

  const { id: memberId } = await admin.post('/members', {
    name: 'Inés',
    holidayCalendarId: calendarId,
  });
  assert.equal((await admin.get('/weeks/2027-W01', { memberId })).targetHours, 32);
});

test('several people move to a calendar at once, or none does', async () => {
  const { admin, ben, book } = await createBakery(server);
  const { id: holidayCalendarId } = await admin.post('/holiday-calendars', { name: 'Spain' });
  await admin.post('/holidays', {
    calendarId: holidayCalendarId,
    date: '2027-10-12',
    name: 'National Day',
  });
  await book('2027-10-11', '2027-10-15');
  const move = (...memberIds) => admin.try.post('/members/move', { memberIds, holidayCalendarId });

  assertRefused(await move(ben.id, randomUUID()), 404);
  assert.deepEqual(daysNow((await move(ben.id, admin.id, ben.id)).body), [4]);
  assert.deepEqual(
    (await admin.get('/members')).items.map(member => member.holidayCalendar),
    ['Spain', 'Spain'],
  );
});

test('a calendar can be deleted only while nobody has followed it', async () => {
  const { admin, organization } = await createOrganization(server);
  const spain = await admin.post('/holiday-calendars', { name: 'Spain' });
  const italy = await admin.post('/holiday-calendars', { name: 'Italy' });
  await admin.post('/members', { name: 'Inés', holidayCalendarId: spain.id });

  assertRefused(await admin.try.patch(`/holiday-calendars/${italy.id}`, { name: 'SPAIN' }), 422);
  await admin.delete(`/holiday-calendars/${italy.id}`);
  for (const id of [spain.id, organization.defaultCalendarId]) {
    assertRefused(await admin.try.delete(`/holiday-calendars/${id}`), 422, /stays/);
  }
});

test('suggestions tick a region’s public holidays, and offer half days and others unticked', async () => {
  const { admin } = await createOrganization(server);
  assert.equal((await admin.get('/holidays/countries')).likely, 'DE');

  const { items } = await admin.get('/holidays/suggestions', {
    country: 'de',
    region: 'by',
    year: 2027,
  });
  const on = date =>
    items.filter(day => day.date === date).map(day => [day.name, day.part, day.selected]);
  assert.deepEqual(on('2027-01-06'), [['Epiphany', 'full', true]]);
  assert.deepEqual(on('2027-12-24'), [['Christmas Eve', 'afternoon', false]]);

  for (const wrong of [{ country: 'XX' }, { region: 'XX' }, { year: 2040 }]) {
    assertRefused(
      await admin.try.get('/holidays/suggestions', { country: 'DE', year: 2027, ...wrong }),
      422,
    );
  }
});

test('a feast of several days is suggested day by day', async () => {
  const { admin } = await createOrganization(server);
  const { items } = await admin.get('/holidays/suggestions', { country: 'TR', year: 2027 });
  assert.deepEqual(
    items.filter(day => /Fitr/.test(day.name)).map(day => day.date),
    ['2027-03-09', '2027-03-10', '2027-03-11'],
  );
});

test('adding the ticked days keeps those already there, and remembers the country', async () => {
  const { admin } = await createOrganization(server);
  await admin.post('/holidays', { date: '2027-05-01', name: 'Our May Day', part: 'morning' });
  await admin.post('/holidays/batch', {
    country: 'DE',
    holidays: [
      { date: '2027-05-01', name: 'Labour Day' },
      { date: '2027-01-01', name: 'New Year' },
      { date: '2028-01-01', name: 'New Year' },
    ],
  });
  assert.deepEqual(
    (await admin.get('/holidays', { year: 2027 })).items.map(day => day.name),
    ['New Year', 'Our May Day'],
  );
  assert.equal((await admin.get('/holiday-calendars')).items[0].country, 'DE');
});

test('the admin is reminded of each calendar in use that has nothing for the coming year', async () => {
  const { admin } = await createOrganization(server);
  const spain = await admin.post('/holiday-calendars', { name: 'Spain' });
  await admin.post('/holidays', { date: '2027-12-25', name: 'Christmas Day' });
  const toFill = async () =>
    (await admin.get('/organization/setup')).calendarsToFill.map(
      ({ name, year }) => `${name} ${year}`,
    );
  assert.deepEqual(await toFill(), []);

  await admin.post('/members', { name: 'Inés', holidayCalendarId: spain.id });
  assert.deepEqual(await toFill(), ['Spain 2027']);
  await admin.patch(`/holiday-calendars/${spain.id}`, { quietYear: 2027 });
  assert.deepEqual(await toFill(), []);

  await server.travelTo('2027-10-01');
  assert.deepEqual(await toFill(), ['Public holidays 2028', 'Spain 2028']);
});
