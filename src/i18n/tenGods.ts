import type { TenGod } from '@/engine';

import { languageOf, type Translate } from './instance';

/** For a narrow cell. English shortens a ten god to its initials, as its practitioners do. */
export function shortTenGod(t: Translate, tenGod: TenGod): string {
  const name = t(`terms.tenGod.${tenGod}`);
  return languageOf(t) === 'en' ? name.replace(/[^A-Z]/g, '') : name;
}
