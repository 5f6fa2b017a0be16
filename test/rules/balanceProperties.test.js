import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { sumOf, toHundredths } from '@awaybook/rules/amounts';
import { balancesOver } from '@awaybook/rules/balances/balance';
import { effectOf } from '@awaybook/rules/balances/effect';
import { halfKey, isApproved, workingHalvesOf } from '@awaybook/rules/coverage';
import { addDays, countDates } from '@awaybook/rules/dates';
import fc from 'fast-check';
import { anyLedger, anySpan, tryToBook } from '../support/arbitraryLedgers.js';

const RUNS = { seed: 2027, numRuns: 150 };
const holdsFor = (...parts) => fc.assert(fc.property(...parts), RUNS);

const yearsOf = (ledger, type = ledger.types[0]) => balancesOver(ledger, type, 2025, 2028);
const withRecords = (ledger, records) => ({ ...ledger, records });
const annualLeave = (id, span) => ({
  id,
  leaveTypeId: 'annual',
  kind: 'leave',
  status: 'approved',
  ...span,
});
const halvesOf = ({ schedule, today }, records) =>
  records.flatMap(record => workingHalvesOf(schedule, record, { today }));

test('a statement sums to its balance, and so does the formula', () =>
  holdsFor(anyLedger(), ledger => {
    for (const { statement, remaining, ...terms } of yearsOf(ledger)) {
      const { allowance, carriedOver, adjusted, expired, used, pending } = terms;
      assert.equal(toHundredths(sumOf(statement, line => line.amount)), remaining);
      assert.equal(
        toHundredths(allowance + carriedOver + adjusted - expired - used - pending),
        remaining,
      );
    }
  }));

test('splitting a range anywhere, at midday too, keeps its total in every year', () =>
  holdsFor(anyLedger(), anySpan, fc.nat(), fc.boolean(), (ledger, span, place, atMidday) => {
    const inner = countDates(span.startDate, span.endDate) - 2;
    fc.pre(inner > 0);
    const date = addDays(span.startDate, 1 + (place % inner));
    const parts = [
      annualLeave('first', { ...span, endDate: date, endHalf: atMidday }),
      annualLeave('second', {
        ...span,
        startDate: addDays(date, atMidday ? 0 : 1),
        startHalf: atMidday,
      }),
    ];
    const figuresWith = records =>
      yearsOf(withRecords(ledger, records)).map(({ statement, ...figures }) => figures);
    assert.deepEqual(figuresWith(parts), figuresWith([annualLeave('whole', span)]));
  }));

test('no half counts twice, whichever records cover it', () =>
  holdsFor(anyLedger(), ledger => {
    const covered = halvesOf(ledger, ledger.records.filter(isApproved));
    const balances = ledger.types.flatMap(type => yearsOf(ledger, type));
    assert.equal(
      sumOf(balances, balance => balance.used),
      new Set(covered.map(({ date, half }) => halfKey(date, half))).size / 2,
    );
  }));

/** Pays for each half in turn from what is valid on its date, as someone would on paper. */
function assertPaidFor(halves, pots) {
  for (const { date } of halves) {
    let owed = 0.5;
    for (const pot of pots.filter(({ from, to }) => from <= date && date <= to)) {
      const paid = Math.min(owed, pot.days);
      pot.days = toHundredths(pot.days - paid);
      owed = toHundredths(owed - paid);
    }
    assert.equal(owed, 0, `Nothing pays for ${date}`);
  }
}

test('no accepted request overdraws any year', () =>
  holdsFor(anyLedger({ leastAdjustment: 0 }), ledger => {
    const [{ carryOverMaxDays }] = ledger.types[0].policies;
    const givenBack = ledger.records.flatMap(record => record.givenBack ?? []);
    const halves = halvesOf(
      ledger,
      ledger.records.filter(record => record.leaveTypeId === 'annual'),
    )
      .filter(({ date, half }) => !givenBack.includes(halfKey(date, half)))
      .sort((a, b) => a.date.localeCompare(b.date));

    let unused = 0;
    for (const { from, to, useBy, carriedOver, allowance, releases, statement } of yearsOf(
      ledger,
    )) {
      assert.ok([0, Math.min(unused, carryOverMaxDays)].includes(carriedOver));
      const grants = [
        ...(releases ?? [{ amount: allowance }]),
        ...statement.filter(({ kind }) => kind === 'adjusted'),
      ];
      const pots = [
        { from, to: useBy ?? to, days: carriedOver },
        ...grants.map(({ date, amount }) => ({ from: releases ? date : from, to, days: amount })),
      ];
      assertPaidFor(
        halves.filter(({ date }) => from <= date && date <= to),
        pots,
      );
      unused = toHundredths(sumOf(pots.slice(useBy ? 1 : 0), pot => pot.days));
    }
  }));

test('a request leaves what its preview said, and cancelling it restores the balance', () =>
  holdsFor(anyLedger(), anySpan, (ledger, span) => {
    const after = tryToBook(ledger, annualLeave('new', span));
    fc.pre(after !== ledger);
    const request = after.records.at(-1);
    for (const { year, before, remaining } of effectOf(ledger, request).years) {
      assert.equal(before, yearsOf(ledger)[year - 2025].remaining);
      assert.equal(remaining, yearsOf(after)[year - 2025].remaining);
    }
    const cancelled = withRecords(after, [...ledger.records, { ...request, status: 'cancelled' }]);
    assert.deepEqual(yearsOf(cancelled), yearsOf(ledger));
  }));

test('no result depends on the process’s time zone', async () => {
  const script = `
    import { balancesOver } from '@awaybook/rules/balances/balance';
    import fc from 'fast-check';
    import { anyLedger } from '../support/arbitraryLedgers.js';
    const ledgers = fc.sample(anyLedger(), { seed: ${RUNS.seed}, numRuns: 30 });
    console.log(JSON.stringify(ledgers.map(each => balancesOver(each, each.types[0], 2025, 2028))));`;
  const resultsIn = TZ =>
    promisify(execFile)(process.execPath, ['--input-type=module', '--eval', script], {
      cwd: new URL('.', import.meta.url),
      env: { TZ },
    });
  const [inUtc, ...elsewhere] = await Promise.all(
    ['UTC', 'Pacific/Kiritimati', 'America/Santiago'].map(resultsIn),
  );
  assert.match(inUtc.stdout, /"kind":"used"/);
  for (const { stdout } of elsewhere) assert.equal(stdout, inUtc.stdout);
});
