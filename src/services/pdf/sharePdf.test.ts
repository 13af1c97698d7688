import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { sharePdf } from './sharePdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test("a PDF printed outside the app's cache, as in Expo Go on Android, is shared", async () => {
  printToFileAsync.mockImplementation(async ({ base64 }) => ({
    uri: 'file:///data/user/0/host.exp.exponent/cache/Print/5d1f.pdf',
    base64: base64 ? btoa('%PDF-1.4') : undefined,
  }));

  await sharePdf({ title: 'Chart', html: '<p>甲子</p>' });

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('%PDF-1.4');
});
