import { addressFor, createOrganization } from '../support/people.js';
import { mailedResetLink, trySignIn } from '../support/signIn.js';
import { expect, test } from './support/fixtures.js';
import { button, field, shown } from './support/pages.js';
import { confirmWithPassword, signInWithPassword } from './support/signIn.js';

const NEW_PASSWORD = 'spelt loaves by noon';

async function chooseNewPassword(page) {
  await field(page, 'New password').fill(NEW_PASSWORD);
  await field(page, 'New password').press('Enter');
}

test(
  'someone changes their name, address, password and e-mails',
  { tag: '@desktop' },
  async ({ server, openAs }) => {
    const { admin } = await createOrganization(server);
    const email = addressFor('Ada Miller');
    const page = await openAs(admin, '/account');

    await page.getByRole('switch').click();
    await expect(page.getByRole('switch')).not.toBeChecked();

    await page.getByRole('button', { name: /^Name/ }).click();
    await field(page, 'Name').fill('Ada Miller');
    await button(page, 'Save').click();

    await page.getByRole('button', { name: /^E-mail/ }).click();
    await field(page, 'New e-mail').fill(email);
    await confirmWithPassword(page, admin);

    await button(page, 'Change password').click();
    await field(page, 'Current password').fill(admin.password);
    await chooseNewPassword(page);
    await expect(shown(page, 'Password changed')).toBeVisible();

    await expect(button(page, 'Name Ada Miller')).toBeVisible();
    expect((await trySignIn(server, { email, password: NEW_PASSWORD })).status).toBe(200);
  },
);

test(
  'a forgotten password is replaced through a link that works once',
  { tag: '@phone' },
  async ({ server, page }) => {
    const { admin } = await createOrganization(server);
    await page.goto('/sign-in');
    await page.getByRole('link', { name: 'Forgotten your password?' }).click();
    await expect(button(page, 'Send the link')).toBeVisible();
    await field(page, 'E-mail').fill(admin.email);
    await button(page, 'Send the link').click();
    await expect(shown(page, 'Check your e-mail')).toBeVisible();

    const link = await mailedResetLink(server, admin);
    await page.goto(link);
    await chooseNewPassword(page);
    await signInWithPassword(page, { ...admin, password: NEW_PASSWORD });
    await expect(page).toHaveTitle(/^Home/);

    await page.goto(link);
    await chooseNewPassword(page);
    await expect(shown(page, 'This link no longer works')).toBeVisible();
  },
);

test(
  'a sole member is warned that their organization goes with their account',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const { admin } = await createOrganization(server);
    const page = await openAs(admin, '/account');

    await button(page, 'Delete my account').click();
    await expect(shown(page, 'Bakery is deleted too')).toBeVisible();
    await confirmWithPassword(page, admin);
    await expect(shown(page, 'Your account has been deleted')).toBeVisible();
    await expect(page).toHaveTitle(/^Sign in/);
    expect((await trySignIn(server, admin)).status).toBe(401);
  },
);
