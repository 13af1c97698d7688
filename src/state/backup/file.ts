/** The backup file: JSON that names the app and the format, then one record a line, by its key. */
import { z } from 'zod';

import { birthSchema } from '@/types/chart';
import { parseJson } from '@/types/json';
import { birthOf } from '@/types/profile';

import { FORMAT, type Table } from '../database';
import { messageId, sequenceOf } from '../readings/threads';
import { messagesTable, profilesTable, readingsTable } from '../tables';
import { CARRIED, noRecords, type Records } from './records';

export const MOST_MEGABYTES = 50;

/** Twice the longest reading, and well within what Android can read from one key. */
const LONGEST_RECORD = 200_000;
const APP = 'chinese-almanac-bazi';
const OPENING = `{"app":"${APP}"`;
const ID = /^[^*\s]{1,200}$/;

export class BackupError extends Error {
  constructor(
    readonly kind:
      'empty' | 'cutShort' | 'notOurs' | 'newer' | 'tooLarge' | 'damaged' | 'unreadable' | 'noRoom',
    /** The part that is damaged. */
    readonly part?: string,
  ) {
    super(part ? `${kind}: ${part}` : kind);
    this.name = 'BackupError';
  }
}

export interface Backup {
  madeAt: string;
  records: Records;
}

const headSchema = z.looseObject({ app: z.literal(APP), format: z.int().min(1) });
const bodySchema = z.object({
  madeAt: z.iso.datetime(),
  records: z.record(z.string(), z.unknown()),
});

export function checkSize(bytes: number): void {
  if (bytes > MOST_MEGABYTES * 1_000_000) throw new BackupError('tooLarge');
}

export function backupText({ madeAt, records }: Backup): string {
  const lines = CARRIED.flatMap((table) =>
    [...records(table)].map(
      ([id, record]) => `${JSON.stringify(table.prefix + id)}:${JSON.stringify(record)}`,
    ),
  );
  return `${OPENING},"format":${FORMAT},"madeAt":"${madeAt}","records":{\n${lines.join(',\n')}\n}}\n`;
}

function whyNotOpened(text: string): BackupError {
  const start = text.slice(0, 200).replace(/\s/g, '').slice(0, OPENING.length);
  if (start === '') return new BackupError('empty');
  return new BackupError(OPENING.startsWith(start) ? 'cutShort' : 'notOurs');
}

const damaged = (key: string): BackupError => new BackupError('damaged', key.slice(0, 60));

/** What the app relies on, and a record's own schema cannot see. */
function checkRecords(records: Records): void {
  function check<T>(table: Table<T>, isSound: (record: T, id: string) => boolean): void {
    for (const [id, record] of records(table))
      if (!isSound(record, id)) throw damaged(table.prefix + id);
  }
  for (const table of CARRIED) {
    check(table, (record, id) => ID.test(id) && JSON.stringify(record).length <= LONGEST_RECORD);
    if (table !== readingsTable)
      check(table, (record, id) => ((record as { id?: string }).id ?? id) === id);
  }
  check(profilesTable, (profile) => birthSchema.safeParse(birthOf(profile)).success);
  check(readingsTable, ({ profileId }, id) => profileId === id);
  check(
    messagesTable,
    ({ threadId }, id) => /\.\d{6}$/.test(id) && id === messageId(threadId, sequenceOf(id)),
  );
}

/** Throws a `BackupError` unless every record is sound. */
export function parseBackup(text: string): Backup {
  const head = headSchema.safeParse(parseJson(text)).data;
  if (!head) throw whyNotOpened(text);
  if (head.format > FORMAT) throw new BackupError('newer');
  const body = bodySchema.safeParse(head);
  if (!body.success) throw damaged(String(body.error.issues[0]?.path[0]));

  const records = noRecords();
  for (const [key, value] of Object.entries(body.data.records)) {
    const table = CARRIED.find(({ prefix }) => key.startsWith(prefix));
    const record = table?.schema.safeParse(value).data;
    if (!table || !record) throw damaged(key);
    records(table).set(key.slice(table.prefix.length), record);
  }
  checkRecords(records);
  return { madeAt: body.data.madeAt, records };
}
