import type { FileChooser, Page } from '@playwright/test';

import type { DeviceSettings } from '../../src/store/dataSaving';

/** Chooses `files` through the composer's attachment sheet. */
export async function attachFiles(
  page: Page,
  source: 'Gallery' | 'File',
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  await page.getByRole('button', { name: 'Attach' }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: source, exact: true }).click(),
  ]);
  await fileChooser.setFiles(files);
}

/** A `beforeLoad` option: the device is on mobile data. */
export function simulateCellularNetwork(page: Page): Promise<unknown> {
  return page.addInitScript(() => localStorage.setItem('kinloop.networkType', 'cellular'));
}

export function presetDeviceSettings(page: Page, settings: DeviceSettings): Promise<unknown> {
  const json = JSON.stringify(settings);
  return page.addInitScript((value) => localStorage.setItem('kinloop.dataSaving', value), json);
}
