import { onlineManager } from '@tanstack/react-query';
import { openApp, press, storedData } from '@test/app';
import { exampleProfile } from '@test/profiles';
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteSharedFiles } from '@/services/sharing';
import { profilesTable } from '@/state/tables';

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

async function openChart(changed) {
  const profile = exampleProfile(changed);
  await (await storedData()).transact((tx) => tx.put(profilesTable, profile.id, profile));
  await openApp('Chart', { profileId: profile.id });
}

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
  await openChart({ birthSolar: '1990-02-04', birthHour: null, birthMinute: null });

  const page = await (await share()).text();

  expect(page).toMatch(/came at 10:14.*a birth after the term, which is the likelier/);
  expect(page).toContain('(provisional)');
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
