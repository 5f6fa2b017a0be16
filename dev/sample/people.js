// The invented staff of the sample bakery. Everyone with an address can sign in.

export const SAMPLE_PASSWORD = 'fresh-sourdough';

const EARLY = { start: '05:00', end: '13:30', breakMinutes: 30 };
const NIGHT = { start: '22:00', end: '06:30', breakMinutes: 30, endsNextDay: true };
const COUNTER = { start: '07:30', end: '16:00', breakMinutes: 30 };
const DESK = { start: '08:30', end: '17:00', breakMinutes: 30 };

export const SAMPLE_TEAMS = {
  bakehouse: { name: 'Bakehouse', lead: 'tomas', minPresent: 3 },
  shop: { name: 'Shop', lead: 'imogen', minPresent: 2 },
  office: { name: 'Office', lead: 'maya' },
};

export const SAMPLE_PEOPLE = {
  maya: {
    name: 'Maya Okafor',
    email: 'maya@example.com',
    role: 'admin',
    shift: DESK,
    shownAs: 'admin',
  },
  tomas: {
    name: 'Tomás Ferreira',
    email: 'tomas@example.com',
    role: 'approver',
    team: 'bakehouse',
    shift: EARLY,
    shownAs: 'approver, leads the bakehouse',
  },
  lena: {
    name: 'Lena Kowalski',
    email: 'lena@example.com',
    team: 'bakehouse',
    shift: EARLY,
    shownAs: 'employee',
  },
  imogen: {
    name: 'Imogen Hart',
    email: 'imogen@example.com',
    role: 'approver',
    team: 'shop',
    shift: COUNTER,
  },
  dev: { name: 'Dev Patel', email: 'dev@example.com', team: 'bakehouse', shift: NIGHT },
  ruth: { name: 'Ruth Adeyemi', email: 'ruth@example.com', team: 'bakehouse', shift: EARLY },
  callum: { name: 'Callum Reid', email: 'callum@example.com', team: 'shop', shift: COUNTER },
  yuki: {
    name: 'Yuki Tanaka',
    email: 'yuki@example.com',
    team: 'shop',
    shift: COUNTER,
    weekdays: [4, 5, 6],
  },
  sofia: {
    name: 'Sofia Marino',
    email: 'sofia@example.com',
    team: 'office',
    shift: DESK,
    homeWeekday: 5,
  },
  walter: { name: 'Walter Finch', team: 'bakehouse', shift: EARLY, weekdays: [5, 6] },
};
