import type { Page } from '@playwright/test';

export async function openLocationPicker(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Attach' }).click();
  await page.getByRole('button', { name: 'Location' }).click();
  await page.getByRole('button', { name: 'Send this location' }).waitFor();
}

export async function dragMap(page: Page, offset: { x: number; y: number }): Promise<void> {
  const map = page.getByRole('img', { name: 'Map', exact: true });
  await map.locator('img').first().waitFor({ state: 'attached' });
  await map.hover();
  const { x, y, width, height } = (await map.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 4 });
  await page.mouse.up();
}

/** Presses the microphone, and returns while it is held and at least 2 s are recorded. */
export async function holdMicrophone(page: Page): Promise<void> {
  await page.getByTestId('record-button').hover();
  await page.mouse.down();
  await page.getByRole('timer', { name: /Recording, 0:(0[2-9]|[1-5]\d)/ }).waitFor();
}

export async function buyPack(page: Page, title: string, paymentLabel = 'Pay'): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^\\$.*, ${title}$`) }).click();
  await page.getByRole('button', { name: paymentLabel, exact: true }).click();
}
