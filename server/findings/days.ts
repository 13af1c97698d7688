import {
  type Activity,
  type Attendee,
  birthYears,
  chooseDays,
  dayTies,
  isMerit,
  type IsoDate,
  judgeDay,
} from '@/engine';
import { activityName } from '@/i18n/almanac';
import { solarDateText } from '@/i18n/dates';
import type { Passage } from '@/types/contract';

import type { Subject } from './subject';
import { say, type Voice } from './voice';

const MOST_OFFERED = 3;

const attending = (party: Subject[]): Attendee[] =>
  party.map(({ birth }) => ({ birth, isMain: true }));

/** Whether a day clashes or agrees with someone's animal. */
export function dayFinding({ voice, birth }: Subject, date: IsoDate): Passage {
  const [tie] = dayTies(date, birthYears({ birth }));
  const words = voice.words.answers.day;
  return say(!tie ? words.plain : isMerit(tie) ? words.agree : words.clash, {
    date: solarDateText(voice.t, date),
  });
}

/** A day's grade for an activity, as the good-days tool gives it, and what that rests on. */
export function gradedDay(
  voice: Voice,
  party: Subject[],
  activity: Activity,
  date: IsoDate,
): Passage[] {
  const { t } = voice;
  const words = voice.words.answers.day;
  const { grade, bars, cautions, merits } = judgeDay(activity, date, attending(party));
  const slots = { date: solarDateText(t, date), activity: activityName(t, activity) };
  const factors = (grade ? [...cautions, ...merits] : bars).flatMap(({ names }) => names);
  const names = voice.list(factors.map((name) => t(`almanac.factor.${name}`)));
  return [
    grade
      ? say(words.graded, {
          ...slots,
          grade: t(`almanac.goodDays.grade.${grade}`),
          verdict: words.grade[grade],
        })
      : say(words.barred, slots),
    ...factors
      .slice(0, 1)
      .map((name) => say(words.factors, { names, meaning: t(`almanac.meaning.factor.${name}`) })),
  ];
}

export function bestDays(
  voice: Voice,
  party: Subject[],
  activity: Activity,
  from: IsoDate,
  to: IsoDate,
): Passage {
  const { t, words } = voice;
  const dates = chooseDays(activity, from, to, attending(party))
    .filter(({ grade }) => grade)
    .slice(0, MOST_OFFERED)
    .map(({ date }) => date)
    .sort();
  return say(words.answers.day[dates.length > 0 ? 'best' : 'none'], {
    range: say(words.period.range, { first: solarDateText(t, from), last: solarDateText(t, to) }),
    activity: activityName(t, activity),
    dates: voice.list(dates.map((date) => solarDateText(t, date))),
  });
}
