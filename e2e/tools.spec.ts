import {
  button,
  choose,
  chooseSolarDate,
  chooseYear,
  expect,
  expectAccessible,
  goBack,
  openApp,
  openTab,
  radio,
  test,
  text,
} from './app';
import { goOffline } from './readings';

const openTool = (page, name) => button(page, new RegExp(`^${name}`)).click();

test.beforeEach(async ({ page }) => {
  await openApp(page, { today: '2024-02-01' });
  await goOffline(page);
  await openTab(page, '工具');
});

test('the list of tools carries an ad', async ({ page }) => {
  const onThisTab = page.locator(':not([aria-hidden="true"] *)');
  await expect(text(page, '廣告').and(onThisTab)).toBeVisible();
  await expectAccessible(page);
});

test('three numbers cast a hexagram, once each is positive and whole', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 560 });
  await openTool(page, '數字占卜');
  await page.getByLabel('第一個數字').fill('　３ ');
  await page.getByLabel('第二個數字').fill('8');
  await page.getByLabel('第三個數字').fill('1.5');
  await button(page, '起卦').click();
  await expect(page.getByRole('alert')).toHaveText(/請輸入大於 0 的整數/);
  await expect(page.getByLabel('第三個數字')).toBeFocused();

  await page.getByLabel('第三個數字').fill('１２');
  await page.keyboard.press('Enter');
  await expect(text(page, '火地晉')).toBeInViewport();
  await expect(text(page, '動爻：上爻')).toBeVisible();
  await expect(text(page, '雷地豫')).toBeVisible();
  await expect(text(page, '僅供娛樂與參考')).toBeVisible();
  await button(page, /^互卦/).click();
  await expect(text(page, '水山蹇')).toBeVisible();
  const lastCard = button(page, /^體用/);
  await lastCard.click();
  await expect(lastCard).toHaveAttribute('aria-expanded', 'true');
  await page.evaluate(() => new Promise((done) => setTimeout(done, 200)));
  await expect(lastCard).toBeInViewport();
  await expectAccessible(page);
});

test('the solar terms of a year are timed to the minute', async ({ page }) => {
  await openTool(page, '節氣查詢');
  await expect(text(page, 'UTC+8')).toBeVisible();
  await expect(button(page, /^立春/)).toHaveText(/2\/4（日）16:27/);

  await chooseYear(page, 1990);
  await expect(button(page, /^立春/)).toHaveText(/2\/4（日）10:14/);
  await expect(button(page, /\d\d:\d\d$/)).toHaveCount(24);
  await expectAccessible(page);
});

async function enterLeapMonthDate(page) {
  await radio(page, '農曆').click();
  await chooseYear(page, 1938);
  await choose(page, '月', '七月');
  await choose(page, '日', '十五');
  await page.getByRole('checkbox', { name: '閏月' }).click();
}

test('a solar date converts to a leap month', async ({ page }) => {
  await openTool(page, '國曆農曆換算');
  await chooseSolarDate(page, '2033-12-22');
  await expect(text(page, '閏十一月初一')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 5: a leap-month profile has the date that the converter gives', async ({
  page,
}) => {
  await openTool(page, '國曆農曆換算');
  await enterLeapMonthDate(page);
  await expect(text(page, '國曆 1938 年 9 月 8 日')).toBeVisible();
  await goBack(page);

  await openTab(page, '命盤');
  await button(page, '新增命盤').first().click();
  await page.getByRole('textbox', { name: '姓名' }).fill('示例');
  await radio(page, '女').click();
  await enterLeapMonthDate(page);
  await radio(page, '不確定').click();
  await button(page, '排盤').click();
  await expect(text(page, /1938-09-08/)).toBeVisible();
});
