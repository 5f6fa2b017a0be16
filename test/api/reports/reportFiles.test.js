import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { serverForThisFile } from '../../support/api.js';
import { createEmptyBakery } from '../../support/bakery.js';
import { logHours } from '../../support/hours.js';

const server = serverForThisFile();
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

const rowsOf = text =>
  Papa.parse(text, { header: true, skipEmptyLines: true, delimiter: ',' }).data;

test('the report’s CSV has the table’s rows, written as Excel reads them', async () => {
  const { admin, hire, record } = await createEmptyBakery(server);
  const zoe = await hire('Müller, Zoë "Zo"');
  await record(zoe, 'annual', '2027-01-20', '2027-01-21', { endHalf: true });
  await logHours(admin, '2027-01-04', { end: '18:00', location: 'home' });

  const { body, headers } = await admin.try.get('/reports.csv', JANUARY);
  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.match(headers.get('content-disposition'), /awaybook-report-2027-01-01-to-2027-01-31.csv/);
  assert.deepEqual(body.split('\r\n'), [
    '\uFEFFName,E-mail,Team,Annual leave (days),Unpaid leave (days),Sick (days),At home (days),' +
      'Worked (hours),Overtime (hours),Not yet approved (hours)',
    `Ada Baker,${admin.email},,0,0,0,1,9.5,1.5,9.5`,
    '"Müller, Zoë ""Zo""",,,1.5,0,0,0,0,0,0',
    '',
  ]);
});

test('no name, heading or note can become a formula', async () => {
  const { admin, types, hire } = await createEmptyBakery(server);
  const names = ['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1'];
  for (const name of names) await hire(name);
  await admin.patch(`/leave-types/${types.unpaid}`, { name: '=A1' });
  await logHours(admin, '2027-01-04', { note: '=1+1\nsecond line' });

  const rows = rowsOf(await admin.get('/reports.csv', JANUARY));
  assert.deepEqual(
    rows.map(row => row.Name).sort(),
    ['Ada Baker', ...names.map(name => `'${name}`)].sort(),
  );
  assert.equal(rows[0]["'=A1 (days)"], '0');
  const [entry] = rowsOf(await admin.get('/reports/payroll.csv', JANUARY));
  assert.equal(entry.Note, "'=1+1\nsecond line");
});

test('the payroll CSV lists each finished entry with its overtime and its week’s status', async () => {
  const { admin } = await createEmptyBakery(server);
  await logHours(admin, '2027-01-04', { start: '12:00', end: '17:30' });
  await logHours(admin, '2027-01-04', { start: '04:00', end: '09:30' });
  await logHours(admin, '2027-01-11', {
    start: '22:00',
    end: '06:00',
    endsNextDay: true,
    note: 'Rye',
  });
  await logHours(admin, '2027-01-15', { end: null, breakMinutes: 0 });
  await admin.post('/weeks/2027-W01/submit', {});

  const [, ...lines] = (await admin.get('/reports/payroll.csv', JANUARY)).trimEnd().split('\r\n');
  const ada = `Ada Baker,${admin.email},`;
  assert.deepEqual(lines, [
    `${ada},2027-01-04,04:00,09:30,No,30,300,5,0,0,Office,2027-W01,approved,`,
    `${ada},2027-01-04,12:00,17:30,No,30,300,5,120,2,Office,2027-W01,approved,`,
    `${ada},2027-01-11,22:00,06:00,Yes,30,450,7.5,0,0,Office,2027-W02,draft,Rye`,
  ]);
});

test('a report too large for one batch has everyone once, in order', async () => {
  const { admin, hire } = await createEmptyBakery(server);
  const names = Array.from({ length: 24 }, (_, index) => `Baker ${index + 10}`);
  for (const name of names)
    await logHours(admin, '2027-01-04', { memberId: (await hire(name)).id });

  const workedIn = async path =>
    rowsOf(await admin.get(path, { from: '2023-01-01', to: '2027-12-31' }))
      .filter(row => row['Worked (hours)'] === '8')
      .map(row => row.Name);
  assert.deepEqual(await workedIn('/reports.csv'), names);
  assert.deepEqual(await workedIn('/reports/payroll.csv'), names);
});
