import { createOrganization } from '../support/people.js';
import { beginSignIn, mailedCode } from '../support/signIn.js';
import { authenticatorCode, letMinutesPass, turnOnTwoFactor } from '../support/twoFactor.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, shown } from './support/pages.js';
import { confirmWithPassword, signInWithPassword } from './support/signIn.js';

async function enterCode(page, code) {
  await field(page, 'Code').fill(code);
  await field(page, 'Code').press('Enter');
}

test('9. Backup codes', async ({ server, openAs, context }) => {
  const { admin } = await createOrganization(server);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const page = await openAs(admin, '/account');

  await page.getByRole('button', { name: /Two-factor sign-in/ }).click();
  await button(page, 'Turn on two-factor').click();
  await confirmWithPassword(page, admin);
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  const setupKey = await shown(page, /^([A-Z2-7]{4}\s?){8}$/).textContent();
  await field(page, '6-digit code').fill(authenticatorCode(server, setupKey.replace(/\s/g, '')));
  await button(page, 'Confirm').click();

  await button(page, 'Copy all').click();
  await expect(shown(page, 'Backup codes copied')).toBeVisible();
  const lines = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
  expect(lines).toEqual(Array(10).fill(expect.stringMatching(/^\w{10}$/)));
  await expect(page.getByRole('list', { name: 'Backup codes' }).getByRole('listitem')).toHaveText(
    lines,
  );
  await button(page, 'I have saved them').click();
  await expect(shown(page, '10 of 10 left')).toBeVisible();
  await page.goBack();

  async function signInAgain() {
    await button(page, 'Sign out here').click();
    await signInWithPassword(page, admin);
    await enterCode(page, lines[0]);
  }
  await signInAgain();
  await expect(page).toHaveTitle(/^Home/);
  await page.goto('/account');
  await signInAgain();
  await expect(shown(page, /That code is wrong or has been used/)).toBeVisible();
});

test(
  'a locked account shows the wait, and a mailed code opens it afterwards',
  { tag: '@phone' },
  async ({ server, page }) => {
    const ada = await turnOnTwoFactor(server, (await createOrganization(server)).admin);
    const elsewhere = await beginSignIn(server, ada);
    await Promise.all(['1', '2', '3', '4'].map(elsewhere.enter));

    await page.goto('/security');
    await signInWithPassword(page, ada);
    await enterCode(page, '5');
    await expect(page.getByRole('timer')).toHaveText(/Try again in [45]:\d\d/);
    await expectAccessible(page);

    letMinutesPass(server, 5);
    await button(page, 'E-mail me a code').click();
    await expect(shown(page, `A code is on its way to ${ada.email}`)).toBeVisible();
    await enterCode(page, await mailedCode(server, ada));
    await expect(shown(page, '10 of 10 left')).toBeVisible();
  },
);

test(
  'new backup codes and turning off each ask for the password',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const ada = await turnOnTwoFactor(server, (await createOrganization(server)).admin);
    const page = await openAs(ada, '/security');

    await page.getByRole('button', { name: /Make new backup codes/ }).click();
    await confirmWithPassword(page, { password: 'a guess' });
    await expect(shown(page, 'That is not your password')).toBeVisible();
    await confirmWithPassword(page, ada);
    await expect(button(page, 'Copy all')).toBeVisible();
    await expect(page.getByText(ada.backupCodes[0])).toHaveCount(0);
    await expectAccessible(page);
    await button(page, 'I have saved them').click();

    await button(page, 'Turn off two-factor').click();
    await confirmWithPassword(page, ada);
    await expect(shown(page, 'Two-factor sign-in is off')).toBeVisible();
  },
);
