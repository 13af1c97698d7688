import { chromium } from '@playwright/test';
import { cleanUp } from '@test/backend';

import { openApp } from '../../e2e/app';
import { chromiumOptions } from '../../scripts/chromium';

export async function openPage(baseURL) {
  const browser = await chromium.launch(chromiumOptions);
  cleanUp(() => browser.close());
  const viewport = { width: 390, height: 844 };
  const page = await browser.newPage({ baseURL, viewport, locale: 'zh-TW' });
  await openApp(page);
  return page;
}
