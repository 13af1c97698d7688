import { onlineManager } from '@tanstack/react-query';
import { press } from '@test/app';
import { NO_HOUR, openChart } from '@test/chart';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteSharedFiles } from '@/services/sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.name));

beforeEach(async () => {
  deleteSharedFiles();
  shareAsync.mockReset();
  // Both native modules write to this folder. The file holds the HTML that it was made from.
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'Print', '5d1f.pdf');
    file.create({ intermediates: true });
    file.write(html);
    return { uri: file.uri, numberOfPages: 1, base64: file.base64Sync() };
  });
});
afterEach(() => onlineManager.setOnline(true));

/** Presses the button, and gives the file that reached the share sheet. */
async function share(label = 'Share PDF') {
  shareAsync.mockClear();
  await press(label);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled());
  return new File(shareAsync.mock.lastCall[0]);
}

test('acceptance 12: the share sheet gets an A4 PDF of the pillars and the disclaimer', async () => {
  await openChart();
  onlineManager.setOnline(false);

  const page = await (await share()).text();

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'application/pdf' });
  const glyphs = [...page.matchAll(/class="glyph">(.)</g)].map(([, character]) => character);
  expect(glyphs.join('')).toBe('己丁己己' + '巳丑亥巳');
  expect(page).toMatch(/<footer>For entertainment and reference only/);
});

test('a name stays text in the page, and is safe in the name of the one file kept', async () => {
  await openChart({ name: '<b>&"/..' });

  await share();
  const page = await (await share()).text();

  expect(page).toContain('<h1>&#60;b&#62;&#38;&#34;/..</h1>');
  expect(page).not.toContain('<b>&"');
  expect(filesIn(Paths.cache)).toEqual(['Bazi-chart-b.pdf']);
  deleteSharedFiles();
  expect(filesIn(Paths.cache)).toEqual([]);
});

test("on a term's edge the page takes the likelier chart, and says so", async () => {
  await openChart({ birthSolar: '1990-02-04', ...NO_HOUR });

  const page = await (await share()).text();

  expect(page).toMatch(/came at 10:14.*a birth after the term, which is the likelier/);
  expect(page).toContain('(provisional)');
  expect(page.split('</header>')[0]).toContain('the likelier of two possible charts');
});

test('a failure is shown, and can be retried', async () => {
  await openChart();
  printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));

  await press('Share PDF');
  expect(await screen.findByText('Could not share the PDF')).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();

  expect((await share(/Retry|Try again/)).exists).toBe(true);
  expect(screen.queryByText('Could not share the PDF')).toBeNull();
});

test('the page names the 夜子時 school, and the favourable elements', async () => {
  await openChart({ birthHour: 23, birthMinute: 30, lateZi: 'sameDay' });
  expect(screen.getByRole('button', { name: /^Late Zi school/ })).toBeVisible();

  const [head, body] = (await (await share()).text()).split('</header>');

  expect(head).toContain('Late Zi school');
  expect(body).toMatch(/<b>(Favourable|Leans to): \w+/);
});

async function copied() {
  await press('Copy text');
  await screen.findByText('Copied');
  return setStringAsync.mock.lastCall[0];
}

test('a chart is copied as short lines, with the disclaimer', async () => {
  await openChart();
  await press('Share');

  const lines = (await copied()).split('\n');

  expect(lines[0]).toBe('示例');
  expect(lines[1]).toContain('1990-02-03 10:00');
  expect(lines).toContain('Month: 丁丑 Dīng-Chǒu · Indirect Resource · Ravine Water');
  expect(lines).toContain('Favourable: Water, Wood · Unfavourable: Earth · Most needed: Water');
  expect(lines).toContain('丙子 乙亥 甲戌 癸酉 壬申 辛未 庚午 己巳 戊辰 丁卯');
  expect(lines.at(-1)).toMatch(/^For entertainment and reference only/);
});

test('left out, the name and birth are in neither the text, the picture nor the PDF', async () => {
  const personal = /示例|1988|09:30|08:30|Shanghai|Lunar|199\d/;
  await openChart({ birthSolar: '1988-07-15', birthHour: 9, birthMinute: 30, placeId: 'shanghai' });
  const drawn = () => screen.queryAllByText(personal, { includeHiddenElements: true }).length;
  const onTheChart = drawn();
  await press('Share');
  expect(drawn()).toBeGreaterThan(onTheChart);

  fireEvent(screen.getByLabelText('Leave out names and birth data'), 'valueChange', true);

  expect(drawn()).toBe(onTheChart);
  const text = await copied();
  fireEvent.press(screen.getByText('Share PDF'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const file = new File(shareAsync.mock.lastCall[0]);
  for (const sent of [text, file.name + (await file.text())]) {
    expect(sent).toContain('辛');
    expect(sent).not.toMatch(personal);
  }
});
