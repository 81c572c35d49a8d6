import { expect, type Locator, type Page } from '@playwright/test';
import { SLIDER_NAMES, SLIDERS } from '../../src/domain/readiness/wellness';
import { fillField, tapButton } from './actions';

/** Finds the ring. Without arguments, with any score. */
export function findReadinessRing(page: Page, score?: number, band = ''): Locator {
  return page.getByRole('img', { name: new RegExp(`^Readiness ${score ?? '\\d+'}, ${band}`) });
}

export function findSlider(page: Page, label: string): Locator {
  return page.getByRole('slider', { name: label, exact: true });
}

/** `values` are fatigue, soreness, stress, hydration and sleep quality. Each takes one tap. */
export async function setSliders(page: Page, values: number[]): Promise<void> {
  for (const [index, value] of values.entries()) {
    const slider = findSlider(page, SLIDERS[SLIDER_NAMES[index]].label);
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: (width * (value - 0.5)) / 5, y: height / 2 } });
    await expect(slider).toHaveAttribute('aria-valuenow', String(value));
  }
}

/** Logs or edits today from the Today tab, and returns to it. */
export async function logWellness(
  page: Page,
  values: number[],
  { isIll, note }: { isIll?: boolean; note?: string } = {},
): Promise<void> {
  await tapButton(page, /^(Log wellness|Edit log)$/);
  await setSliders(page, values);
  if (isIll) {
    await page.getByRole('switch', { name: 'I feel ill' }).click();
  }
  if (note) {
    await fillField(page, 'Note (optional)', note);
  }
  await tapButton(page, 'Save log');
  await expect(findReadinessRing(page)).toBeVisible();
}
