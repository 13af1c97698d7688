import type { Translation } from '../words';
import type { backup as original } from '../zh-Hant/backup';

export const backup: Translation<typeof original> = {
  title: 'Backup',
  holds:
    'Your data is only on this device. A backup file takes it to a new phone: profiles and notes, readings, pairings, conversations, your dates, short lists, settings, the free quota used and purchase receipts.',
  private: 'The file is not encrypted. Anyone who has it can read it.',
  never: 'No backup has been made on this device',
  last: 'Last backup: {{time}}',
  export: 'Export a backup',
  exportFirst: 'Export a backup first',
  exported: 'The backup file is made. Check that it is saved somewhere safe.',
  import: 'Import a backup',
  imported: 'The backup is imported.',
  nothingNew: 'The backup holds nothing newer, so nothing has changed.',
  thenRestore: 'If you bought passes or ad removal, restore them next.',
  found: {
    title: 'Import this backup?',
    madeAt: 'Made {{time}}',
    onlySettings: 'It holds only settings: no profiles or other records.',
    merges:
      'It is merged with what is on this device. Where both have a record, the newer one is kept.',
    confirm: 'Import',
  },
  kinds: {
    profiles: 'Profiles',
    readings: 'Readings',
    pairings: 'Pairings',
    messages: 'Messages',
    ownDates: 'My dates',
    shortList: 'Short-listed days',
    receipts: 'Receipts',
  },
  failure: {
    empty: 'This file is empty. Download or send the backup again.',
    cutShort: 'This backup is cut short or broken. Download or send the original file again.',
    notOurs:
      'This is not a backup from this app, or another program has saved it again. Choose the original file, whose name starts with almanac-backup.',
    newer: 'This backup comes from a newer version. Update the app first.',
    tooLarge: 'A backup can be at most {{most}} MB, and this file is larger.',
    damaged:
      'A record in this backup is damaged ({{part}}), so nothing was imported. Export a new backup.',
    unreadable: 'The file could not be read. Download it to this device and try again.',
    noRoom:
      'There is not enough room on this device, so nothing was imported. Free some space and try again.',
  },
};
