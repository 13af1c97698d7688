import { BRANCHES, ganzhiAt } from '../cycle';
import { inCycle, mod, tabulated } from '../util';
import { ALL_YEAR, BY_MONTH, BY_SEASON, UNOPPOSED } from './spiritTables';

/** A cell is a month's branch and a day's pillar. */
export const CELLS = 12 * 60;

/** Cells are numbered by the places of the month and the day in the cycle of sixty. */
export function cellOf(monthPlace: number, dayPlace: number): number {
  return (monthPlace % 12) * 60 + dayPlace;
}

const ROWS = Object.entries({ ...BY_MONTH, ...BY_SEASON, ...ALL_YEAR });
const RULED = new Set([...ROWS.flatMap(([names]) => names.split(' ')), '不將']);

export function hasRule(name: string): boolean {
  return RULED.has(name);
}

/** A row's columns share out the year evenly, from the 寅 month. */
function columnOf(row: string, month: number): string {
  const columns = row.split(' ');
  return inCycle(columns, Math.floor((mod(month - 2, 12) * columns.length) / 12));
}

const rulesOf = tabulated(12, (month) =>
  ROWS.map(([names, row]) => ({ names: names.split(' '), days: columnOf(row, month).split('/') })),
);

/** The names of all that the tables place in a cell. */
export const ruledIn = tabulated(CELLS, (cell): readonly string[] => {
  const month = Math.floor(cell / 60);
  const { stem, branch } = ganzhiAt(cell);
  const pillar = stem + branch;
  const isUnopposed =
    columnOf(UNOPPOSED.stems, month).includes(stem) &&
    columnOf(UNOPPOSED.branches, month).includes(branch) &&
    `${inCycle(BRANCHES, month)}月${pillar}` !== UNOPPOSED.except;
  return rulesOf(month)
    .filter(({ days }) => days.includes(branch) || days.includes(stem) || days.includes(pillar))
    .flatMap(({ names }) => names)
    .concat(isUnopposed ? '不將' : []);
});
