/* eslint-env jest */
import { screen } from '@testing-library/react-native';
import { onFakeApi, press, type } from '../support/onFakeApi';

async function signInAs({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

test('a wrong password is explained, and the right one leads to the screen that was asked for', async () => {
  const { ben, phone, open } = onFakeApi();
  await phone.credentials.clear();
  open('timesheet');

  await signInAs({ ...ben, password: 'not his password' });
  await screen.findByText(/do not match/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(ben.email);

  await signInAs(ben);
  await screen.findByText('11 – 17 Jan');
  expect(await phone.credentials.load()).toEqual(expect.any(String));
});

test('a sign-in that was ended elsewhere returns to the form', async () => {
  const { ben, open } = onFakeApi();
  await ben.post('/auth/sign-out');
  open();

  await screen.findByLabelText('Password');
});
