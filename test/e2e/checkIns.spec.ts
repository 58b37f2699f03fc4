import { expect } from '@playwright/test';
import { openPreview, pressControl, test } from '../browser/preview';

test('keeps every keystroke of a shared care entry', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Check in all');
  await pressControl(page, 'Same for all', 'radio');
  await pressControl(page, 'Fed', 'switch');
  const feedNameField = page.getByRole('textbox', { name: 'Feed name' });

  await feedNameField.pressSequentially('Comfrey tea');

  await expect(feedNameField).toHaveValue('Comfrey tea');
});

test('moves the focus from the feed name to its strength on Enter', async ({
  page,
}) => {
  await openPreview(page);
  await pressControl(page, 'Check in Big Red');

  await page.getByRole('textbox', { name: 'Feed name' }).press('Enter');

  await expect(
    page.getByRole('textbox', { name: 'Feed strength' })
  ).toBeFocused();
});

for (const [sheetName, controls] of [
  ['Quick check-in', [['Check in Big Red']]],
  [
    'Check in all',
    [['Check in all'], ['Same for all', 'radio'], ['Fed', 'switch']],
  ],
]) {
  test(`keeps the focused field visible when ${sheetName} shrinks`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openPreview(page);
    for (const control of controls) await pressControl(page, ...control);
    const field = page.getByRole('textbox', { name: 'Feed strength' });
    await field.click();

    await page.setViewportSize({ width: 320, height: 308 });

    await expect(field).toBeInViewport({ ratio: 1 });
  });
}
