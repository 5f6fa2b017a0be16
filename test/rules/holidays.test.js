import assert from 'node:assert/strict';
import { test } from 'node:test';
import { yearToFill } from '@awaybook/rules/holidays';

test('a calendar with nothing for this year needs this year', () => {
  assert.equal(yearToFill(null, '2027-01-15'), 2027);
  assert.equal(yearToFill('2026-12-26', '2027-01-15'), 2027);
});

test('it needs next year from October, or once its last holiday has passed', () => {
  assert.equal(yearToFill('2027-12-26', '2027-09-30'), null);
  assert.equal(yearToFill('2027-12-26', '2027-10-01'), 2028);
  assert.equal(yearToFill('2027-05-01', '2027-05-02'), 2028);
  assert.equal(yearToFill('2028-12-26', '2027-12-31'), null);
});
