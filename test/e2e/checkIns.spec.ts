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
