/** How a day, an hour or a year stands to a year of birth. */
import { RELATION_TABLES, type RelationKind } from '../chart/relations';
import { type Branch, BRANCHES } from '../cycle';
import { keysOf, remembered } from '../util';

/** The almanac's names for the relations that a chart also has. */
const BRANCH_TIES = {
  沖: ['六沖'],
  刑: ['相刑', '自刑'],
  害: ['六害'],
  破: ['六破'],
  六合: ['六合'],
  三合: ['三合'],
} as const satisfies Record<string, readonly RelationKind[]>;

export type BranchTie = keyof typeof BRANCH_TIES;

const partnersBy = remembered((tie: BranchTie): readonly string[] => {
  const sets = BRANCH_TIES[tie].flatMap((kind): string[] => keysOf(RELATION_TABLES[kind]));
  return BRANCHES.map((branch) =>
    sets.flatMap((set) => (set.includes(branch) ? set.replace(branch, '') : [])).join(''),
  );
});

export function areTied(tie: BranchTie, one: Branch, other: Branch): boolean {
  return partnersBy(tie)[BRANCHES.indexOf(one)]?.includes(other) ?? false;
}
