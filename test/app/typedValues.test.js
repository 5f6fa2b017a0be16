import { parseDate, parseNumber, parseTime } from '../../src/utils/typedValues';

test.each([
  ['8', '08:00'],
  ['17', '17:00'],
  ['830', '08:30'],
  ['130', '01:30'],
  ['1730', '17:30'],
  ['8.30', '08:30'],
  [' 8:05 ', '08:05'],
  ['5:30 PM', '17:30'],
  ['12am', '00:00'],
  ['24:00', '00:00'],
  ['24:01', null],
  ['8:60', null],
  ['8.5', null],
  ['17pm', null],
  ['noon', null],
])('the typed time "%s" is %s', (text, time) => {
  expect(parseTime(text)).toBe(time);
});

test.each([
  ['7,5', 7.5],
  ['7.', 7],
  [',5', 0.5],
  ['−2', -2],
  [' ', null],
  ['1e3', NaN],
  ['7:30', NaN],
  ['1,000.5', NaN],
])('the typed number "%s" is %s', (text, number) => {
  expect(parseNumber(text)).toBe(number);
});

test.each([
  ['2027-04-16', '2027-04-16'],
  ['6/4/2027', '2027-04-06'],
  ['16.04.2027', '2027-04-16'],
  ['30/2/2027', null],
  ['16/4/27', null],
  ['', null],
])('the typed date "%s" is %s', (text, date) => {
  expect(parseDate(text)).toBe(date);
});
