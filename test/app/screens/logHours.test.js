/* eslint-env jest */
import { screen, waitFor } from '@testing-library/react-native';
import { logDays, logHours } from '../../support/hours';
import { onFakeApi, press, type } from '../support/onFakeApi';

const expectSaved = (person, entries) =>
  waitFor(async () => expect((await person.get('/weeks/2027-W02')).entries).toMatchObject(entries));

test('the usual day is logged in two taps from Home', async () => {
  const { ben, open } = onFakeApi();
  const early = { start: '04:00', end: '12:15', breakMinutes: 15 };
  await logDays(ben, '2027-01-04', '2027-01-06', early);
  open();

  await press('Log hours');
  await press('Save');
  await screen.findByText('04:00 – 12:15');
  await expectSaved(ben, [{ ...early, date: '2027-01-15' }]);
});

test('"Ends the next day" is offered for an early end, and needed to save it', async () => {
  const { ben, open } = onFakeApi();
  open('log-hours');
  await screen.findByLabelText('Hours: 8 h');
  expect(screen.queryByRole('switch')).toBeNull();

  await type('Start', '22:00');
  await type('End', '06:00');
  await press('Save');
  await screen.findByText(/^Pick an end after the start/);

  await press('Ends the next day', 'switch');
  await screen.findByLabelText('Hours: 7.5 h');
  await press('Save');
  await expectSaved(ben, [{ endsNextDay: true, hours: 7.5 }]);
});

test('a second shift is checked against the first, and adds to its overtime, as it is typed', async () => {
  const { ben, open } = onFakeApi();
  await logHours(ben, '2027-01-15', { start: '05:00', end: '10:00', breakMinutes: 0 });
  open('log-hours');

  await type('Start', '09:00');
  await type('End', '19:00');
  await type('Break', '');
  await screen.findByText(/overlaps the entry of Fri 15 Jan, 05:00 – 10:00/);

  await type('Start', '14:00');
  await screen.findByLabelText('Day total: 10 h');
  expect(screen.getByLabelText('Overtime: 2 h')).toBeOnTheScreen();
});

test('an unsaved entry comes back after a restart, until it is started afresh', async () => {
  const { open } = onFakeApi();
  const app = open('timesheet');
  await press('Log hours');
  await type('Note', 'Wedding cake');
  await press('Close');
  await screen.findByText('Drafts');
  app.unmount();

  open('log-hours');
  await screen.findByDisplayValue('Wedding cake');
  await press('Start afresh');
  await waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue(''));
});
