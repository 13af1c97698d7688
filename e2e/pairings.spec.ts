import { button, choose, dialog, expect, expectAccessible, openTab, radio, text } from './app';
import {
  analyse,
  ask,
  buyPass,
  entitlementRecord,
  expectParagraphs,
  expectText,
  goHome,
  openWithTwo,
  test,
} from './readings';

const gauge = (page) => page.getByRole('img', { name: /滿分 100/ });

async function openHistory(page) {
  await goHome(page);
  await openTab(page, '命盤');
  await button(page, '合盤紀錄').click();
}

test('acceptance 8: B and A reopen the pairing of A and B, for nothing', async ({
  page,
  posts,
}) => {
  await openWithTwo(page);
  await analyse(page, '甲', '乙', '愛情');
  const score = await gauge(page).getAttribute('aria-label');
  await expectText(page, '僅供娛樂與參考');
  await expect(button(page, /：看專業版$/)).toHaveCount(3);
  await expectAccessible(page);

  await page.reload();
  await analyse(page, '乙', '甲', '愛情');

  await expect(gauge(page)).toHaveAttribute('aria-label', score);
  await expectText(page, '免費合盤已用 1/5');
  expect(posts).toEqual(['/pairings']);
});

test('the chart fills in the first person, who cannot be picked twice', async ({ page }) => {
  await openWithTwo(page);
  await openTab(page, '命盤');
  await button(page, /^甲/).click();
  await button(page, '合盤').click();
  await expect(button(page, /^第一位.甲/)).toBeVisible();
  await button(page, '開始分析').click();
  await expectText(page, '請選擇一張命盤');
  await expectAccessible(page);

  await button(page, /^第二位/).click();
  await expect(dialog(page).getByRole('radio')).toHaveText([/^乙/]);
});

test('a score of 101 is asked for twice, then fails and uses no slot', async ({
  page,
  standIn,
}) => {
  await openWithTwo(page);
  standIn.set('/pairings', { malform: true });
  await analyse(page, '甲', '乙', '友情');
  await expectText(page, '內容不完整');
  await expectText(page, '免費合盤已用 0/5');
  expect(standIn.count('/pairings')).toBe(2);

  standIn.set('/pairings');
  await button(page, '重試').click();
  await expect(gauge(page)).toHaveAccessibleName('72 分，滿分 100');
  await expectText(page, '免費合盤已用 1/5');
});

test('a pass buys the sixth pairing, which outlives a profile and takes follow-ups', async ({
  page,
}) => {
  await openWithTwo(page, () => entitlementRecord({ freePairingsUsed: 5 }));
  await analyse(page, '甲', '乙', '親情');
  await expectText(page, '適用於：甲 與 乙 · 親情');
  await button(page, '購買通行證').click();
  await expect(gauge(page)).toBeVisible();

  await goHome(page);
  await button(page, '編輯「乙」').click();
  await button(page, '刪除命盤').click();
  await dialog(page).getByRole('checkbox').click();
  await expectText(page, '通行證會跟著失效');
  await expectAccessible(page);
  await dialog(page).getByRole('checkbox').click();
  await button(dialog(page), '刪除').click();
  await expect(dialog(page)).toHaveCount(0);

  await openHistory(page);
  await button(page, /^甲 與 乙.*剩 30 天/).click();
  const replied = page.waitForResponse('**/followups');
  await ask(page, '明年相處得如何？');
  const { plain } = await (await replied).json();
  await expectParagraphs(page, plain.replaceAll('[A]', '甲').replaceAll('[B]', '乙'));
});

test('an edit outdates a pairing, and neither that nor a delete costs a second slot', async ({
  page,
  posts,
}) => {
  await openWithTwo(page);
  await analyse(page, '甲', '乙', '事業合夥');
  await buyPass(page);
  await goHome(page);
  await button(page, '編輯「甲」').click();
  await radio(page, '女').click();
  await choose(page, '日', '20 日');
  await button(page, '排盤').click();
  await expectText(page, '有 1 筆合盤會標示為');
  await button(dialog(page), '確定修改').click();
  await expect(button(page, '命盤解讀')).toBeVisible();

  await openHistory(page);
  await expectAccessible(page);
  await button(page, /^甲 與 乙.*事業合夥.*資料已變更/).click();
  await button(page, '重新分析').click();
  await expect(text(page, '下面是舊的結果')).toHaveCount(0);
  await expectText(page, '剩 30 天');

  await openHistory(page);
  await button(page, /^刪除「甲/)
    .last()
    .click();
  await expectText(page, '通行證會跟著失效');
  await button(dialog(page), '刪除').click();
  await expectText(page, '還沒有合盤紀錄');

  await analyse(page, '乙', '甲', '事業合夥');
  await expect(gauge(page)).toBeVisible();
  await expectText(page, '免費合盤已用 1/5');
  expect(posts.filter((route) => route === '/pairings')).toHaveLength(3);
});
