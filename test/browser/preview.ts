import { test as baseTest, expect } from '@playwright/test';

/** Fails a test that logs a console error or requests another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(String(error)));
    page.on('console', message => {
      if (message.type() === 'error') problems.push(message.text());
    });
    await page.route(
      url => url.origin !== baseURL,
      route => {
        problems.push(`request to ${route.request().url()}`);
        return route.abort();
      }
    );

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

/** `options` are those of dev/previewOptions.ts. */
export async function openPreview(page, options = {}) {
  await page.goto(
    `/?${new URLSearchParams({ today: '2026-08-15', ...options })}`
  );
  await page.getByRole('heading').first().waitFor();
}

/** Waits out the moment in which a new screen or sheet ignores touches. */
export function waitUntilInteractive(page) {
  return expect(page.getByTestId('touch-blocker')).toHaveCount(0);
}

export async function pressControl(page, name, role = 'button') {
  await waitUntilInteractive(page);
  await page.getByRole(role, { name, exact: true }).click();
}

export function enterText(page, label, text) {
  const options = { name: label, exact: true };
  return page
    .getByRole('textbox', options)
    .or(page.getByRole('searchbox', options))
    .fill(text);
}

/** Opens the plant whose nickname starts with `nickname` from the Plants list. */
export async function openPlant(page, nickname = 'Big Red') {
  await enterText(page, 'Search plants', nickname);
  await pressControl(page, new RegExp(`^${nickname}.*, `));
}

/** Scrolls the list under the center of the viewport down by `distance`. */
export async function scrollDown(page, distance) {
  await waitUntilInteractive(page);
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}

/** Writes screenshots/<width>-<color scheme>/<name>.png. */
export async function captureScreen(page, name) {
  // Covers the image fade-in and the list's layout passes.
  await page.waitForTimeout(400);
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
}
