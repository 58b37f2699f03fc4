import { expect } from '@playwright/test';
import {
  captureScreen,
  enterText,
  openPreview,
  pressControl,
  scrollDown,
  test,
} from '../browser/preview';

async function openLibrary(page, options = {}) {
  await openPreview(page, options);
  await pressControl(page, 'Library', 'tab');
}

async function openCultivar(page, name) {
  await enterText(page, 'Search cultivars', name);
  await pressControl(page, new RegExp(`^${name}, C\\. `));
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

function scrollToSection(page, name) {
  return page
    .getByRole('heading', { name })
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}

test('captures the Library', async ({ page }) => {
  await openLibrary(page, { journal: 'empty' });
  await captureScreen(page, 'library');

  await pressControl(page, 'Very hot', 'radio');
  await captureScreen(page, 'library-heat-band');

  await enterText(page, 'Search cultivars', 'bird');
  await captureScreen(page, 'library-alias');

  await enterText(page, 'Search cultivars', 'tomato');
  await expect(page.getByText('No cultivars match')).toBeVisible();
  await captureScreen(page, 'library-no-matches');
});

test('captures the filter sheet', async ({ page }) => {
  await openLibrary(page, { journal: 'empty' });
  await pressControl(page, 'Filter and sort');
  await captureScreen(page, 'library-filter-sheet');

  await pressControl(page, 'Hottest', 'radio');
  await pressControl(page, 'Done');
  await captureScreen(page, 'library-hottest');

  await pressControl(page, 'Filter and sort');
  await pressControl(page, 'Earliest', 'radio');
  await pressControl(page, /^C\. baccatum/, 'radio');
  await pressControl(page, 'Done');
  await expect(
    page.getByText('16 C. baccatum cultivars, earliest first')
  ).toBeVisible();
  await captureScreen(page, 'library-species');
});

for (const { state, name, options } of [
  { state: 'grown', name: 'Orange Habanero', options: {} },
  {
    state: 'sweet',
    name: 'Golden California Wonder',
    options: { journal: 'empty' },
  },
  { state: 'multicolor', name: 'Scotch Bonnet', options: {} },
  { state: 'archived', name: 'Padrón', options: {} },
  { state: 'long', name: 'Carolina Reaper', options: { journal: 'long' } },
  {
    state: 'error',
    name: 'Jalapeño',
    options: { fault: 'database-unreadable' },
  },
]) {
  test(`captures Cultivar detail: ${state}`, async ({ page }) => {
    await openLibrary(page, options);
    await openCultivar(page, name);
    await captureScreen(page, `cultivar-${state}`);

    await scrollToSection(page, 'Your plants');
    await captureScreen(page, `cultivar-${state}-plants`);

    await scrollDown(page, 2000);
    await captureScreen(page, `cultivar-${state}-similar`);
  });
}
