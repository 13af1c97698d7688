import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  /** In bytes, known before anything is read. */
  size: number;
  text(): Promise<string>;
}

/** Null if the user cancels. Any type may be picked, since chat apps and drives relabel files. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  return asset ? new File(asset.uri) : null;
}
