import { expect, test } from '../harness/index.ts';
import { signIn } from '../support/account.ts';
import { fillField, pressButton } from '../support/controls.ts';

test('sign in', async ({ page, network, capture }) => {
  await page.goto('/sign-in');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await capture('sign-in');

  await signIn(page, 'orders@example.com', 'wrong password');
  await expect(page.getByText(/don’t match/)).toBeVisible();
  await capture('sign-in-refused');

  await network.goOffline();
  await pressButton(page, 'Sign in');
  await expect(page.getByText(/can’t reach Soma/)).toBeVisible();
  await capture('sign-in-offline');
});

test('sign up', async ({ page, network, capture }) => {
  await page.goto('/sign-up');
  await pressButton(page, 'Create account');
  await expect(page.getByText('Enter your email.')).toBeVisible();
  await capture('sign-up-invalid');

  await network.holdRequests('POST /auth/signup');
  await fillField(page, 'Email', 'orders@example.com');
  await fillField(page, 'Password', 'correct horse');
  await pressButton(page, 'Create account');
  await capture('sign-up-sending');
});

test('not found', async ({ page, capture }) => {
  await page.goto('/no-such-route');
  await expect(page.getByText('This page isn’t here')).toBeVisible();
  await capture('not-found');
});

test('password reset', async ({ page, capture }) => {
  await page.goto('/forgot-password');
  await fillField(page, 'Email', 'orders@example.com');
  await capture('reset-request');

  await pressButton(page, 'Send code');
  await fillField(page, 'Code', '48213907');
  await capture('reset-code');

  await pressButton(page, 'Continue');
  await fillField(page, 'New password', 'correct horse');
  await capture('reset-password');

  await pressButton(page, 'Save password');
  await expect(page.getByText(/code is wrong or has expired/)).toBeVisible();
  await capture('reset-code-refused');
});
