/* eslint-env jest */
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { logHours } from '../../support/hours';
import { onFakeApi, press, type } from '../support/onFakeApi';
import { reportConnected } from '../support/renderApp';

const WEEK = '/weeks/2027-W02';

const expectOnServer = (person, week) =>
  waitFor(async () => expect(await person.get(WEEK)).toMatchObject(week));

test('a screen reader deletes an entry as a swipe does, and Undo brings it back', async () => {
  const { ben, open } = onFakeApi();
  await logHours(ben, '2027-01-11', { note: 'Wedding cake' });
  open('timesheet');

  const entry = await screen.findByRole('button', { name: /^Mon 11 Jan, 08:00 – 16:30/ });
  await fireEventAsync(entry, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await screen.findByLabelText('Worked: 0 h');
  await expectOnServer(ben, { entries: [] });

  await press('Undo');
  await expectOnServer(ben, { entries: [{ hours: 8, note: 'Wedding cake' }] });
});

test('one press fills the empty working days, and can be undone', async () => {
  const { api, ben, open } = onFakeApi();
  await logHours(ben, '2027-01-11');
  await ben.post('/requests', { leaveTypeId: api.types.sick, startDate: '2027-01-15' });
  open('timesheet');

  await screen.findByText('Sick leave');
  await press(/Fill 3 empty days/);
  await expectOnServer(ben, { totalHours: 32, targetHours: 32 });
  await press('Undo');
  await expectOnServer(ben, { totalHours: 8 });
});

test('offline, the totals include an unsent entry and submitting waits', async () => {
  const { api, ben, open } = onFakeApi();
  await logHours(ben, '2027-01-11');
  open('timesheet');
  await screen.findByLabelText('Worked: 8 h');
  api.reachable = false;
  reportConnected(false);

  await press('Log hours');
  await type('End', '18:00');
  await press('Save');
  await screen.findByText('Not synced yet');
  expect(screen.getByLabelText('Worked: 17.5 h')).toBeOnTheScreen();
  expect(screen.getByText('1.5 h overtime')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit week' })).toBeDisabled();
});

test('a short week says so before it is submitted, and can be withdrawn', async () => {
  const { ben, open } = onFakeApi();
  await logHours(ben, '2027-01-11');
  open('timesheet');

  await press('Submit week');
  await screen.findByText('32 h short of the target');
  await press('Submit');
  await screen.findByText('Waiting for Ada Baker');
  expect(screen.queryByText('Add hours')).toBeNull();

  await press('Withdraw');
  await screen.findByText('Withdrawn');
  await expectOnServer(ben, { status: 'draft' });
});

test('a rejected week is on Home, and shows the comment', async () => {
  const { admin, ben, open } = onFakeApi();
  await ben.post('/weeks/2027-W01/submit');
  await admin.post('/weeks/2027-W01/reject', { memberId: ben.id, comment: 'Monday is missing' });
  open();

  await press(/^4 – 10 Jan/);
  await screen.findByText('Rejected by Ada Baker');
  expect(screen.getByText(/“Monday is missing”/)).toBeOnTheScreen();
});
