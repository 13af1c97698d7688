import { chromium, expect } from '@playwright/test';
import { cleanUp } from '@test/backend';

import { createProfile, expectPillars } from '../../e2e/profiles';
import { chromiumOptions } from '../../scripts/chromium';

// Outside its own runner Playwright waits only 5 s, which a development build can outlast.
const timeout = 120_000;

export const expectOnPage = expect.configure({ timeout });

export async function openPage(baseURL) {
  const browser = await chromium.launch(chromiumOptions);
  cleanUp(() => browser.close());
  const viewport = { width: 390, height: 844 };
  const page = await browser.newPage({ baseURL, viewport, locale: 'zh-TW' });
  page.setDefaultTimeout(timeout);
  await page.goto('/');
  await page.getByRole('tab').first().waitFor();
  return page;
}

/** Enters a birth, and checks the chart that opens. */
export async function expectChartToWork(page) {
  await createProfile(page, { date: '1990-02-03', time: '10:00' });
  await expect(() => expectPillars(page, '己巳 丁丑 己亥 己巳')).toPass({ timeout });
}
