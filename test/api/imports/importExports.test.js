import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForThisFile } from '../../support/api.js';
import { assertHas } from '../../support/assertions.js';
import { createOrganization } from '../../support/people.js';
import { csv } from '../../support/spreadsheets.js';

const server = serverForThisFile();

async function movingFirm() {
  const { admin, types } = await createOrganization(server);
  return {
    admin,
    types,
    member: async search => (await admin.get('/members', { search })).items[0],
    preview: (...lines) => admin.post('/members/import?dryRun=true', csv(...lines)),
    bringIn: (lines, query = '') => admin.post(`/members/import${query}`, csv(...lines)),
  };
}

const fieldsIn = ({ columns }) => columns.map(column => column.field?.split(':')[0] ?? null);

test('staff numbers are not names, job titles are not roles, and surnames go last', async () => {
  const { preview } = await movingFirm();
  const read = await preview(
    'Employee #,"Last name, First name",Role,Vacation - Current balance',
    'E1,"Rye, Cy",Baker,10',
    'E2,"van Spelt, Di",Driver,11',
    'E3,"Oat, Ed",Accountant,12',
    'E4,"Malt, Fay",Manager,13',
  );
  assert.deepEqual(fieldsIn(read), [null, 'name', null, 'left']);
  assertHas(read.rows[1], { name: 'Di van Spelt', problems: [] });
  assertHas(read.rows[3], { role: 'employee' });
});

test('a heading may name this leave year but not another, and Mr Sum is no total', async () => {
  const { preview } = await movingFirm();
  const read = await preview(
    'Nachname;Vorname;Führungskraft;Anstellungsdatum;Urlaubsanspruch;Resturlaub 2026;Resturlaub 2027',
    'Sum;Wai;;15.03.2019;30;4;12,5',
    'Summe;;;;30;4;12,5',
  );
  assert.deepEqual(fieldsIn(read).slice(2), ['approver', 'startDate', 'allowance', null, 'left']);
  assert.deepEqual([read.rows.map(row => row.name), read.skippedRows], [['Wai Sum'], [3]]);
});

const TWO_COUNTRIES = ['Name,Country', 'Cy Rye,UK', 'Di Spelt,Deutschland', 'Ed Oat,uk'];

test('countries become holiday calendars only when the admin says so, and only once', async () => {
  const { admin, preview, bringIn, member } = await movingFirm();
  assertHas((await preview(...TWO_COUNTRIES)).columns[1], { ignored: true, namesPlaces: true });

  const saved = await bringIn(TWO_COUNTRIES, '?columns=1=holidayCalendar');
  assert.deepEqual(saved.newCalendars, ['UK', 'Deutschland']);
  const { items } = await admin.get('/holiday-calendars');
  assert.deepEqual(
    items.map(({ name, isDefault }) => [name, isDefault]),
    [
      ['UK', true],
      ['Deutschland', false],
    ],
  );
  assertHas((await bringIn(TWO_COUNTRIES)).counts, { unchanged: 3 });

  await bringIn(['Name,Team', 'Di Spelt,Shop']);
  assertHas(await member('Di Spelt'), { team: 'Shop', holidayCalendar: 'Deutschland' });
});

test('a country finds the calendar that holds its holidays, whatever that is called', async () => {
  const { admin, bringIn, member } = await movingFirm();
  const holidays = [{ date: '2027-12-25', name: 'Christmas Day' }];
  const leeds = await admin.post('/holiday-calendars', { name: 'Leeds' });
  await admin.post('/holidays/batch', { calendarId: leeds.id, country: 'GB', holidays });
  await admin.post('/holidays/batch', { country: 'DE', holidays });

  assert.deepEqual((await bringIn(TWO_COUNTRIES)).newCalendars, []);
  assertHas(await member('Cy Rye'), { holidayCalendar: 'Leeds' });
  const { items } = await admin.get('/holiday-calendars', { withSizes: true });
  assert.deepEqual(
    items.map(({ name, size }) => `${name}: ${size}`),
    ['Germany: 2', 'Leeds: 2'],
  );
});

test('a new team is led by the member whom all its others name as their manager', async () => {
  const { admin, bringIn } = await movingFirm();
  await bringIn([
    'Name,Team,Manager',
    'Cy Rye,Ovens,Di Spelt',
    'Di Spelt,Ovens,',
    'Ed Oat,Shop,Fay Malt',
    'Fay Malt,Shop,',
    'Gil Bran,Shop,',
    'Hal Corn,Van,',
  ]);
  const { items } = await admin.get('/teams');
  assert.deepEqual(
    items.map(team => team.leadName),
    ['Di Spelt', null, null],
  );
});

test('the preview warns of days left that have no allowance behind them', async () => {
  const { admin, types, preview } = await movingFirm();
  const lacking = async (...lines) =>
    (await preview(...lines)).lackingAllowance.map(type => type.name);
  assert.deepEqual(await lacking('Name,Days left', 'Cy Rye,12'), ['Annual leave']);
  assert.deepEqual(await lacking('Name,Allowance,Days left', 'Cy Rye,25,12'), []);

  await admin.patch(`/leave-types/${types.annual}`, { yearlyAllowanceDays: 25 });
  assert.deepEqual(await lacking('Name,Days left', 'Cy Rye,12'), []);
});
