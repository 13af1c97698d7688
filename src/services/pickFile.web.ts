import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(): Promise<File | null> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null;
}
