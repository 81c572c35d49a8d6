import type { Locator, Page } from '@playwright/test';
import { openTab, selectOption, tapButton } from './actions';

/** Picks a file from the library on the capture screen. */
export async function chooseClip(page: Page, file): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a clip');
  await (await fileChooser).setFiles(file);
}

export async function openCapture(page: Page, strokeLabel: string): Promise<void> {
  await openTab(page, 'Video');
  await tapButton(page, 'Record a stroke');
  await selectOption(page, strokeLabel);
}

/** Sends a player's own clip. It returns to the list, where the upload can still be running. */
export async function uploadClip(page: Page, filePath: string, strokeLabel: string): Promise<void> {
  await openCapture(page, strokeLabel);
  await chooseClip(page, filePath);
  await tapButton(page, 'Upload');
}

/** Finds the rows of the focused list that contain `text`. */
export function findVideoRows(page: Page, text: string | RegExp): Locator {
  return page.getByTestId('video-list').getByRole('button', { name: text });
}

/** Lists the rows from top to bottom. FlashList recycles them, so the DOM has another order. */
export function listVideoRowTexts(page: Page): Promise<string[]> {
  return findVideoRows(page, 'Today').evaluateAll(rows =>
    rows
      .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
      .map(row => row.textContent),
  );
}

export function openVideo(page: Page, text: string | RegExp): Promise<void> {
  return findVideoRows(page, text).first().click();
}

/** Lists the extensions of the clips and thumbnails on the fake phone. */
export function listDeviceFileTypes(page: Page): Promise<string[]> {
  return page.evaluate(async () =>
    (await (await caches.open('files')).keys()).map(({ url }) => url.split('.').at(-1)).sort(),
  );
}
