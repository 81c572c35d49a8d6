import { expect, type Page } from '@playwright/test';

/** Emulates the system text size, which react-native-web ignores. */
function scaleText(page: Page, factor: number): Promise<void> {
  return page.evaluate(scale => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span'),
    ].filter(element => !element.closest('[role="tablist"]'));
    const sizes = elements
      .map(element => getComputedStyle(element))
      .map(({ fontSize, lineHeight }) => ({ fontSize, lineHeight }));
    elements.forEach((element, index) => {
      element.style.fontSize = `${parseFloat(sizes[index].fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(sizes[index].lineHeight) * scale}px`;
    });
  }, factor);
}

/** Saves the whole scrollable content by growing the viewport. */
async function saveScreenshot(
  page: Page,
  filePath: string,
  width: number,
  height: number,
): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(300);
  const hiddenHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
      element => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map(element => element.scrollHeight - element.clientHeight));
  });
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, 2400) });
  await page.waitForTimeout(150);
  await page.screenshot({ path: filePath });
}

/**
 * Fails on a serious accessibility violation. With `SCREENSHOTS=1` it also saves the screen to
 * `.stack/screenshots`; with `SCREENSHOTS=all`, also at 430 and 320 points and with 200 % text.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(() =>
    document
      .getAnimations()
      .filter(animation => animation.effect?.getTiming().iterations !== Infinity)
      .forEach(animation => animation.finish()),
  );
  if (process.env.SCREENSHOTS) {
    const viewport = page.viewportSize();
    const basePath = `.stack/screenshots/${name}`;
    await saveScreenshot(page, `${basePath}.png`, viewport.width, viewport.height);
    if (process.env.SCREENSHOTS === 'all') {
      await saveScreenshot(page, `${basePath}.430.png`, 430, 932);
      await saveScreenshot(page, `${basePath}.320.png`, 320, 568);
      await scaleText(page, 2);
      await saveScreenshot(page, `${basePath}.large-text.png`, 390, 844);
      await scaleText(page, 0.5);
    }
    await page.setViewportSize(viewport);
  }
  if (await page.evaluate(() => !('axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'], preload: false })).violations,
  );
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);
}
