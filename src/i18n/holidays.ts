import { type Holiday, type HolidayName, type Region, standingOf } from '@/engine';

import { type Translate, wordLists } from './instance';

function isKnown(name: string): name is HolidayName {
  return Object.hasOwn(wordLists['zh-Hant'].holidays.name, name);
}

/** A row's name in full and for a cell. A name that the app does not know stays as it came. */
export function holidayNames(t: Translate, { name }: Holiday): { full: string; short: string } {
  const [full = name, short = full] = isKnown(name) ? t(`holidays.name.${name}`).split('|') : [];
  return { full, short };
}

/** A Japanese holiday's own name, where it differs from the one shown. */
export function japaneseName(t: Translate, row: Holiday): string | undefined {
  return row.region === 'JP' && row.name !== holidayNames(t, row).full ? row.name : undefined;
}

/** What kind of day a row makes. */
export function holidayKindText(t: Translate, { region, kind }: Holiday): string {
  return region === 'JP' && (kind === 'substitute' || kind === 'bridge')
    ? t(`holidays.japanKind.${kind}`)
    : t(`holidays.kind.${kind}`);
}

/** What a reader should know about a region's year, if its days off are not the announced ones. */
export function holidayYearNotice(
  t: Translate,
  { region, year, rows }: { region: Region; year: number; rows: readonly Holiday[] },
): string | undefined {
  const standing = standingOf(rows);
  if (region === 'CN' || standing === 'official') return undefined;
  return standing === 'unlisted'
    ? t(`holidays.unlisted.${region}`)
    : t('holidays.provisional', { region: t(`holidays.region.${region}`), year });
}
