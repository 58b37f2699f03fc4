import { expect } from '@playwright/test';
import {
  captureScreen,
  enterText,
  openPlant,
  openPreview,
  pressControl,
  scrollDown,
  test,
} from '../browser/preview';

async function openQuickCheckIn(page, nickname) {
  await enterText(page, 'Search plants', nickname);
  await pressControl(page, new RegExp(`^Check in ${nickname}`));
}

function scrollToChart(page) {
  return page
    .getByRole('img', { name: / in week / })
    .evaluate(chart => chart.scrollIntoView({ block: 'center' }));
}

test('captures the Check-in form', async ({ page }) => {
  await openPreview(page, { fault: 'database-locked' });
  await openPlant(page);
  await pressControl(page, 'Check in');
  await captureScreen(page, 'check-in-blank');

  await pressControl(page, 'Repeat last care');
  await pressControl(page, 'Aphids', 'checkbox');
  await enterText(page, 'Fruit set', '38');
  await enterText(page, 'Flowers open', '12');
  await captureScreen(page, 'check-in-filled');

  await pressControl(page, 'More');
  await pressControl(page, /^Change stage, /);
  await pressControl(page, /^Harvested/, 'radio');
  await scrollDown(page, 2000);
  await captureScreen(page, 'check-in-pests-and-stage');

  await enterText(page, 'Fruit set', '2.5');
  await enterText(page, 'Water amount', '1,500');
  await pressControl(page, 'Save check-in');
  await captureScreen(page, 'check-in-invalid');

  await enterText(page, 'Fruit set', '38');
  await enterText(page, 'Water amount', '1500');
  await pressControl(page, 'Save check-in');
  await expect(page.getByText('Your journal is busy')).toBeVisible();
  await captureScreen(page, 'check-in-save-failed');
});

test('captures a second check-in in one week', async ({ page }) => {
  await openPreview(page);
  await openPlant(page, 'Market seed');
  await pressControl(page, 'Check in');
  await pressControl(page, 'Watered', 'switch');
  await pressControl(page, 'Fed', 'switch');
  await expect(page.getByText(/already has a check-in/)).toBeVisible();
  await captureScreen(page, 'check-in-same-week');

  await enterText(page, 'Flowers open', '3');
  await enterText(page, 'Fruit set', '0');
  await enterText(page, 'Ripening', '0');
  await pressControl(page, 'Save check-in');
  await scrollToChart(page);
  await captureScreen(page, 'check-ins-first-count');
});

test('captures the chart with a week that has no count', async ({ page }) => {
  await openPreview(page);
  await openPlant(page);
  await scrollDown(page, 600);
  await pressControl(page, /^Week 28, /);
  await enterText(page, 'Fruit set', '');
  await enterText(page, 'Ripening', '');
  await pressControl(page, 'Aphids', 'checkbox');
  await enterText(page, 'Pest notes', 'Only a few, caught early.');
  await pressControl(page, 'Save check-in');
  await scrollToChart(page);
  await captureScreen(page, 'check-ins-chart-gap');
});

test('captures a plant without check-ins', async ({ page }) => {
  await openPreview(page);
  await openPlant(page, 'Market seed');
  const tabText = await page
    .getByRole('tab', { name: /^Check-ins \d/ })
    .innerText();
  for (let count = Number(tabText.split(' ')[1]); count > 0; count -= 1) {
    await page
      .getByRole('button', { name: /^Week \d/ })
      .first()
      .click();
    await pressControl(page, 'Delete check-in');
    await pressControl(page, 'Delete');
    await pressControl(page, 'Dismiss message');
  }
  await expect(page.getByText('No check-ins yet')).toBeVisible();
  await captureScreen(page, 'check-ins-empty');

  await pressControl(page, 'Back');
  await openQuickCheckIn(page, 'Market seed');
  await captureScreen(page, 'quick-check-in-nothing-to-repeat');

  await pressControl(page, 'Close');
  await enterText(page, 'Search plants', '');
  await pressControl(page, 'Check in all');
  await captureScreen(page, 'bulk-check-in-nothing-to-repeat');
});

for (const journal of ['sample', 'long']) {
  test(`captures the check-ins of the ${journal} journal`, async ({ page }) => {
    await openPreview(page, { journal });
    await openPlant(page);
    await captureScreen(page, `check-ins-${journal}`);

    await scrollDown(page, 600);
    await captureScreen(page, `check-ins-${journal}-cards`);

    await scrollToChart(page);
    await captureScreen(page, `check-ins-${journal}-chart`);

    await pressControl(page, /^Week 29, /);
    await captureScreen(page, `check-in-${journal}-edit`);

    await pressControl(page, 'Delete check-in');
    await expect(page.getByText('Delete this check-in?')).toBeVisible();
    await captureScreen(page, `check-in-${journal}-delete`);
  });

  test(`captures the quick check-in with the ${journal} journal`, async ({
    page,
  }) => {
    await openPreview(page, { journal });
    await openQuickCheckIn(page, 'Big Red');
    await captureScreen(page, `quick-check-in-${journal}`);

    await pressControl(page, 'Close');
    await enterText(page, 'Search plants', '');
    await pressControl(page, 'Check in all');
    await page.getByRole('dialog').getByRole('checkbox').first().click();
    await captureScreen(page, `bulk-check-in-${journal}`);

    await pressControl(page, 'Same for all', 'radio');
    await pressControl(page, 'Fed', 'switch');
    await captureScreen(page, `bulk-check-in-${journal}-shared`);

    await pressControl(page, /^Save \d+ check-ins$/);
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
    await captureScreen(page, `bulk-check-in-${journal}-saved`);
  });
}
