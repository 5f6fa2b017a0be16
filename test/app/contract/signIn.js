/* eslint-env jest */
import { expectRefusal } from './expectRefusal';

export function signInContract(given) {
  const signIn = details => given.callerFor().post('/auth/sign-in', details);

  it('gives a token that says who is calling, until they sign out', async () => {
    const { email, password, id } = given.ben;
    const ben = given.callerFor(await signIn({ email: ` ${email.toUpperCase()} `, password }));

    expect(await ben.get('/me')).toMatchObject({
      user: { name: 'Ben Miller', email },
      member: { id, role: 'employee' },
      organization: {
        name: 'Bakery',
        workDays: [1, 2, 3, 4, 5],
        dailyHours: 8,
        timeBankFrom: null,
      },
      today: '2027-01-15',
      alone: false,
      needsReviewer: true,
    });
    await ben.post('/auth/sign-out');
    await expectRefusal(ben.get('/me'), 401, { code: 'not_signed_in' });
  });

  it('refuses a wrong password, and names a field that is not filled in properly', async () => {
    const { email, password } = given.ben;
    await expectRefusal(signIn({ email, password: 'wrong' }), 401, { code: 'wrong_sign_in' });
    await expectRefusal(signIn({ email: 'ben', password }), 422, {
      fields: { email: expect.stringContaining('name@example.com') },
    });
  });
}
