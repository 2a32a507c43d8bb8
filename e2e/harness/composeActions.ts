import type { Page } from '@playwright/test';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../../scripts/paths';

/** Adds files of dev/media to the open compose screen. */
export async function addPostPhotos(page: Page, fileNames: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  const filePaths = fileNames.map((name) => path.join(REPOSITORY_ROOT, 'dev/media', name));
  await (await fileChooser).setFiles(filePaths);
  await page.getByRole('button', { name: `Remove photo ${fileNames.length}` }).waitFor();
}
