// What a column can hold, and the headings that people and other HR tools give it. Where two
// columns fit one field, the heading listed first wins.
import { hasAllowance } from '@awaybook/rules/balances/leaveTypes';
import { bankTypeOf } from '@awaybook/rules/balances/overview';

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
    legal name, name and surname, employee, staff member, team member, member, person, staff,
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
    reporting manager, supervisor, reports to, reporting to, team lead, vorgesetzter, responsable`,
  ),
  field(
    'startDate',
    'Start date',
    `employment start date, employment start, hire date, date of hire, date hired, hired,
    date of joining, joining date, join date, date joined, joined, starting date, date started,
    started, start, first working day, eintrittsdatum, eintritt, startdatum, date d’embauche`,
  ),
];

// Other tools have one allowance, and call it by one of these names.
const MAIN_TYPE_NAMES = [
  'annual leave',
  'annual',
  'leave',
  'holiday',
  'holidays',
  'vacation',
  'pto',
  'urlaub',
  '',
];

const withEachName = (names, patterns) =>
  names.flatMap(name => patterns.map(pattern => pattern.replace('_', () => name)));

const ALLOWANCE = ['_', '_ allowance', '_ entitlement', '_ a year', '_ per year'];
const LEFT = [
  '_ left',
  '_ remaining',
  '_ balance',
  '_ available',
  'remaining _',
  '_ remaining balance',
];

const leftField = (type, label, headings) => ({
  key: `left:${type.id}`,
  label,
  headings,
  type,
  sets: 'opening',
});

function fieldsOfType(type, index) {
  const names = index === 0 ? [type.name, ...MAIN_TYPE_NAMES] : [type.name];
  return [
    {
      key: `allowance:${type.id}`,
      label: type.name,
      headings: withEachName(names, ALLOWANCE),
      type,
      sets: 'allowance',
    },
    leftField(type, `${type.name} left`, withEachName(names, LEFT)),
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
export const fieldsFor = (types, { timeBankFrom }) => [
  ...PERSON_FIELDS,
  ...types.filter(type => hasAllowance(type) && !type.archived).flatMap(fieldsOfType),
  ...(timeBankFrom ? [bankField(types)] : []),
];
