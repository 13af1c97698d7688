import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { type PdfDocument, pdfFileName } from './document';

const A4_POINTS = { width: 595, height: 842 };

/** Every PDF stays in the folder that expo-print writes to, so that deleting it leaves no copy. */
export async function deleteSharedPdfs(): Promise<void> {
  const folder = new Directory(Paths.cache, 'Print');
  if (folder.exists) folder.delete();
}

/** The file outlives the share sheet, since the app that receives it may read it later. */
export async function sharePdf({ title, html }: PdfDocument): Promise<void> {
  await deleteSharedPdfs();
  // Android would otherwise scale the text by the device's font size, and run onto a second page.
  const { uri } = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
  const file = new File(uri);
  await file.move(new File(file.parentDirectory, pdfFileName(title)));
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: title,
  });
}
