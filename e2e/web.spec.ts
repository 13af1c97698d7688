import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { withBackend } from '../bench/backendUnderTest';
import { button, dialog, expect, goBack, openApp, openTab, test, text } from './app';
import { exampleProfile, expectPillars, openChart, profileRecords, startProfile } from './profiles';

test('an address opens its day, with the Calendar beneath it', async ({ page }) => {
  await page.goto('/day/2024-02-10');
  await expect(text(page, '正月初一').last()).toBeVisible();

  await goBack(page);
  await expect(page).toHaveURL('/');
});

test('Back, Forward and reload keep to a chart, whose address is only its id', async ({ page }) => {
  const profile = exampleProfile();
  await openApp(page, { records: profileRecords(profile) });
  await openChart(page, profile.name);
  await expect(page).toHaveURL(`/chart/${profile.id}`);

  await page.goBack();
  await expect(button(page, /^示例.*1990/)).toBeVisible();
  await page.goForward();
  await expectPillars(page, '己巳 丁丑 己亥 己巳');
  await page.reload();
  await expectPillars(page, '己巳 丁丑 己亥 己巳');
});

test("the browser's Back asks before it throws away what was typed", async ({ page }) => {
  await openApp(page);
  await startProfile(page);
  await page.goBack();
  await button(dialog(page), '繼續編輯').click();
  await expect(page).toHaveURL('/profiles/new');

  await page.goBack();
  await button(dialog(page), '捨棄').click();
  await expect(page).toHaveURL('/profiles');
});

test('an impossible date or an unknown id is not found, with a way home', async ({ page }) => {
  for (const path of [
    '/day/2023-02-30',
    '/chart/x',
    '/chart/x/reading',
    '/pairing/x',
    '/dates/x',
    '/store?targetId=x',
  ]) {
    await page.goto(path);
    await expect(text(page, '找不到這個頁面')).toBeVisible();
  }
  await button(page, '回到日曆').click();
  await expect(page).toHaveURL('/');
});

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it can be installed, takes up a release at once, and opens with no backend', async ({
    page,
  }) => {
    const WEB_DIR = mkdtempSync(join(tmpdir(), 'almanac-web-'));
    cpSync('dist/demo', WEB_DIR, { recursive: true, filter: (file) => !/\.html\./.test(file) });
    let address = '';

    await withBackend({ WEB_DIR }, async ({ url }) => {
      await page.goto((address = url));
      await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
      const browser = await page.context().newCDPSession(page);
      const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
      expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

      const index = join(WEB_DIR, 'index.html');
      writeFileSync(index, readFileSync(index, 'utf8').replace('<body>', '<body id="next">'));
      await page.reload();
      await expect(page.locator('#next')).toBeVisible();
    });
    rmSync(WEB_DIR, { recursive: true });

    await page.goto(`${address}/day/2024-02-10`);
    await expect(text(page, '正月初一').last()).toBeVisible();
    await goBack(page);
    await openTab(page, '工具');
    await expect(text(page, '數字占卜')).toBeVisible();
  });
});
