import { expect, test } from '@/e2e/support/fixtures';
import { signInStudent } from '@/e2e/support/students';

test('a demo student sees a Browse screen with photos', async ({ openApp }) => {
  const page = await openApp({ student: await signInStudent('alex') });

  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
  await expect(page.locator('img[src$="/thumbnail"]').first()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});
