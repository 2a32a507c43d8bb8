import type { Page } from '@playwright/test';

import type { Credentials } from './users';

/** Screens below the top of a stack stay in the document, so only a visible field matches. */
export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function submitSignUp(page: Page, credentials: Credentials): Promise<void> {
  await getField(page, 'Display name').fill(credentials.displayName);
  await getField(page, 'Handle').fill(credentials.handle);
  await getField(page, 'Email').fill(credentials.email);
  await getField(page, 'Password').fill(credentials.password);
  await getButton(page, 'Create account').click();
}

export async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
}

/** Presses a button, and then the button of the confirmation sheet that it opens. */
export async function confirmSignOut(page: Page, buttonName = 'Sign out'): Promise<void> {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
}

export function createWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
