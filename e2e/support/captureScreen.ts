import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const ROOT_BACKGROUNDS = { light: 'rgb(250, 253, 247)', dark: 'rgb(13, 26, 18)' };

/** The last variant is the state in which the test continues. */
const VARIANTS = [
  { suffix: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { suffix: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { suffix: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } },
] as const;

interface CaptureOptions {
  /** For a skeleton or spinner, which never stops changing. */
  isAnimated?: boolean;
}

/** Saves the screen in each variant, and fails the test on a serious or critical axe finding. */
export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await page.mouse.move(0, 0);
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await setColorScheme(page, colorScheme);
    await page.setViewportSize(viewport);
    const image = options.isAnimated ? await page.screenshot() : await takeStableScreenshot(page);
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.${suffix}.png`), image);
    if (suffix !== 'narrow') {
      expect.soft(await listAxeFindings(page), `axe findings in ${name}.${suffix}`).toEqual([]);
    }
  }
}

/** A render that reads the media query before the next frame loses its change event, so it repeats. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  const oppositeScheme = colorScheme === 'dark' ? 'light' : 'dark';
  await expect(async () => {
    for (const scheme of [oppositeScheme, colorScheme] as const) {
      await page.emulateMedia({ colorScheme: scheme });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    const appRoot = page.locator('#root [style*="background-color"]').first();
    await expect(appRoot).toHaveCSS('background-color', ROOT_BACKGROUNDS[colorScheme], {
      timeout: 2000,
    });
  }).toPass({ timeout: 20_000 });
}

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot();
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({ intervals: [200], timeout: 20_000 });
  return image;
}

async function listAxeFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}
