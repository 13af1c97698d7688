import { button, choose, dialog, expect, expectAccessible, openApp, test, text } from './app';
import { goOffline } from './readings';

test('the language and the switches outlive a restart, until all data is deleted', async ({
  page,
}) => {
  await openApp(page);
  await button(page, '設定').click();
  await expect(text(page, '僅供娛樂與參考')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: '日本' }).click();
  await choose(page, '語言', 'English');
  await expect(text(page, 'For entertainment and reference only')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('switch', { name: 'Japan' })).toBeChecked();

  await button(page, 'Delete all data').click();
  await expectAccessible(page);
  await button(dialog(page), 'Delete').click();
  await expect(text(page, '已刪除所有資料')).toBeVisible();
  await expect(page.getByRole('switch', { name: '日本' })).not.toBeChecked();
});

test('the privacy statement and the credits read offline', async ({ page, context }) => {
  await openApp(page);
  await goOffline(page);
  await button(page, '設定').click();
  await button(page, '資料來源').click();
  await expect(text(page, '行政院人事行政總處')).toBeVisible();
  await button(page, '返回').click();
  await button(page, /隱私/).click();
  await expect(button(page, '用瀏覽器開啟')).toBeVisible();

  await context.setOffline(false);
  const opened = context.waitForEvent('page');
  await button(page, '用瀏覽器開啟').click();
  await expect((await opened).getByRole('heading', { level: 1 })).toContainText('隱私');
});
