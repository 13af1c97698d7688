import type { View } from 'react-native';

import { shareFile } from './files';
import { loadViewShot } from './viewShot';

/** Shares a view that is on the screen as a PNG. */
export async function sharePicture(title: string, view: View): Promise<void> {
  const { captureRef } = await loadViewShot();
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  await shareFile({ title, extension: 'png', mimeType: 'image/png', base64 });
}
