import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_ROOT } from '../harness/settings.ts';
import { fillField, pressButton } from './controls.ts';
import { pickLocation } from './map.ts';

export async function signIn(page: Page, email: string, password: string): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function fillProfile(page: Page): Promise<void> {
  await fillField(page, 'Business name', 'Osu Corner Pharmacy');
  await page.getByRole('combobox', { name: 'Business type' }).selectOption('Pharmacy');
  await fillField(page, 'Contact name', 'Ama Owusu');
  await fillField(page, 'Contact phone', '024 000 0200');
  await page.getByRole('combobox', { name: 'City' }).selectOption('Accra');
  await pressButton(page, /Choose on map/);
  await pickLocation(page, { lat: 5.556, lng: -0.182 });
}

export async function choosePhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles(path.join(REPOSITORY_ROOT, 'assets/icon.png'));
}

export async function requestAccountDeletion(page: Page, password: string): Promise<void> {
  await fillField(page, 'Your password', password);
  await pressButton(page, 'Delete my account');
}
