import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describePattern, withPart } from '@awaybook/rules/workPatterns';

const day = (weekday, part = 'full', hours = 8) => ({ weekday, part, hours });
const firstDays = count => Array.from({ length: count }, (_, index) => day(index + 1));

test('a pattern reads as its days and its hours a week', () => {
  assert.equal(describePattern(firstDays(4)), 'Mon to Thu · 32 h a week');
  assert.equal(
    describePattern([day(1), day(2), day(3, 'morning', 3.5), day(6)]),
    'Mon, Tue, Wed morning, Sat · 27.5 h a week',
  );
});

test('half a day has half the hours, whichever half it is', () => {
  assert.equal(withPart(day(1, 'full', 7.5), 'morning').hours, 3.75);
  assert.equal(withPart(day(1, 'morning', 4), 'afternoon').hours, 4);
  assert.equal(withPart(day(1, 'morning', 4), 'full').hours, 8);
});
