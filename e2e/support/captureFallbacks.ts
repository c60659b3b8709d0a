import { expect, type Page } from '@playwright/test';

import { captureScreen } from '@/e2e/support/captureScreen';

/** Captures the skeleton while the request to `url` stalls, and then the error state. */
export async function captureFallbacks(
  page: Page,
  name: string,
  url: string,
  startRequest: () => Promise<unknown>,
) {
  let releaseRequest = () => {};
  const release = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route(url, async (route) => {
    await release;
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await route.fulfill({ status: 500, headers, json: { code: 'internal', message: 'Failed' } });
  });
  await startRequest();
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toBeVisible();
  await captureScreen(page, `${name}-loading`, { isAnimated: true });
  releaseRequest();
  await expect(page.getByRole('heading', { name: 'Couldn’t load this' })).toBeVisible();
  await captureScreen(page, `${name}-error`);
}
