import path from 'node:path';
import { type Browser, chromium, type Page } from '@playwright/test';
import { build } from 'esbuild';
import { getChromiumLaunchOptions } from '../chromium';
import type { RenderRequest } from './renderRequest';

/** Software WebGL needs no GPU, so the output does not depend on a driver. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch(
    getChromiumLaunchOptions([
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
    ])
  );
}

/** Opens a blank page that runs browser/entry.ts. */
export async function openRenderPage(browser: Browser): Promise<Page> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'browser/entry.ts')],
    bundle: true,
    write: false,
  });
  const page = await browser.newPage();
  for (const file of outputFiles) await page.evaluate(file.text);
  return page;
}

export async function renderPng(
  page: Page,
  request: RenderRequest
): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    pageRequest => window.renderDataUrl(pageRequest),
    request
  );
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}
