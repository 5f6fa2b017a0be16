// Works out which member each row is, and whom it names as approver.
import {
  addressRepeated,
  approverUnclear,
  approverUnknown,
  nameRepeated,
} from '@awaybook/rules/errors/imports';
import { groupBy } from '@awaybook/rules/lists';
import { isCurrent } from '@awaybook/rules/roles';
import { bareAddress } from './cells.js';
import { addProblem } from './rows.js';
import { spellingOf, wordsOf } from './words.js';

const byAddress = members =>
  new Map(members.filter(({ email }) => email).map(member => [member.email, member]));

function matchByAddress(people, members) {
  const holders = byAddress(members);
  const addressed = people.filter(({ values }) => values.email);
  for (const [email, [first, ...repeats]] of groupBy(addressed, ({ values }) => values.email)) {
    first.before = holders.get(email);
    for (const person of repeats) addProblem(person, addressRepeated(first.row));
  }
}

/** Among namesakes, a row with no address may be any member, and a new address one with none. */
function matchNamesakes(people, members) {
  const bare = people.filter(({ values }) => !values.email);
  const [rows, candidates] =
    bare.length > 0 ? [bare, members] : [people, members.filter(({ email }) => !email)];
  if (rows.length === 1 && candidates.length <= 1) rows[0].before = candidates[0];
  else if (bare.length > 0 || candidates.length > 0) {
    for (const person of rows) addProblem(person, nameRepeated(person.values.name));
  }
}

/** Sets `before` on each person who is a member already: by e-mail, or failing that by name. */
export function matchMembers(people, members) {
  matchByAddress(people, members);
  const taken = new Set(people.map(person => person.before));
  const free = groupBy(
    members.filter(member => !taken.has(member)),
    ({ name }) => spellingOf(name),
  );
  const unmatched = people.filter(
    ({ before, values, problems }) =>
      !before && values.name && !problems.some(({ field }) => field === 'email'),
  );
  for (const [name, namesakes] of groupBy(unmatched, ({ values }) => spellingOf(values.name))) {
    matchNamesakes(namesakes, free.get(name) ?? []);
  }
}

// "Baker, Ada" names Ada Baker too.
const nameKey = name => wordsOf(name).sort().join(' ');

/** Makes the function that finds one of these members by address or name, or refuses. */
export function approverFinder(members, today) {
  const holders = byAddress(members);
  const named = groupBy(
    members.filter(({ name }) => name).sort((a, b) => isCurrent(b, today) - isCurrent(a, today)),
    ({ name }) => nameKey(name),
  );
  return text => {
    const holder = holders.get(bareAddress(text));
    const [first, rival] = holder ? [holder] : named.get(nameKey(text)) ?? [];
    if (!first) throw approverUnknown(text);
    if (rival && isCurrent(rival, today)) throw approverUnclear(text);
    return first;
  };
}
