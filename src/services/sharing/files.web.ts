import { fileName, type SharedFile } from './sharedFile';

let address: string | undefined;

/** Frees the last download, and the frame of the last page printed. */
export function deleteSharedFiles(): void {
  if (address) URL.revokeObjectURL(address);
  document.querySelector('iframe[data-printed]')?.remove();
}

/** A download. Its address outlives the call, since a browser may ask where to save it first. */
export async function shareFile(shared: SharedFile): Promise<void> {
  deleteSharedFiles();
  const content =
    'text' in shared
      ? shared.text
      : Uint8Array.from(atob(shared.base64), (byte) => byte.charCodeAt(0));
  address = URL.createObjectURL(new Blob([content], { type: shared.mimeType }));
  const link = document.createElement('a');
  link.href = address;
  link.download = fileName(shared.title, shared.extension);
  link.click();
}
