import { createLogger } from '../server/src/logger.ts';
import type { Mail } from '../server/src/mail/mailer.ts';
import { requestPasswordReset } from '../server/src/modules/password-resets/service.ts';
import { expect, test } from './harness/index.ts';
import { createEmail } from './harness/VendorApi.ts';
import { fillProfile, signIn } from './support/account.ts';
import { fillField, pressButton } from './support/controls.ts';

test('acceptance check 1: a new vendor awaits approval and cannot create a batch', async ({
  page,
}) => {
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await fillField(page, 'Email', createEmail());
  await fillField(page, 'Password', 'correct horse');
  await pressButton(page, 'Create account');

  await fillProfile(page);
  await pressButton(page, 'Save profile');

  await expect(page.getByText('Awaiting approval')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New batch' })).toBeDisabled();
});

test('a session survives a relaunch', async ({ page, createVendor }) => {
  const vendor = await createVendor();
  await page.goto('/');
  await signIn(page, vendor.email, vendor.password);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('a wrong password is refused inline', async ({ page, createVendor }) => {
  const vendor = await createVendor();
  await page.goto('/');

  await signIn(page, vendor.email, 'wrong password');

  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});

test('signing out ends the session on the server', async ({ page, createVendor, openApp }) => {
  const vendor = await createVendor();
  await openApp(vendor, '/profile');

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(() => expect(vendor.request('GET', '/vendor')).rejects.toThrow('401')).toPass();
});

test('a mailed code resets the password and signs in', async ({ page, createVendor, operator }) => {
  const vendor = await createVendor();
  await page.goto('/');
  await fillField(page, 'Email', vendor.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  // The API only prints its mail, so the code comes from a second request with this test's mailer.
  const mails: Mail[] = [];
  const mailer = { send: async (mail: Mail) => void mails.push(mail) };
  await requestPasswordReset({ ...operator, mailer, logger: createLogger('error') }, vendor.email);

  await fillField(page, 'Code', mails[0]?.text.match(/\d{8}/)?.[0] ?? '');
  await pressButton(page, 'Continue');
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Save password');

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});
