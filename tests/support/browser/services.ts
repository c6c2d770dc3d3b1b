import type { Page } from '@playwright/test';

import { getButton, openTab } from './app';

/** Presses the tile or row of the Services tab whose text includes `title`. */
export async function openService(page: Page, title: string, tabName = 'Services') {
  await openTab(page, tabName);
  await getButton(page, new RegExp(title)).first().click();
}

/** Presses the button that opens the system's picker, and picks `file`. */
export async function pickFile(
  page: Page,
  buttonText: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, new RegExp(buttonText)).click();
  await (await fileChooser).setFiles(file);
}
