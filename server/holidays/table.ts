import { type Info, parse } from 'csv-parse/sync';

/** The cells of one line of the office calendar, with full-width forms made plain. */
export interface Line {
  number: number;
  date: string;
  weekday: string;
  dayOff: string;
  note: string;
}

const SEPARATORS = [',', ';', '\t', '|', '，'];

interface Row {
  number: number;
  cells: string[];
}

function rowsOf(text: string, delimiter: string): Row[] {
  const records: unknown = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    relax_column_count: true,
    relax_quotes: true,
    // A line lost here is named later, as a day that is missing.
    skip_records_with_error: true,
  });
  return (records as { record: string[]; info: Info }[]).map(({ record, info }) => ({
    number: info.lines,
    cells: record.map((cell) => cell.normalize('NFKC').replace(/^[\s"]+|[\s"]+$/g, '')),
  }));
}

const isHeader = ({ cells }: Row): boolean => cells.includes('是否放假');

function linesUnder(header: Row, rows: Row[]): Line[] {
  const column = (name: string): number => header.cells.findIndex((cell) => cell.endsWith(name));
  const missing = ['日期', '備註'].find((name) => column(name) < 0);
  if (missing) throw new Error(`Line ${header.number}: the header has no ${missing} column.`);

  // Empty rows, repeated headers and one-cell remarks hold no day.
  const holdsADay = (row: Row): boolean =>
    row.number > header.number && !isHeader(row) && row.cells.filter(Boolean).length > 1;

  return rows.filter(holdsADay).map(({ number, cells }) => {
    if (cells.some((cell, index) => cell && index > column('備註') && !header.cells[index])) {
      throw new Error(`Line ${number}: it has more cells than the header. Put its note in quotes.`);
    }
    const cell = (name: string): string => cells[column(name)] ?? '';
    return {
      number,
      date: cell('日期'),
      weekday: cell('星期'),
      dayOff: cell('是否放假'),
      note: cell('備註'),
    };
  });
}

/** Finds the header under any title, with whichever separator it uses. */
export function readLines(text: string): Line[] {
  for (const separator of SEPARATORS) {
    const rows = rowsOf(text, separator);
    const header = rows.find(isHeader);
    if (header) return linesUnder(header, rows);
  }
  throw new Error(
    'Found no header 西元日期,星期,是否放假,備註. Use the plain CSV of the office calendar, ' +
      'not its Google Calendar edition, and check --encoding.',
  );
}
