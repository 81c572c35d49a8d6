import type { Locator, Page } from '@playwright/test';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** A string must equal the button's whole accessible name. */
export function tapButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function selectOption(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Sets a date field to `yyyy-MM-dd` or a time field to `HH:mm`. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByLabel(`Pick ${label}`).fill(value);
  await tapButton(page, /^Set (date|time)$/);
}

/** Finds text on the focused screen. Other tabs and covered screens stay mounted. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function setDevSetting(page: Page, name: string, value: string): Promise<void> {
  return page.evaluate(
    ([key, newValue]) => {
      localStorage.setItem(key, newValue);
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    [`dev:${name}`, value],
  );
}
