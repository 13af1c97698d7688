import { readFile } from 'node:fs/promises';

import { exampleProfile } from '../test/profiles';
import { button, dialog, expect, expectAccessible, openApp, test, text } from './app';

test.beforeEach(async ({ page }) => {
  const mother = exampleProfile({ name: '媽媽', birthSolar: '1958-04-11' });
  await openApp(page, { today: '2027-03-26', records: { [`profile.${mother.id}`]: mother } });
  await expect(button(page, /^今天 /)).toContainText('媽媽 · 正沖');
  await button(page, /^今天 /).click();
});

test('each kind of word on a day opens its meaning', async ({ page }) => {
  await expectAccessible(page);
  for (const [word, meaning] of [
    ['宜', '適合在這天做的事'],
    ['解除', '消災解厄'],
    ['媽媽 · 正沖', '出生年是戊戌'],
    ['受死日', '與人的生死無關'],
    [/^建除/, '除是除舊'],
    [/^甲戌 破/, '日破'],
    ['吉期', '相約聚會'],
  ]) {
    await button(page, word).click();
    await expect(dialog(page)).toContainText(meaning);
    await button(page, '關閉').click();
  }
});

test('the present hour moves on with the clock', async ({ page }) => {
  await expect(text(page, '現在是庚午時')).toBeVisible();
  await page.clock.fastForward('01:00:00');
  await expect(text(page, '現在是辛未時')).toBeVisible();
});

test('a day goes as a picture that names nobody', async ({ page }) => {
  await button(page, '分享').click();
  await expect(dialog(page)).toContainText(/二月十九.*觀世音菩薩.*祭祀.*僅供娛樂與參考/);
  await expect(dialog(page)).not.toContainText('媽媽');

  const download = page.waitForEvent('download');
  await button(page, '分享圖片').click();
  const picture = await readFile(await (await download).path());
  expect(picture.subarray(1, 4).toString()).toBe('PNG');
});
