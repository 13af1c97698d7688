import { type Birth, buildChart } from '@/engine';

/** Whether an edit counts as changing the birth data. Taiwan for Taipei, say, does not. */
export function changesChart(before: Birth, after: Birth): boolean {
  return JSON.stringify(buildChart(before)) !== JSON.stringify(buildChart(after));
}

/** A longer list of profiles offers a search by name. */
export const MOST_WITHOUT_SEARCH = 10;

const folded = (text: string): string => text.normalize('NFKC').trim().toLowerCase();

export function matchingName<Named extends { name: string }>(all: Named[], query: string): Named[] {
  const wanted = folded(query);
  return wanted ? all.filter(({ name }) => folded(name).includes(wanted)) : all;
}
