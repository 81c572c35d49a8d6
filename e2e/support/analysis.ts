import { expect, type Locator, type Page } from '@playwright/test';
import { fillField, openTab, tapButton } from './actions';
import { openVideo } from './video';

/** Finds the players of the focused screen. */
export function findVideos(page: Page): Locator {
  return page.locator('[data-testid="clip-stage"]:not([aria-hidden="true"] *) video');
}

/** Opens the first clip of the Video tab whose row contains `text`, and waits for its picture. */
export async function openAnalysis(page: Page, text: string | RegExp): Promise<void> {
  await openTab(page, 'Video');
  await openVideo(page, text);
  await expect(findVideos(page)).toHaveJSProperty('readyState', 4);
}

/** Comments on the displayed frame of the open clip. */
export async function addComment(page: Page, text: string): Promise<void> {
  await tapButton(page, 'Add comment');
  await fillField(page, 'Comment', text);
  await tapButton(page, 'Save comment');
  await expect(page.getByRole('button', { name: text })).toBeVisible();
}

/** Taps a step button `frameCount` times without waiting between taps. */
export function stepFrames(page: Page, frameCount: number): Promise<void> {
  return page
    .getByRole('button', { name: frameCount > 0 ? 'Next frame' : 'Previous frame' })
    .evaluate((button: HTMLElement, count) => {
      for (let index = 0; index < count; index += 1) {
        button.click();
      }
    }, Math.abs(frameCount));
}

/** Returns the screen position of a point given as fractions of the element's box. */
export async function getScreenPoint(element: Locator, [x, y]: number[]) {
  const box = await element.boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

/** Returns `[red, green, blue]` for each point, from a screenshot. */
export async function readScreenPixels(
  page: Page,
  points: { x: number; y: number }[],
): Promise<number[][]> {
  const [left, top] = ['x', 'y'].map(axis =>
    Math.floor(Math.min(...points.map(point => point[axis]))),
  );
  const offsets = points.map(({ x, y }) => [Math.floor(x) - left, Math.floor(y) - top]);
  const [width, height] = [0, 1].map(axis => Math.max(...offsets.map(offset => offset[axis])) + 1);
  const image = await page.screenshot({
    clip: { x: left, y: top, width, height },
    caret: 'initial',
  });
  return page.evaluate(
    async ([bytes, pixelOffsets]) => {
      const bitmap = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      return pixelOffsets.map(([x, y]) => [...context.getImageData(x, y, 1, 1).data.slice(0, 3)]);
    },
    [[...image], offsets] as const,
  );
}

const BAR_COUNT = 16;
const BAR_POSITIONS = {
  upright: (fraction: number) => [fraction, 0.5],
  mirrored: (fraction: number) => [1 - fraction, 0.5],
  rotated: (fraction: number) => [0.5, fraction],
};

/** Reads the frame index that is burned into a test clip from the screen's pixels. */
export async function readBarCode(
  video: Locator,
  orientation: keyof typeof BAR_POSITIONS = 'upright',
): Promise<number> {
  await expect(video).toHaveJSProperty('seeking', false);
  const box = await video.boundingBox();
  const points = Array.from({ length: BAR_COUNT }, (_, bit) =>
    BAR_POSITIONS[orientation]((bit + 0.5) / BAR_COUNT),
  ).map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
  const pixels = await readScreenPixels(video.page(), points);
  return pixels.reduce((index, [red], bit) => index + (red > 127 ? 2 ** bit : 0), 0);
}

export function expectBarCode(
  video: Locator,
  expectedIndex: number,
  orientation?: keyof typeof BAR_POSITIONS,
): Promise<void> {
  return expect
    .poll(() => readBarCode(video, orientation), { intervals: [20] })
    .toBe(expectedIndex);
}

export async function dragPointer(
  page: Page,
  from: { x: number; y: number },
  to: { x: number; y: number },
): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
}

/** Spreads two fingers around `center`. The page needs `hasTouch`. */
export async function pinchOutwards(page: Page, center: { x: number; y: number }): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let distance = 20; distance <= 80; distance += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({ id, x: center.x + side * distance, y: center.y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
