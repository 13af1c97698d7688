import type { Translation } from '../words';
import type { sharing as original } from '../zh-Hant/sharing';

export const sharing: Translation<typeof original> = {
  share: 'Share',
  leaveOut: 'Leave out names and birth data',
  way: { copy: 'Copy text', text: 'Share text', picture: 'Share picture', pdf: 'Share PDF' },
  copied: 'Copied',
  failed: 'Could not share. The device may be out of space: free some and try again.',
};
