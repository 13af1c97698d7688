import { printToFileAsync } from 'expo-print';

import { shareFile } from '../sharing';
import type { PdfDocument } from './document';

const A4_POINTS = { width: 595, height: 842 };

/** It takes the bytes: in Expo Go on Android, the printed file lies where the app may not read. */
export async function sharePdf({ title, html }: PdfDocument): Promise<void> {
  // Android would otherwise scale the text by the device's font size, and run onto a second page.
  const { base64 } = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100, base64: true });
  if (!base64) throw new Error('Nothing was printed');
  await shareFile({ title, extension: 'pdf', mimeType: 'application/pdf', base64 });
}
