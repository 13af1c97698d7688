import type { Reader, Table } from '../database';
import {
  chartsTable,
  holidaysTable,
  lastBackupTable,
  ordersTable,
  passesTable,
  requestsTable,
  TABLES,
} from '../tables';

/** Caches, work under way on this device, and passes, which only the backend may grant. */
const LEFT_OUT: readonly Table<unknown>[] = [
  chartsTable,
  holidaysTable,
  requestsTable,
  ordersTable,
  passesTable,
  lastBackupTable,
];

/** A new table is carried unless it is named above. */
export const CARRIED = TABLES.filter((table) => !LEFT_OUT.includes(table));

/** Records in memory: each table's, by id. */
export type Records = <T>(table: Table<T>) => Map<string, T>;

export function noRecords(): Records {
  const tables = new Map<Table<unknown>, Map<string, unknown>>();
  return <T>(table: Table<T>) => {
    if (!tables.has(table)) tables.set(table, new Map());
    return tables.get(table) as Map<string, T>;
  };
}

export async function readRecords(reader: Reader): Promise<Records> {
  const records = noRecords();
  for (const table of CARRIED) {
    for (const [id, record] of await reader.entries(table, await reader.ids(table)))
      records(table).set(id, record);
  }
  return records;
}

/** Records that have been through their schema list their fields in one order. */
export function isSame(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}
