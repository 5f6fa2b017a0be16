// What a column can hold, and the headings that people and other HR tools give it. Where two
// columns fit one field, the heading listed first wins.
import { hasAllowance } from '@awaybook/rules/balances/leaveTypes';
import { bankTypeOf } from '@awaybook/rules/balances/overview';
import { calendarsBySpelling } from './calendarNames.js';

const field = (key, label, others, more) => ({
  key,
  label,
  headings: [label, ...others.split(',')],
  ...more,
});

const PERSON_FIELDS = [
  field(
    'name',
    'Name',
    `full name, employee name, employee full name, staff name, member name, display name,
    legal name, name and surname, first name last name, last name first name, surname first name,
    employee, staff member, team member, member, person, staff,
    worker, mitarbeiter, nom, nombre, naam`,
  ),
  field(
    'firstName',
    'First name',
    'first names, given name, given names, forename, forenames, legal first name, first, vorname, prénom, voornaam',
  ),
  field(
    'lastName',
    'Last name',
    'surname, family name, legal last name, last, nachname, nom de famille, apellido, apellidos, achternaam',
  ),
  field(
    'email',
    'E-mail',
    `work e-mail, work e-mail address, e-mail work, e-mail address, company e-mail, business e-mail,
    employee e-mail, primary e-mail, mail, e-mail-adresse, adresse e-mail, correo electrónico`,
  ),
  field(
    'team',
    'Team',
    'team name, teams, department, department name, dept, group, unit, division, abteilung, équipe, departamento, afdeling',
  ),
  field(
    'role',
    'Role',
    'user role, access level, access, permission, permissions, user type, rolle',
  ),
  field(
    'approver',
    'Approver',
    `approver e-mail, manager e-mail, manager’s e-mail, manager e-mail address, line manager e-mail,
    supervisor e-mail, approver name, leave approver, manager, manager name, line manager,
    reporting manager, supervisor, reports to, reporting to, team lead, supervisor name,
     line manager name, vorgesetzter, führungskraft, responsable`,
  ),
  field(
    'startDate',
    'Start date',
    `employment start date, employment start, hire date, date of hire, date hired, hired,
    date of joining, joining date, join date, date joined, joined, starting date, date started,
    started, start, first working day, eintrittsdatum, eintritt, anstellungsdatum, startdatum,
     date d’embauche`,
  ),
];

const calendarField = calendars =>
  field(
    'holidayCalendar',
    'Holiday calendar',
    `public holiday calendar, public holidays, feiertagskalender, work country, country, work location,
     location, office, site, region, land, standort`,
    { calendars: calendarsBySpelling(calendars) },
  );

// Other tools have one allowance, and call it by one of these names.
const MAIN_TYPE_NAMES = [
  'annual leave',
  'annual',
  'leave',
  'holiday',
  'holidays',
  'vacation',
  'pto',
  'paid time off',
  'time off',
  'paid vacation',
  'urlaub',
  '',
];

const withEachName = (names, patterns) =>
  names.flatMap(name => patterns.map(pattern => pattern.replace('_', () => name)));

const ALLOWANCE = [
  '_',
  '_ allowance',
  '_ entitlement',
  '_ a year',
  '_ per year',
  '_ annual allowance',
  '_sanspruch',
];
const LEFT = [
  '_ left',
  '_ remaining',
  '_ balance',
  '_ available',
  'remaining _',
  '_ remaining balance',
  '_ available balance',
  'remaining _ allowance',
  '_ allowance remaining',
  'rest_',
];

const leftField = (type, label, headings) => ({
  key: `left:${type.id}`,
  label,
  headings,
  type,
  sets: 'opening',
});

/** A heading may name the present leave year. One that names another year is not about today. */
function fieldsOfType(type, isMain, year) {
  const names = isMain ? [type.name, ...MAIN_TYPE_NAMES] : [type.name];
  const headings = patterns =>
    withEachName(withEachName(names, patterns), ['_', `_ ${year}`, `${year} _`]).filter(
      heading => heading.trim() !== String(year),
    );
  return [
    {
      key: `allowance:${type.id}`,
      label: type.name,
      headings: headings(ALLOWANCE),
      type,
      sets: 'allowance',
    },
    leftField(type, `${type.name} left`, headings(LEFT)),
  ];
}

function bankField(types) {
  const type = bankTypeOf({ types });
  return leftField(
    type,
    'Time bank',
    withEachName(['time bank', type.name, 'toil'], ['_', '_ hours', ...LEFT]),
  );
}

/** [{ key, label, headings }]. Those about a balance also have its `type`, and what each `sets`. */
export const fieldsFor = ({ types, calendars, year, timeBankFrom }) => [
  ...PERSON_FIELDS,
  calendarField(calendars),
  ...types
    .filter(type => hasAllowance(type) && !type.archived)
    .flatMap((type, index) => fieldsOfType(type, index === 0, year)),
  ...(timeBankFrom ? [bankField(types)] : []),
];
