import { addressFor, createOrganization, signUp, TEST_PASSWORD } from '../support/people.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, shown } from './support/pages.js';

test('1. Empty app', async ({ server, openAs }) => {
  const page = await openAs(await signUp(server));
  await expect(button(page, 'Time zone: Berlin')).toBeVisible();
  await button(page, 'Create organization').click();
  await expect(shown(page, 'Enter the organization’s name.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Organization name').fill('Bakery');
  await button(page, 'Create organization').click();
  await expect(shown(page, 'No entries yet')).toBeVisible();
  await expect(shown(page, '0 days left', { exact: true })).toBeVisible();
  await expect(shown(page, 'Set the yearly allowance')).toBeVisible();

  await button(page, 'Hide this list').click();
  await expect(shown(page, 'Finish setting up')).toBeHidden();
});

test('an admin invites a colleague, who follows the link, signs up and joins', async ({
  server,
  openAs,
  browser,
  watch,
}) => {
  const { admin } = await createOrganization(server);
  const email = addressFor('Ben');
  const page = await openAs(admin, '/settings/members');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Invite someone').click();
  await field(page, 'Name').fill('Ben Miller');
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send invitation').click();
  await button(page, 'Copy invitation').click();

  const [mail] = await server.mailTo(email);
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(mail.text);
  await button(page, 'Done').click();
  await expect(shown(page, 'Invited')).toBeVisible();

  const bens = await (await watch(await browser.newContext())).newPage();
  await bens.goto(mail.text.match(/http\S+/)[0]);
  await expect(field(bens, 'E-mail')).toHaveValue(email);
  await field(bens, 'Your name').fill('Ben Miller');
  await field(bens, 'Password').fill(TEST_PASSWORD);
  await button(bens, 'Create account').click();
  await button(bens, 'Join Bakery').click();
  await expect(shown(bens, 'Good morning, Ben')).toBeVisible();
  await bens.context().close();

  await expect(shown(page, 'Invited')).toBeHidden();
});

test(
  'someone who created an organization by mistake joins with a code',
  { tag: '@phone' },
  async ({ server, openAs }) => {
    const [bakery, mistake] = await Promise.all([
      createOrganization(server, { allowance: 20 }),
      createOrganization(server, { name: 'Oops' }),
    ]);
    const { code } = await bakery.admin.post('/invites', { email: mistake.admin.email });

    const page = await openAs(mistake.admin, '/settings');
    await shown(page, 'Join another organization').click();
    await field(page, 'Invitation code').fill(code.toLowerCase());
    await button(page, 'Join organization').click();
    await button(
      page.getByRole('dialog', { name: 'Delete Oops and join?' }),
      'Delete and join',
    ).click();
    await expect(shown(page, '20 days left')).toBeVisible();
  },
);
