import { calendarDay, dayAlmanac, type IsoDate, printedDay, rokuyo } from '@/engine';
import { type Translate, languageOf } from '@/i18n/instance';

/** The facts of a printed almanac, each under its heading. */
export type DayFact =
  | ('duty' | 'officer' | 'mansion' | 'nayin')
  | ('joy' | 'wealth' | 'fortune')
  | ('rokuyo' | 'fetus' | 'sayings');

export function dayFacts(t: Translate, date: IsoDate): Record<DayFact, string> {
  const { duty, officer, mansion, nayin, fetusSpot, fetusSide } = printedDay(date);
  const { joy, wealth, fortune } = dayAlmanac(date).directions;
  const { stem, branch } = calendarDay(date).ganzhi.day;
  return {
    duty: t('almanac.day.duty', { name: t(`almanac.duty.${duty}`) }),
    officer: t(`almanac.hourSpirit.${officer}`),
    mansion: t('almanac.day.mansion', { name: t(`almanac.mansion.${mansion}`) }),
    nayin: t(`terms.nayin.${nayin}`),
    joy: t(`almanac.direction.${joy}`),
    wealth: t(`almanac.direction.${wealth}`),
    fortune: t(`almanac.direction.${fortune}`),
    rokuyo: t(`almanac.rokuyo.${rokuyo(date)}`),
    fetus: `${t(`almanac.fetusSpot.${fetusSpot}`)} ${t(`almanac.fetusSide.${fetusSide}`)}`,
    sayings: `${t(`almanac.saying.${stem}`)}\n${t(`almanac.saying.${branch}`)}`,
  };
}

/** An English name with the Chinese term that a printed almanac has. */
export function withOriginal(t: Translate, name: string, term: string): string {
  return languageOf(t) === 'en' ? `${name} ${term}` : name;
}
