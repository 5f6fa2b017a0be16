const FIRST_NAMES = 'Zoë José Amir Bea Chen Dara Emil Freya Gus Hana Ivo June'.split(' ');
const LAST_NAMES = 'Müller García Khan Olsen Wong Byrne Novak Lind Silva Sato'.split(' ');
const DEPARTMENTS = ['Ovens', 'Pastry', 'Shop', 'Delivery', 'Office', 'Mill'];

/** A CSV file of these lines. */
export const csv = (...lines) => Buffer.from(lines.join('\r\n'));

/**
 * The lines of a staff list as another tool exports it: a title, semicolons, decimal commas, and
 * dates that could be read either way. The first six people manage the rest.
 */
export function staffList(count) {
  const people = Array.from({ length: count }, (_, index) =>
    [
      1000 + index,
      FIRST_NAMES[index % 12],
      LAST_NAMES[Math.floor(index / 12) % 10],
      `Person${index}@Example.com`,
      DEPARTMENTS[index % 6],
      index < 6 ? '' : `person${index % 6}@example.com`,
      `0${(index % 9) + 1}/04/2021`,
      index % 4 ? '25' : '27,5',
      '12,5',
    ].join(';'),
  );
  return [
    'Staff list, January 2027',
    '',
    'Staff no.;First name;Surname;Work Email;Department;Manager;Hire date;Annual leave;Annual leave left',
    ...people,
  ];
}

/** The messages of a preview's problems, by row number. */
export const problemsIn = ({ rows }) =>
  Object.fromEntries(
    rows
      .filter(({ problems }) => problems.length > 0)
      .map(({ row, problems }) => [row, problems.map(({ message }) => message).join(' ')]),
  );
