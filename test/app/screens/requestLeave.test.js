/* eslint-env jest */
import { screen } from '@testing-library/react-native';
import { onFakeApi, press } from '../support/onFakeApi';

async function pickFridayToMonday() {
  await press(/^Friday 22 January/);
  await press(/^Monday 25 January/);
}

test('Friday to Monday shows 2 days and 18 left, and is sent for approval', async () => {
  const { ben, open } = onFakeApi({ allowance: 20 });
  open('request-leave');

  await pickFridayToMonday();
  await screen.findByLabelText('This request: 2 days');
  expect(screen.getByLabelText('Left afterwards: 18 days')).toBeOnTheScreen();

  await press('Send request');
  await screen.findByText('Request sent');
  expect((await ben.get('/requests')).items).toMatchObject([{ status: 'pending', days: 2 }]);
});

test('more days than are left cannot be sent', async () => {
  const { open } = onFakeApi({ allowance: 1 });
  open('request-leave');

  await pickFridayToMonday();
  await screen.findByLabelText('Left afterwards: −1 day');
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});
