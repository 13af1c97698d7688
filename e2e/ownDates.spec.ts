import { readFileSync } from 'node:fs';

import { ownDate } from '../test/ownDates';
import {
  button,
  choose,
  dialog,
  expect,
  expectAccessible,
  goBack,
  openApp,
  test,
  text,
} from './app';
import { exampleProfile, openChart, profileRecords } from './profiles';

const today = '2027-03-26';

test('a lunar birthday is kept, shown and exported, with the network off', async ({
  page,
  context,
}) => {
  await openApp(page, { today });
  await button(page, '新增日子').click();
  await context.setOffline(true);
  await page.getByLabel('誰的生日').fill('媽媽');
  await choose(page, '月', '二月');
  await choose(page, '日', '廿三');
  await expect(text(page, '網頁版無法發出提醒')).toBeVisible();
  await expectAccessible(page);
  await button(page, '儲存').click();

  await expect(button(page, /^2027 年 3 月 30 日/)).toContainText('媽媽');
  await expect(page.getByRole('group', { name: '接下來' })).toContainText(/媽媽農曆生日.*4 天後/);

  await button(page, '我的日子').click();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, /^匯出/).click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(
    /DTSTART;VALUE=DATE:20270330[^]*?SUMMARY:媽媽農曆生日/,
  );
});

test('an edit returns to the list, and leaving one asks first', async ({ page }) => {
  await openApp(page, { today, records: { 'date.mum': ownDate({ title: '媽媽' }) } });
  await button(page, '我的日子').click();
  await button(page, /^媽媽.*每年.*虛歲 70/).click();
  await choose(page, '日', '廿四');
  await goBack(page);
  await dialog(page).getByRole('button').last().click();
  await button(page, '儲存').click();

  await expect(button(page, /^媽媽.*3\/31.*每年農曆二月廿四/)).toBeVisible();
});

test("a profile's birthday is added in one tap, and deleting the profile asks about it", async ({
  page,
}) => {
  await openApp(page, { today: '2027-02-10', records: profileRecords(exampleProfile()) });
  await openChart(page, '示例');
  const birthday = page.getByRole('checkbox', { name: '農曆生日' });
  await birthday.click();
  await expect(birthday).toBeChecked();
  await page.goto('/');
  await expect(button(page, /^2027 年 2 月 13 日/)).toContainText('示例');

  await openChart(page, '示例');
  await page.getByRole('heading', { name: '示例' }).click();
  await button(page, '刪除命盤').click();
  await page.getByRole('checkbox', { name: /日曆上的生日/ }).click();
  await button(dialog(page), '刪除').click();
  await page.getByRole('tab', { name: '日曆' }).click();
  await expect(button(page, /^2027 年 2 月 13 日/)).not.toContainText('示例');
});

test.describe('on a device set to the mainland', () => {
  test.use({ locale: 'zh-CN' });

  test("one tap puts its days off in place of Taiwan's, and is not offered again", async ({
    page,
  }) => {
    await openApp(page, { today: '2025-10-01' });
    const served = page.waitForResponse('**/holidays?region=MAINLAND&year=2025');
    await button(page, '切换').click();

    expect(await (await served).json()).toContainEqual(
      expect.objectContaining({ date: '2025-10-11', kind: 'makeupWork' }),
    );
    await page.reload();
    await expect(button(page, /^2025 年 10 月 11 日/)).toContainText('补班');
    await expect(text(page, '双十节')).toHaveCount(0);
    await expect(button(page, '切换')).toHaveCount(0);
  });
});
