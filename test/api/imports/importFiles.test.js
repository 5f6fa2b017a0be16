import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import writeExcelFile from 'write-excel-file/node';
import { serverForThisFile } from '../../support/api.js';
import { assertHas, assertRefused } from '../../support/assertions.js';
import { createOrganization } from '../../support/people.js';
import { csv, problemsIn } from '../../support/spreadsheets.js';

const server = serverForThisFile();

const xlsx = (...sheets) =>
  writeExcelFile(sheets.map((data, index) => ({ data, sheet: `Sheet ${index + 1}` }))).toBuffer();
const dateCell = date => ({ value: new Date(date), format: 'dd/mm/yyyy' });

const CLEAN = [
  'Name,E-mail,Team,Start date,Annual leave',
  'Zoë Müller,zoe@example.com,Café,2019-03-15,27.5',
  'José García,jose@example.com,Café,2021-11-02,25',
];

describe('reading a spreadsheet', () => {
  let bakery;
  before(async () => (bakery = await createOrganization(server)));

  const send = (file, query = '') =>
    bakery.admin.try.post(`/members/import?dryRun=true${query}`, file);
  const preview = async (...details) => (await send(...details)).body;
  const datesIn = async (dates, query) =>
    preview(
      csv('Name;Start date', ...dates.map((date, index) => `Person ${index};${date}`)),
      query,
    );

  const forms = {
    'a clean file': () => csv(...CLEAN),
    'UTF-16 with tabs': () =>
      Buffer.from(`\ufeff${CLEAN.join('\n').replaceAll(',', '\t')}`, 'utf16le'),
    'quoted cells with a space after each comma': () =>
      csv(...CLEAN.map(line => `"${line.replaceAll(',', '", "')}"`)),
    'Windows text': () => Buffer.from(CLEAN.join('\r\n'), 'latin1'),
    'a title, empty rows, repeated headings and a sum': () =>
      csv(
        'Staff, as of January',
        ',,,',
        CLEAN[0],
        CLEAN[1],
        '',
        CLEAN[0],
        CLEAN[2],
        'Total,,,,52.5',
        'Printed on 4 Jan',
      ),
    'semicolons, decimal commas and other headings': () =>
      csv(
        'sep=;',
        'No.;SURNAME;first_name;Dept.;Date of joining;Holiday entitlement (days);Work Email',
        '1;Müller;Zoë;Café;15.03.2019;27,5; ZOE@Example.com ',
        '2;García;José;cafe;2.11.21;25 days;José <jose@example.com>',
      ),
    'a workbook with the people on its second sheet': () =>
      xlsx(
        [['Read me first']],
        [
          ['Staff list'],
          CLEAN[0].split(','),
          ['Zoë Müller', 'zoe@example.com', 'Café', dateCell('2019-03-15'), 27.5],
          ['José García', 'jose@example.com', 'Café', dateCell('2021-11-02'), 25],
        ],
      ),
  };
  for (const [form, makeFile] of Object.entries(forms)) {
    test(`gives the same two people for ${form}`, async () => {
      const { rows } = await preview(await makeFile());
      assert.deepEqual(
        rows.map(row =>
          [
            row.name,
            row.email,
            row.team,
            row.startDate,
            row[`allowance:${bakery.types.annual}`],
            ...row.problems,
          ].join(),
        ),
        CLEAN.slice(1),
      );
    });
  }

  test('takes a date in any spelling that leaves no doubt', async () => {
    const spellings = [
      '2021/3/4',
      '20210304',
      '2021-03-04T00:00:00Z',
      '4 March 2021',
      '04-Mar-21',
      'Thursday, March 4th, 2021',
      '4. März 2021',
      '44259',
    ];
    const { rows, dateQuestion } = await datesIn(spellings);
    assert.deepEqual(
      rows.map(row => row.startDate),
      spellings.map(() => '2021-03-04'),
    );
    assert.equal(dateQuestion, null);
  });

  test('lets one date settle the order of day and month for its column', async () => {
    assert.equal((await datesIn(['03/04/2021', '25/12/2020'])).rows[0].startDate, '2021-04-03');
    assert.equal((await datesIn(['03/04/2021', '12/25/2020'])).rows[0].startDate, '2021-03-04');
  });

  test('asks about dates that settle nothing or disagree, and follows the answer', async () => {
    for (const dates of [
      ['03/04/2021', '2020-12-25'],
      ['03/04/2021', '25/12/2020', '12/25/2020'],
    ]) {
      const unanswered = await datesIn(dates);
      assert.deepEqual(unanswered.dateQuestion, {
        example: '03/04/2021',
        dayFirst: '2021-04-03',
        monthFirst: '2021-03-04',
      });
      assert.match(problemsIn(unanswered)[2], /day first or month first/);
      assertHas((await datesIn(dates, '&dateOrder=monthFirst')).rows[0], {
        startDate: '2021-03-04',
        problems: [],
      });
    }
  });

  test('tells which columns it ignores, and lets the admin overrule it', async () => {
    const file = csv('Name,Role,Station', 'Cy Rye,Baker,Ovens');
    assert.deepEqual(
      (await preview(file)).columns.map(column => column.field),
      ['name', 'role', null],
    );
    assertHas((await preview(file, '&columns=1=ignored,2=team')).rows[0], {
      team: 'Ovens',
      problems: [],
    });
  });

  test('says what is wrong with a file that it cannot use', async () => {
    assertRefused(await send(csv()), 422, /No headings/);
    assertRefused(await send(csv('Cy Rye,cy@example.com')), 422, /No headings/);
    assertRefused(await send(csv(CLEAN[0])), 422, /nobody under the headings/);
    assertRefused(
      await send(csv(CLEAN[0], CLEAN[1], `"${CLEAN[2]}`)),
      422,
      /Row 3 has a quotation mark/,
    );
    assertRefused(
      await send((await xlsx([['Name'], ['Cy']])).subarray(0, 900)),
      422,
      /could not be read/,
    );
  });
});
