import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileName, type SharedFile } from './sharedFile';

const FOLDER = 'Shared';
/** Where expo-print and expo-document-picker leave copies of their own. */
const LIBRARY_FOLDERS = ['Print', 'DocumentPicker'];

export function deleteSharedFiles(): void {
  for (const name of [FOLDER, ...LIBRARY_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** The file outlives the share sheet, since the app that receives it may read it later. */
export async function shareFile(shared: SharedFile): Promise<void> {
  deleteSharedFiles();
  const file = new File(Paths.cache, FOLDER, fileName(shared.title, shared.extension));
  file.create({ intermediates: true });
  if ('text' in shared) file.write(shared.text);
  else file.write(shared.base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: shared.mimeType, dialogTitle: shared.title });
}
