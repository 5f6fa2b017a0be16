// Reads one cell's text as a value, or refuses it.
import { toHundredths } from '@awaybook/rules/amounts';
import { usesTimeBank } from '@awaybook/rules/balances/leaveTypes';
import { notANumber, notARole } from '@awaybook/rules/errors/imports';
import { allowanceDays } from '@awaybook/rules/schemas/balances';
import { amount } from '@awaybook/rules/schemas/fields';
import { calendarSchema } from '@awaybook/rules/schemas/holidays';
import { memberSchema, teamSchema } from '@awaybook/rules/schemas/members';
import { parseOrRefuse } from '@awaybook/rules/schemas/parse';
import { wordsOf } from './words.js';

export const isBlank = text => !text || /^([-–—]+|#?n\/a|null|none)$/i.test(text);

export const readName = text => parseOrRefuse(memberSchema.shape.name, text);

export const readTeam = text => parseOrRefuse(teamSchema.shape.name, text);

export const readCalendar = text => parseOrRefuse(calendarSchema.shape.name, text);

/** An address as a mail program copies it has a name or "mailto:" around it. */
export const bareAddress = text => text.replace(/^[^<]*<|>$|^mailto:/gi, '').toLowerCase();

export const readEmail = text => parseOrRefuse(memberSchema.shape.email, bareAddress(text));

const ROLE_WORDS = {
  employee: ['employee', 'staff', 'member', 'teammember', 'user', 'worker', 'standard'],
  approver: [
    'approver',
    'manager',
    'linemanager',
    'teammanager',
    'lead',
    'teamlead',
    'teamleader',
    'supervisor',
  ],
  admin: ['admin', 'administrator', 'owner'],
};

export function roleCalled(text) {
  const word = wordsOf(text).join('');
  return Object.keys(ROLE_WORDS).find(role => ROLE_WORDS[role].includes(word));
}

export function readRole(text) {
  const role = roleCalled(text);
  if (!role) throw notARole(text);
  return role;
}

// No figure here reaches a thousand, so a comma or a point always starts the decimals.
const RANGES = { allowance: allowanceDays(), opening: amount(-999, 999) };

const ACCOUNTANTS_MINUS = /^\((.*)\)$|^(.*)-$/;

export function readAmount(text, { type, sets }) {
  const digits = text
    .normalize('NFKC')
    .replace(usesTimeBank(type) ? /h(ours?|rs?)?$/i : /d(ays?)?$/i, '')
    .replace(/[−–]/, '-')
    .replace(ACCOUNTANTS_MINUS, '-$1$2')
    .replace(',', '.')
    .trim();
  if (!/^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i.test(digits)) throw notANumber(text);
  return parseOrRefuse(RANGES[sets], toHundredths(Number(digits)));
}
